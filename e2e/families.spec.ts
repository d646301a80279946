import { groupInput, HOUSEHOLDS, occurrenceOn, rideIds, schoolRun } from '@carpool/domain/testing'
import type { Page } from '@playwright/test'
import {
  button,
  choice,
  expect,
  fill,
  ridePath,
  schoolWeek,
  sees,
  seesNo,
  tab,
  tap,
  tapAtStop,
  test,
} from './fixtures'
import { looksRight } from './looks'

const stops = (page: Page) => page.getByRole('list', { name: 'Stops' })
const inDialog = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').getByRole('button', { name }).click()

test('Journey: two homes', async ({ server, phone }) => {
  const { parents, on, assign, clock, childIds } = await schoolWeek(server, 2, {
    homeTime: '15:10',
  })
  const [samLee, priyaRao] = parents
  const joKim = await (await server.signUp('Jo Kim')).setUp({
    ...HOUSEHOLDS[2],
    name: 'Kim',
    children: [],
  })
  const [sam, jo] = [await phone(samLee), await phone(joKim)]

  await test.step('Sam shares Ann, and Jo enters the code', async () => {
    await sam.goto(`/families/${samLee.family.id}`)
    await tap(sam, /Ann/)
    await tap(sam, /^Two homes/)
    await looksRight(sam, 'one-home')
    await tap(sam, 'Make a code')
    const code = await sam.getByTestId('code').innerText()
    await tap(jo, 'Join with code')
    await fill(jo, 'Invite code', code)
    await tap(jo, 'Continue')
    await sees(jo, 'A second home for Ann')
    await looksRight(jo, 'accept')
    await tap(jo, 'Share Ann')
    await sees(jo, 'Shared with the Lee family')
    await sees(sam, 'Shared with the Kim family')
  })

  await test.step('Jo takes Wednesday and Thursday nights, and the seats wait for a decision', async () => {
    await tap(jo, /^By weekday/)
    for (const day of ['Wednesday', 'Thursday']) await choice(jo, 'checkbox', day).click()
    await choice(jo, 'radio', '2-2-3').click()
    await looksRight(jo, 'pattern')
    await choice(jo, 'radio', 'By weekday').click()
    await tap(jo, 'Save')
    await sees(sam, /Kim: Wed, Thu/)
    await sees(sam, "Ann's seat needs a decision")
    await looksRight(sam, 'two-homes')
    await sam.goto(ridePath(on('14')))
    await sees(sam, /^Needs a decision$/)
    await tap(sam, 'Keep the seat')
    await inDialog(sam, 'This ride only')
    await seesNo(sam, /^Needs a decision$/)
  })

  await test.step("Jo joins the group, and Wednesday's two rides use different doors", async () => {
    const familyId = joKim.family.id
    await joKim.do('joinGroup', { familyId, code: await samLee.inviteCode() })
    await samLee.do('welcomeFamily', { groupId: samLee.group.id, familyId })
    await jo.goto(ridePath(on('13')))
    await sees(jo, 'From the Lee home')
    await expect(stops(jo)).toContainText('1 Alder Road')
    await jo.goto(ridePath(on('13', 'from')))
    await sees(jo, 'To the Kim home')
    await expect(stops(jo)).toContainText('3 Cedar Road')
    await expect(stops(jo)).not.toContainText('1 Alder Road')
    await looksRight(jo, 'ride')
  })

  await test.step('Sam takes one night, and Jo is told', async () => {
    await sam.goto(`/families/${samLee.family.id}/two-homes?childId=${childIds[0]}`)
    await seesNo(sam, "Ann's seat needs a decision")
    await tap(sam, 'Wed, Jan 13: Kim')
    await tap(sam, 'Change this night')
    await expect(button(sam, 'Wed, Jan 13: Our home, changed')).toBeVisible()
    await sees(jo, 'To the Lee home')
    await jo.goto('/alerts')
    await sees(jo, 'The night of Wed, Jan 13 is with the Lee family.')
  })

  await test.step("On Friday both hear that she arrived, and she counts for Jo's home alone", async () => {
    await assign('15', priyaRao)
    await clock('15 07:30')
    await priyaRao.do('startRide', on('15'))
    for (const mark of ['picked_up', 'dropped_off'] as const)
      await priyaRao.do('markRiders', { ...on('15'), childIds, mark })
    await priyaRao.do('endRide', on('15'))
    await sam.goto('/alerts')
    for (const home of [sam, jo]) await sees(home, 'Ann arrived')
    expect(occurrenceOn(priyaRao.group, '2027-01-15').weights).toEqual({
      [joKim.family.id]: 1,
      [priyaRao.family.id]: 1,
    })
    await jo.goto('/')
    await sees(jo, /to the Lee home/i)
    await looksRight(jo, 'today')
  })

  await test.step('Jo ends the sharing, and each home still has Ann', async () => {
    await jo.goto(`/families/${joKim.family.id}`)
    await tap(jo, /Ann/)
    await tap(jo, /^Two homes/)
    await tap(jo, 'Stop sharing')
    await inDialog(jo, 'Stop sharing')
    await sees(jo, 'Does Ann have a second home?')
    await sees(sam, 'Ann is no longer shared with the Kim family')
    await jo.goto(ridePath(on('21')))
    await expect(stops(jo)).toContainText(/Ann.*3 Cedar Road/)
  })
})

