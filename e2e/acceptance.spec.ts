import { POSITIONS } from '@carpool/contract'
import { messagesOf } from '@carpool/domain'
import { HOUSEHOLDS } from '@carpool/domain/testing'
import { succeeded } from '@carpool/server/testing'
import type { WebSocketRoute } from '@playwright/test'
import {
  button,
  choice,
  expect,
  fill,
  pickPlace,
  ridePath,
  schoolWeek,
  sees,
  seesNo,
  signIn,
  signUp,
  tab,
  tap,
  tapAtStop,
  test,
  text,
} from './fixtures'
import { looksRight } from './looks'

async function drive(server, driver, ids, childIds) {
  await driver.do('startRide', ids)
  for (const mark of ['picked_up', 'dropped_off'])
    await driver.do('markRiders', { ...ids, childIds, mark })
  await driver.do('endRide', ids)
  await server.catchUp()
}

test('Acceptance 1: a new family with two children sees "No rides yet"', async ({ phone }) => {
  const page = await phone()
  await tap(page, 'Create an account')
  await signUp(page, 'Sam Lee', 'sam@example.com')
  await fill(page, 'Child 1: first name', 'Ann')
  await tap(page, 'Add another child')
  await fill(page, 'Child 2: first name', 'Max')
  await pickPlace(page, 'Home', '14 alder row', /^14 Alder Row/)
  await tap(page, 'Save family')
  await sees(page, 'No rides yet')
  for (const name of ['Create group', 'Join with code'])
    await expect(button(page, name)).toBeVisible()
  await looksRight(page, 'no-rides')
  await tab(page, 'Settings')
  await sees(page, /Ann and Max|Max and Ann/)
})

test('Acceptance 2: entering a code puts the family in Members and the group in their list', async ({
  server,
  phone,
}) => {
  const {
    parents: [sam],
  } = await server.carpool(1)
  const page = await phone(await (await server.signUp('Priya Rao')).setUp(HOUSEHOLDS[1]))
  await tap(page, 'Join with code')
  await fill(page, 'Invite code', await sam.inviteCode())
  await tap(page, 'Continue')
  await tap(page, 'Join group')
  await tap(page, 'Done')
  await tab(page, 'Members')
  await sees(page, 'Rao family')
  await page.goto('/groups')
  await expect(button(page, /^Hillside run/)).toContainText('2 families')
})

test('Acceptance 3: a Monday and Wednesday trip lists 16 occurrences', async ({
  server,
  phone,
}) => {
  const {
    groupId,
    parents: [sam],
  } = await server.carpool(1)
  const page = await phone(sam, { viewport: { width: 390, height: 3000 } })
  await page.goto(`/groups/${groupId}`)
  await tap(page, 'Add trip')
  for (const day of ['Tuesday', 'Thursday', 'Friday']) await choice(page, 'checkbox', day).click()
  await fill(page, 'Departure time', '07:30')
  await tap(page, 'Save trip')
  await expect(page.getByRole('button', { name: /^7:30/ })).toHaveCount(16)
  await expect(page.getByRole('heading', { level: 2 }).last()).toHaveText('Wed, Mar 3')
})

test('Acceptance 4: removing Ann from one Thursday leaves her on the next', async ({
  server,
  phone,
}) => {
  const {
    parents: [sam],
    on,
  } = await schoolWeek(server)
  const page = await phone(sam)
  const annsRow = button(page, "Change Ann's plans")
  await page.goto(ridePath(on('14')))
  await annsRow.click()
  await tap(page, 'Remove from this ride only')
  await expect(annsRow).toBeHidden()
  await expect(page.getByRole('list', { name: 'Stops' })).not.toContainText('Ann')
  for (const day of ['13', '21']) {
    await page.goto(ridePath(on(day)))
    await expect(annsRow).toBeVisible()
  }
})

