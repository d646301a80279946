import type { Route } from '@playwright/test'
import { button, expect, ridePath, schoolWeek, sees, seesNo, tab, tap, test } from './fixtures'

test('Journey: sick driver', async ({ server, phone }) => {
  const { parents, on, clock } = await schoolWeek(server, 3, { rotation: true })
  await clock('11 18:05')
  const driverId = parents[0].group.occurrences[on('12').occurrenceId].rides[0].crew[0].userId
  const [driver, helper, other] = [...parents].sort(
    (a, b) => Number(b.id === driverId) - Number(a.id === driverId),
  )
  const [sick, helping, watching] = [await phone(driver), await phone(helper), await phone(other)]

  await test.step('The driver was reminded, asks why it is their turn, and confirms', async () => {
    await tab(sick, 'Alerts')
    await tap(sick, /^You drive tomorrow/)
    await tap(sick, 'Why me?')
    await sees(sick, /By then your family will have done 0 turns.*so it is your turn/)
    await tap(sick, 'Close')
    await sick.goto('/')
    await tap(sick, 'Confirm')
    await sees(sick, 'Confirmed')
  })

  await test.step('Next morning they are ill, and say so in two taps', async () => {
    await clock('12 06:15')
    await tap(sick, /^Change plans for School run, Tue/)
    await tap(sick, /^I can't drive/)
    await sees(sick, 'It is still your ride until someone takes it.')
    for (const page of [helping, watching]) await sees(page, `${driver.name} can't drive`)
  })

  await test.step('The first yes gets it, and everyone can see who has heard', async () => {
    await tap(helping, "I'll drive")
    await sees(helping, /You drive at 7:30/)
    await expect(button(watching, "I'll drive")).toBeHidden()
    await sees(sick, `With ${helper.name}.`)
    await helping.goto(ridePath(on('12')))
    await sees(helping, /Not seen yet by \w+ and \w+/)
    await expect(button(helping, `Call ${other.name}`)).toBeVisible()
    for (const page of [sick, watching]) await tap(page, 'See the change')
    await sees(helping, 'Every family has seen it.')
  })

  await test.step('They say which days they cannot drive, and rotation keeps off them', async () => {
    await sick.goto('/settings/availability')
    await sick
      .getByRole('group', { name: /rides there/ })
      .getByRole('checkbox', { name: 'Friday' })
      .click()
    const fridayDrivers = () =>
      ['22', '29'].map(
        (day) => parents[0].group.occurrences[on(day).occurrenceId].rides[0].crew[0].userId,
      )
    await expect.poll(fridayDrivers).not.toContain(driver.id)
  })
})

test('Journey: nobody is coming', async ({ server, phone }) => {
  const {
    parents: [sam, priya, tom],
    on,
    clock,
  } = await schoolWeek(server, 3)
  await sam.do('editProfile', { phone: '555 0100' })
  const [driver, waiting] = [await phone(sam), await phone(priya)]

  await test.step('A driver who has not started is nudged, and only later is the family told', async () => {
    await clock('11 07:36')
    await tab(driver, 'Alerts')
    await expect(button(driver, /^Are you on your way/)).toBeVisible()
    await seesNo(waiting, /has not set off|has not started/)
    await clock('11 07:41')
    await sees(waiting, 'Sam Lee has not set off')
    await expect(button(waiting, 'Call Sam Lee')).toBeVisible()
  })

  await test.step('Their start hangs: they see the first stop, and it gets through by itself', async () => {
    const hung = new Promise<Route>((resolve) =>
      driver.route(/start-?ride/i, resolve, { times: 1 }),
    )
    await driver.goto(ridePath(on('11'), '/drive'))
    await tap(driver, 'Start ride')
    await sees(driver, 'No answer yet')
    await expect(button(driver, 'Directions')).toBeVisible()
    await (await hung).abort()
    await sees(waiting, 'Sam Lee is on the way')
    await sees(driver, 'Share your location on this ride?')
  })

  await test.step("Tomorrow's ride has no driver: it leads Today, and each warning comes once across a restart", async () => {
    await clock('11 18:01')
    await server.restart()
    await clock('11 18:30')
    await waiting.reload()
    await expect(waiting.getByRole('heading', { name: 'No driver yet' })).toBeVisible()
    await tab(waiting, 'Alerts')
    await expect(waiting.getByRole('button', { name: /^No driver yet.*Tue, Jan 12/ })).toHaveCount(
      2,
    )
    await tom.do('takeRide', on('12'))
    await tab(waiting, 'Today')
    await sees(waiting, 'With Tom Diaz.')
  })

  await test.step('The ride that was left running is closed, with no drop-off made up', async () => {
    await driver.goto('/')
    await tap(driver, /Needs closing/)
    await tap(driver, /^Close this ride/)
    await waiting.goto(ridePath(on('11'), '/track'))
    await sees(waiting, 'No drop-off was recorded.')
  })
})