test('Journey: shared nanny', async ({ server, phone }) => {
  const { parents, on } = await schoolWeek(server, 2)
  const [sam, priya] = parents
  const tom = await (await server.signUp('Tom Diaz')).setUp(HOUSEHOLDS[2])
  const swimId = await tom.do('createGroup', { ...groupInput(tom.family.id), name: 'Swim club' })
  await tom.do('addTrip', {
    ...schoolRun(swimId, tom.childIds),
    title: 'Early swim',
    time: '07:40',
  })
  const swim = rideIds(occurrenceOn(tom.group, '2027-01-12'))
  const nina = await server.signUp('Nina Nanny')
  const codeOf = (parent) => parent.do('inviteAdult', { familyId: parent.family.id, role: 'carer' })
  await nina.do('joinFamily', { code: await codeOf(sam) })
  const page = await phone(nina)

  await test.step('Nina adds two more families to her one login, and filters Today by child', async () => {
    for (const parent of [priya, tom]) {
      await page.goto(`/join/${await codeOf(parent)}`)
      await tap(page, 'Join family')
      await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible()
    }
    await sees(page, /^Ann and Ben ride/)
    await choice(page, 'radio', 'Cleo').click()
    await sees(page, /^Cleo rides/)
    await seesNo(page, /^Ann and Ben ride/)
    await looksRight(page, 'filtered')
  })

  await test.step("She is not offered what is a guardian's to do", async () => {
    await page.getByRole('tab', { name: 'Groups' }).click()
    await sees(page, 'Join with code')
    await seesNo(page, 'Create group')
    await page.goto(`/join/${await sam.inviteCode()}`)
    await sees(page, 'Only a guardian can join a group')
  })

  await test.step('She takes a drive for the Raos, and a clash is pointed out', async () => {
    await page.goto(ridePath(on('12')))
    await tap(page, "I'll drive")
    await inDialog(page, 'Rao family')
    await sees(page, 'Rao family · Confirmed')
    await page.goto(ridePath(swim))
    await tap(page, "I'll drive")
    await sees(page, 'You are driving another ride at that time.')
    await tap(page, 'Go ahead anyway')
    await sees(page, 'Diaz family · Confirmed')
    await page.goto('/')
    await sees(page, 'Two of your drives clash')
    await looksRight(page, 'clash')
  })

  await test.step('No family has learnt of another through her', async () => {
    await server.catchUp()
    const held = ({ client }) => JSON.stringify(client.store.getState().scopes)
    expect(held(sam)).toContain('Nina Nanny')
    for (const secret of ['Diaz', 'Cleo', 'swim', tom.family.id, swimId])
      expect(held(sam)).not.toContain(secret)
    for (const secret of ['Rao', 'School run', sam.family.id])
      expect(held(tom)).not.toContain(secret)
  })

  await test.step('She prints the week, in which a title stays text', async () => {
    await tom.do('editOccurrence', { ...swim, title: '<b>Gala</b> & swim' })
    await tap(page, 'Week view')
    await sees(page, '<b>Gala</b> & swim')
    await tap(page, 'Print this week')
    const sheet = page.frameLocator('iframe[title="To print"]')
    await expect(sheet.locator('tbody').nth(1)).toHaveText(
      /^Tuesday, January 12.*School run.*Ann and Ben.*Nina Nanny.*<b>Gala<\/b> & swim/,
    )
    await expect(sheet.locator('body')).not.toContainText('Road')
    await page
      .locator('iframe')
      .evaluate((frame) =>
        frame.setAttribute('style', 'position: fixed; top: 0; width: 700px; height: 1000px'),
      )
    await page.setViewportSize({ width: 720, height: 1010 })
    await page.screenshot({ path: test.info().outputPath('printed.png') })
  })

  await test.step('The Diazes unlink her, and her other families are untouched', async () => {
    await page.goto('/')
    await sees(page, /^Cleo rides/)
    await tom.do('unlinkAdult', { familyId: tom.family.id, userId: nina.id })
    await seesNo(page, /Cleo/)
    await seesNo(page, 'Two of your drives clash')
    await sees(page, /^You drive/)
    await tab(page, 'Groups')
    await sees(page, 'Hillside run')
    await seesNo(page, 'Swim club')
    expect(occurrenceOn(tom.group, '2027-01-12').rides[0].crew).toEqual([])
  })
})