test('Acceptance 5: a second trip offers the saved children', async ({ server, phone }) => {
  const {
    groupId,
    parents: [sam],
  } = await schoolWeek(server)
  const page = await phone(sam)
  await page.goto(`/groups/${groupId}`)
  await tap(page, 'Add trip')
  await expect(page.getByRole('group', { name: 'Riders' }).getByRole('checkbox')).toHaveText([
    'Ann',
    'Ben',
  ])
  await choice(page, 'checkbox', 'Ann').click()
  await fill(page, 'Trip name', 'Swimming')
  await choice(page, 'radio', 'One-off').click()
  await fill(page, 'Departure time', '16:00')
  await tap(page, 'Save trip')
  await tap(page, /^4:00.*Swimming/)
  await expect(page.getByRole('list', { name: 'Stops' }).getByRole('listitem')).toHaveText([
    /Ben/,
    /Hillside School/,
  ])
})

test('Acceptance 6: after three drives against one, the other family is suggested', async ({
  server,
  phone,
}) => {
  const {
    groupId,
    parents: [sam, priya],
    childIds,
    on,
    assign,
    clock,
  } = await schoolWeek(server)
  for (const [day, driver] of [
    ['11', sam],
    ['12', sam],
    ['13', priya],
    ['14', sam],
  ] as const) {
    await assign(day, driver)
    await clock(`${day} 07:30`)
    await drive(server, driver, on(day), childIds)
  }
  const page = await phone(sam)
  await page.goto(`/groups/${groupId}`)
  await tab(page, 'Fairness')
  await sees(page, 'Next up: the Rao family')
  await expect(button(page, 'Rao: 2 Fair share')).toBeVisible()

  await tap(page, 'Lee: 3 Drives')
  await expect(page.getByText('School run · Lee · 2 riders')).toHaveCount(3)
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export as CSV')])
  const csv = Buffer.concat(await (await download.createReadStream()).toArray()).toString()
  expect(csv).toContain('2027-01-13,07:30,School run,Rao,1,2,0.5')
})

test("Acceptance 7: the other guardian's timeline fills in, and a drop-off alert arrives", async ({
  server,
  phone,
}) => {
  const {
    parents: [sam, priya],
    on,
    clock,
  } = await schoolWeek(server)
  await clock('11 07:25')
  const [driver, guardian] = [await phone(sam), await phone(priya)]
  await guardian.goto(ridePath(on('11'), '/track'))
  await sees(guardian, 'Tracking starts when the driver starts the ride')

  await tap(driver, 'Open ride')
  await tap(driver, 'Start ride')
  await tap(driver, 'Not now')
  for (const name of ['Picked up', 'Picked up', 'Dropped off']) await tapAtStop(driver, name)
  await expect(guardian.getByRole('status').filter({ hasText: 'Ben arrived' })).toBeVisible()
  await expect(guardian.getByRole('list', { name: 'Timeline' }).getByRole('listitem')).toHaveText([
    /started the ride/,
    /Ann picked up/,
    /Ben picked up/,
    /dropped off/,
  ])
  await guardian.goto('/alerts')
  await tap(guardian, /^Ben arrived/)
  await sees(guardian, /Ben arrived at 7:2\d/)
})

test('Acceptance 8: after a ride there is no position to show, or to fetch', async ({
  server,
  phone,
}) => {
  const {
    parents: [sam, priya],
    childIds,
    on,
    clock,
  } = await schoolWeek(server)
  await clock('11 07:30')
  await sam.do('startRide', on('11'))
  await sam.reportAt(on('11'), { lat: 40.702, lng: -73.7 })
  const page = await phone(priya)
  await tap(page, 'Track ride')
  await expect(page.getByTestId('car-live')).toBeVisible()

  await clock('11 07:32')
  await sees(page, /No signal. Last seen 2 min ago/)
  await expect(page.getByTestId('car-stale')).toBeVisible()
  await seesNo(page, /min away|At your stop/)

  for (const mark of ['picked_up', 'dropped_off'] as const)
    await sam.do('markRiders', { ...on('11'), childIds, mark })
  await sam.do('endRide', on('11'))
  await page.reload()
  await sees(page, 'Location sharing has stopped')
  await expect(page.getByTestId(/^(car-|map)/)).toHaveCount(0)
  expect([
    succeeded(await priya.client.call(POSITIONS.read, on('11'))),
    server.services.live.size,
  ]).toEqual([null, 0])
})

