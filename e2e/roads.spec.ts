import { ZONE } from '@carpool/domain/testing'
import { importRegion } from '../apps/server/src/adapters/geo/import-region'
import { writeGridTown } from '../apps/server/src/testing/grid-town'
import {
  button,
  choice,
  expect,
  fill,
  pickPlace,
  ridePath,
  schoolWeek,
  sees,
  tab,
  tap,
  tapAtStop,
  test,
} from './fixtures'

test('Journey: before the bell', async ({ server, phone }, testInfo) => {
  const extract = testInfo.outputPath('town.osm.pbf')
  await writeGridTown(extract)
  await importRegion(extract, server.services.config.DATA_DIR, { onBytes() {}, onRoads() {} })
  const {
    groupId,
    parents: [sam, priya, tom],
  } = await server.carpool(3)
  const [organiser, parent] = [await phone(sam), await phone(priya)]

  await test.step('A parent types their own address, however they like', async () => {
    await parent.goto(`/families/${priya.family.id}/edit`)
    await pickPlace(parent, 'Home', '12 9 ave, gridton', /^12 9th Avenue/)
    await tap(parent, 'Save')
    await sees(parent, '12 9th Avenue, Gridton')
    await parent.goto('/')
  })

  await test.step('The organiser says when the bell rings', async () => {
    await organiser.goto(`/groups/${groupId}/add-trip`)
    await choice(organiser, 'radio', 'Must arrive').click()
    await fill(organiser, 'Arrive by', '08:00')
    await pickPlace(organiser, 'Destination', 'gridton prim', /^Gridton Primary School/)
    await tap(organiser, 'Save trip')
    await tap(organiser, /^8:00/)
    await expect(
      organiser.getByRole('list', { name: 'Stops' }).getByRole('listitem').last(),
    ).toHaveText(/^Gridton Primary School.*7:50.AM$/)
    await sees(organiser, 'Sam Lee')
  })

  await server.runJobs()
  await server.catchUp()
  const occurrence = Object.values(sam.group.occurrences).find(({ date }) => date === '2027-01-11')
  const [{ id: rideId, plan }] = occurrence.rides
  const ids = { groupId, occurrenceId: occurrence.id, rideId }
  const doorTime = new Date(
    plan.stops.find(({ id }) => id === priya.family.id).at,
  ).toLocaleTimeString('en-US', { timeZone: ZONE, timeStyle: 'short' })

  await test.step('Each family learns its own time, from the roads and so with no "about"', async () => {
    expect(plan.times).toBe('roads')
    await sees(parent, new RegExp(`^Ben: pickup at ${doorTime.replace(/\s/, '.')}$`))
  })

  await test.step('The car sets off late, and those waiting are told with no tap from the driver', async () => {
    await server.advanceTo(plan.departAt + 9 * 60_000)
    await sam.do('startRide', ids)
    await sam.do('markRiders', { ...ids, childIds: sam.childIds, mark: 'picked_up' })
    await sam.reportAt(ids, sam.family.info.home)
    await tab(parent, 'Alerts')
    await expect(parent.getByRole('button', { name: /^Sam Lee is running late/ })).toHaveCount(1)
    await parent.goto(ridePath(ids, '/track'))
    await expect
      .poll(
        async () =>
          (await parent.locator('[data-testid=map] polyline').first().getAttribute('points')).split(
            ' ',
          ).length,
      )
      .toBeGreaterThan(8)
    await parent.screenshot({ path: testInfo.outputPath('roads.png') })
  })

  await test.step('Standing at a door out of order brings up that child, and marks nobody', async () => {
    await tom.do('editProfile', { phone: '555 0102' })
    await organiser.goto(ridePath(ids, '/drive'))
    await expect(organiser.getByRole('heading', { name: 'Ben', exact: true })).toBeVisible()
    for (const seconds of [300, 15]) {
      await server.advanceTo(server.clock.now() + seconds * 1000)
      await sam.reportAt(ids, tom.family.info.home)
    }
    await expect(organiser.getByRole('heading', { name: 'Cleo', exact: true })).toBeVisible()
    await expect(button(organiser, 'Cleo: Picked up')).toBeVisible()
    await tap(organiser, 'Call their family')
    await expect(button(organiser, /^Tom Diaz.*555 0102/)).toBeVisible()
  })
})