test('Journey: grandparent link', async ({ server, phone }) => {
  test.slow()
  const { groupId, parents, on, clock } = await schoolWeek(server, 3)
  const [sam, priya] = [await phone(parents[0]), await phone(parents[1])]
  const geolocation = { latitude: 40.705, longitude: -73.7, accuracy: 10 }
  const [june, raj] = [
    await phone(undefined, { geolocation, permissions: ['geolocation'] }),
    await phone(),
  ]
  const requested: string[] = []
  june.on('request', (request) => requested.push(request.url(), request.headers().referer ?? ''))

  async function sendLink(page: Page, kind: string, name: string) {
    await tap(page, 'Send to someone without the app')
    await inDialog(page, `Send a ${kind} link`)
    await fill(page, 'Their name', name)
    await looksRight(page, `${kind}-name`)
    await tap(page, 'Make the link')
    const link = await page.getByTestId('link').innerText()
    await looksRight(page, `${kind}-link`)
    await tap(page, 'Close')
    return link
  }

  const driverLink =
    await test.step('Sam sends his mother a driver link, and Priya sees her name', async () => {
      for (const page of [sam, priya]) await page.goto(ridePath(on('11')))
      const link = await sendLink(sam, 'driver', 'Grandma June')
      await sees(priya, 'Grandma June')
      await sees(priya, 'Lee family · Not confirmed yet')
      return link
    })

  await test.step('June confirms, with no account', async () => {
    await june.goto(driverLink)
    await sees(june, /Sam Lee asks you to drive on Monday, January 11/)
    await expect(stops(june).getByRole('listitem')).toHaveText([
      /Ann.*1 Alder Road/,
      /Ben.*2 Birch Road/,
      /Cleo.*3 Cedar Road/,
      /Hillside School/,
    ])
    await stops(june).scrollIntoViewIfNeeded()
    await looksRight(june, 'before-drive')
    await tap(june, "Yes, I'll drive")
    await sees(priya, 'Lee family · Confirmed')
  })

  await test.step('Priya sends a follow link, revokes it, and sends another', async () => {
    await raj.goto(await sendLink(priya, 'follow', 'Raj'))
    await sees(raj, /Ben will be collected on Monday, January 11 at about 7:\d\d.*by Grandma June/)
    await looksRight(raj, 'before-follow')
    await button(priya, "Revoke Raj's link").scrollIntoViewIfNeeded()
    await looksRight(priya, 'links')
    await tap(priya, "Revoke Raj's link")
    await tap(priya, 'Revoke link')
    await sees(raj, 'This link no longer works.')
    await raj.goto(await sendLink(priya, 'follow', 'Grandpa Raj'))
    await sees(raj, 'Hello, Grandpa Raj')
  })

  await test.step('June drives, through a reload, and Raj sees only Ben', async () => {
    await clock('11 07:30')
    await tap(june, 'Start ride')
    await sees(raj, /Grandma June is \d+ min away/)
    await expect(raj.getByTestId('car-live')).toBeVisible()
    await tapAtStop(june, 'Picked up')
    await sees(june, /^Stop 2 of 4/)
    await june.reload()
    await sees(june, /^Stop 2 of 4/)
    await seesNo(june, 'This ride was left running')
    await june.context().setGeolocation({ ...geolocation, latitude: 40.7056 })
    const carAt = async () =>
      (await server.services.live.positionFor(parents[0].id, on('11')))?.car?.lat
    await expect.poll(carAt).toBe(40.7056)
    await looksRight(june, 'drive')
    await tapAtStop(june, 'Picked up')
    await sees(raj, 'Ben is on board')
    await tapAtStop(june, 'Picked up')
    await looksRight(raj, 'follow')
    await expect(raj.locator('body')).not.toContainText(/Ann|Cleo|Alder|Cedar/)
    await tapAtStop(june, 'Dropped off')
    await sees(raj, /Ben arrived at 7:\d\d/)
    await tap(june, 'End ride')
    await sees(june, 'All done. Thank you!')
    await looksRight(june, 'done')
  })

  await test.step('The drive counts for the Lees, and both links are dead', async () => {
    await sees(raj, /this one has ended/)
    await june.reload()
    await sees(june, 'This ride is over.')
    await priya.goto(`/groups/${groupId}/history`)
    await sees(priya, /Lee/)
    await server.catchUp()
    expect(occurrenceOn(parents[0].group, '2027-01-11').rides[0]).toMatchObject({
      status: 'completed',
      crew: [{ familyId: parents[0].family.id }],
    })
    expect(requested.join()).not.toContain(driverLink.split('#')[1])
    await june.goto(ridePath(on('12')))
    await expect(button(june, 'Sign in')).toBeVisible()
  })
})