test.describe(() => {
  const refuse = () => Promise.reject(new Error('The provider is down'))
  test.use({
    serverOptions: {
      routing: { hasRoads: true, matrix: refuse, path: refuse, search: refuse, close() {} },
    },
  })

  test('Acceptance 9: with the provider failing, stops go by distance and say "Approximate order"', async ({
    server,
    phone,
  }) => {
    const { parents, on, assign } = await schoolWeek(server, 3)
    await assign('11', parents[2])
    const page = await phone(parents[2])
    await page.goto(ridePath(on('11'), '/drive'))
    await sees(page, 'Approximate order')
    const stops = page.getByRole('list', { name: 'Stops' }).getByRole('listitem')
    await expect(stops).toHaveText([/Cleo/, /Ben/, /Ann/, /Hillside School/])

    await tap(page, 'Change the order')
    await tap(page, 'Move Ann earlier')
    await expect(stops).toHaveText([/Cleo/, /Ann/, /Ben/, /Hillside School/])
    await seesNo(page, 'Approximate order')
    await tap(page, 'Use the best order')
    await sees(page, 'Approximate order')
  })
})

test('Acceptance 10: a message sent in airplane mode survives a reload, and arrives exactly once', async ({
  server,
  phone,
}) => {
  const {
    groupId,
    parents: [sam, priya],
    on,
    clock,
  } = await schoolWeek(server)
  await clock('11 07:20')
  const page = await phone(undefined, { serviceWorkers: 'allow' })
  let airplane = false
  const sockets: WebSocketRoute[] = []
  await page.routeWebSocket(/socket/, (socket) =>
    airplane ? socket.close() : sockets.push(socket, socket.connectToServer()),
  )
  // The browser's offline mode can let a request slip out while a page is being replaced.
  await page.context().route('**/api/**', (route) => (airplane ? route.abort() : route.continue()))
  await page.evaluate(() => navigator.serviceWorker.ready)
  await page.reload()
  await signIn(page, sam.email)
  await page.goto(`/groups/${groupId}?tab=chat`, { waitUntil: 'networkidle' })
  await sees(page, 'No messages yet')

  airplane = true
  await page.context().setOffline(true)
  for (const socket of sockets) await socket.close()
  await fill(page, 'Message', 'Running five minutes late')
  await tap(page, 'Send')
  await sees(page, /1 change not sent. The others have not been told yet/)

  await page.goto(ridePath(on('11'), '/drive'))
  await sees(page, "Can't start ride offline")
  await sees(page, '2 Birch Road')
  await page.goto(`/groups/${groupId}?tab=chat`)
  await sees(page, "You're offline")
  await sees(page, 'Not sent yet')
  await server.catchUp()
  expect(messagesOf(priya.group)).toEqual([])

  airplane = false
  await page.context().setOffline(false)
  await seesNo(page, 'Not sent yet')
  await page.reload()
  await expect(page.getByText('Running five minutes late')).toHaveCount(1)
  await server.catchUp()
  expect(messagesOf(priya.group).map((message) => message.text)).toEqual([
    'Running five minutes late',
  ])
})

test('Acceptance 11: cancelling an occurrence takes it out of the calendar feed', async ({
  server,
  phone,
}) => {
  const {
    parents: [sam],
    on,
  } = await schoolWeek(server)
  const page = await phone(sam)
  await page.goto('/settings/calendar')
  await choice(page, 'switch', 'Private calendar link').click()
  const url = await text(page, /rides\.ics$/).innerText()
  const eventIds = async () => (await (await fetch(url)).text()).match(/(?<=^UID:)\w+/gm)
  const before = await eventIds()
  expect(before).toContain(on('12').occurrenceId)

  await page.goto(ridePath(on('12')))
  await tap(page, 'Cancel trip')
  await tap(page, /^This trip only/)
  await expect.poll(eventIds).toEqual(before.filter((id) => id !== on('12').occurrenceId))
  await tap(page, 'Restore trip')
  await expect.poll(eventIds).toEqual(before)
})