test('Journey: walking bus', async ({ server, phone }, testInfo) => {
  const {
    groupId,
    parents: [sam, priya, , uma],
    on,
    clock,
  } = await schoolWeek(server, 4)
  const [organiser, parent] = [await phone(sam), await phone(uma)]

  await test.step('The organiser makes it a walking bus, with a ratio and a timed route', async () => {
    await organiser.goto(`/groups/${groupId}/edit`)
    await choice(organiser, 'radio', 'Walking bus').click()
    for (let count = 0; count < 3; count++) await tap(organiser, 'More: Children for each adult')
    await tap(organiser, 'Save')
    await tap(organiser, 'More schedule options')
    await tap(organiser, /^Walking route/)
    for (const [name, point] of [
      ['The post box', '40.736, -73.7'],
      ['The library', '40.743, -73.7'],
    ]) {
      await pickPlace(organiser, 'Add a stop', point, /Use these coordinates/)
      await fill(organiser, 'Address or name', name)
      await tap(organiser, 'Use this place')
    }
    await sees(organiser, '13 min after the first')
    await organiser.screenshot({ path: testInfo.outputPath('route.png') })
    await tap(organiser, 'Save route')
  })

  await test.step('A family picks its stop, sees that the walk is short of an adult, and steps in', async () => {
    await parent.goto(`/groups/${groupId}/our-rides`)
    await parent
      .getByRole('radiogroup', { name: 'Dev joins at' })
      .getByRole('radio', { name: 'The post box' })
      .click()
    await parent.goto(ridePath(on('11')))
    await sees(parent, 'Short of 1 adult')
    await expect(parent.getByRole('list', { name: 'Stops' }).getByRole('listitem')).toHaveText([
      /Dev.*7:30.*The post box/,
      /^Eve.*7:43.*The library/,
      /Hillside School/,
    ])
    await tap(parent, "I'll lead")
    await sees(parent, 'Adults: 2 of 2')
  })

  await test.step('A third adult goes along, and can step off again without asking for cover', async () => {
    const third = await phone(priya)
    await third.goto(ridePath(on('11')))
    await tap(third, "I'll come along too")
    await sees(parent, 'Adults: 3')
    await third.screenshot({ path: testInfo.outputPath('along.png') })
    await tap(third, "I can't lead")
    await sees(third, 'You are off this walk')
    await sees(parent, 'Adults: 2 of 2')
  })

  await test.step('The leader takes the register, counts heads, and says that all arrived', async () => {
    await clock('11 07:25')
    await organiser.goto(ridePath(on('11'), '/drive'))
    await tap(organiser, 'Start walk')
    await tap(organiser, 'Not now')
    await button(organiser, 'I started by mistake').scrollIntoViewIfNeeded()
    await organiser.screenshot({ path: testInfo.outputPath('started.png') })
    await tap(organiser, 'I started by mistake')
    await expect
      .poll(() => priya.inbox.map(({ title }) => title))
      .toContain('Correction: Sam Lee has not set off')
    await tap(organiser, 'Start walk')
    await tap(organiser, 'Not now')
    await tap(organiser, 'Cleo: Absent')
    await tapAtStop(organiser, 'Joined')
    await sees(organiser, 'Head count: 3 of 4')
    await organiser.screenshot({ path: testInfo.outputPath('register.png') })
    await tapAtStop(organiser, 'Joined')
    await tapAtStop(organiser, 'All arrived')
    await tap(organiser, 'End walk')
    await expect
      .poll(() => priya.inbox.map(({ title }) => title))
      .toEqual(expect.arrayContaining(['Ben is walking', 'Ben arrived']))
  })

  await test.step('Both adults are credited', async () => {
    await parent.goto(`/groups/${groupId}?tab=fairness`)
    for (const name of ['Lee: 1 Walks', 'Okoro: 1 Walks', 'Rao: 0 Walks'])
      await expect(button(parent, name)).toBeVisible()
  })
})
