import { hashLinkToken, linkUrl } from '@carpool/domain'
import { rideIds, schoolRun } from '@carpool/domain/testing'
import type { Route } from '@playwright/test'
import {
  button,
  expect,
  fill,
  ridePath,
  schoolWeek,
  sees,
  seesNo,
  tab,
  tap,
  test,
} from './fixtures'
import { looksRight } from './looks'

const badGateway = (route: Route) => route.fulfill({ status: 502, body: 'Bad gateway' })

/** Lets the alerts that setting up caused grow old, so that none of them covers the screen. */
async function quiet(clock) {
  for (const time of ['11 06:05', '11 06:10']) await clock(time)
}

test('a clash that is found only later can still be overruled', async ({ server, phone }) => {
  const { groupId, parents, childIds, assign, clock } = await schoolWeek(server)
  const [sam, priya] = parents
  await assign('12', priya)
  const trip = { ...schoolRun(groupId, childIds), title: 'Swim', repeat: null, date: '2027-01-12' }
  await sam.do('addTrip', trip)
  const swim = rideIds(Object.values(sam.group.occurrences).find(({ title }) => title === 'Swim'))
  await quiet(clock)
  const page = await phone(sam)
  await page.goto(ridePath(swim))
  await tap(page, 'Choose a driver')
  await page.context().setOffline(true)
  await page.getByRole('dialog').getByRole('button', { name: /Priya/ }).click()
  await sees(page, 'Your change of driver is waiting to be sent')
  await page.context().setOffline(false)
  await expect(button(page, 'Go ahead anyway')).toBeVisible()
  await looksRight(page, 'late-clash')
  await tap(page, 'Go ahead anyway')
  await sees(page, 'Rao family · Not confirmed yet')
  await expect(page.getByText('did not go through').filter({ visible: true })).toHaveCount(0, {
    timeout: 1000,
  })
})

test("a row's action says why it failed, or that nobody has been told", async ({
  server,
  phone,
}) => {
  const { parents, clock } = await schoolWeek(server)
  await quiet(clock)
  const page = await phone(parents[1])
  await tap(page, 'Week view')
  await page.route('**/commands/**', badGateway)
  await tap(page, /^Change plans for School run, Tue/)
  await tap(page, /^I'll drive/)
  await sees(page, 'The server is down or busy. Try again in a moment.')
  await looksRight(page, 'row-failed')

  await page.context().setOffline(true)
  await sees(page, "You're offline")
  await page.unrouteAll()
  await tap(page, /^Change plans for School run, Tue/)
  await tap(page, /^Ben is not riding/)
  const toast = page.getByRole('status').filter({ hasText: 'Ben is not riding.' })
  await expect(toast).toContainText('The others have not been told yet.')
  await page.context().setOffline(false)
  await expect(toast).toHaveText('Ben is not riding.Undo')

  await page.context().setOffline(true)
  await tap(page, /^Change plans for School run, Wed/)
  await tap(page, /^Ben is not riding/)
  await looksRight(page, 'row-queued')
})

test('older messages that cannot be fetched say so in their place', async ({ server, phone }) => {
  const { groupId, parents, clock } = await schoolWeek(server)
  const [sam, priya] = parents
  await quiet(clock)
  await sam.do('sendMessage', { groupId, text: 'The very first' })
  const page = await phone(priya)
  await page.route(/messages/, badGateway)

  await test.step('A short chat has none, and so nothing to complain of', async () => {
    const asked = page.waitForResponse(/messages/)
    await page.goto(`/groups/${groupId}?tab=chat`)
    await asked
    await page.waitForTimeout(300)
    expect(await page.getByText('The server is down').count()).toBe(0)
  })

  await page.goto('/')
  for (let count = 1; count <= 60; count++)
    await sam.do('sendMessage', { groupId, text: `Message ${count}` })
  await page.goto(`/groups/${groupId}?tab=chat`)
  await page.getByText('Message 60').hover()
  await expect(async () => {
    await page.mouse.wheel(0, -2000)
    await expect(button(page, 'Try again')).toBeInViewport({ timeout: 200 })
  }).toPass()
  await seesNo(page, 'The very first')
  await looksRight(page, 'older-chat')
  await page.unrouteAll()
  await tap(page, 'Try again')
  await sees(page, 'The very first')
  await seesNo(page, 'The server is down')
})

test('a place that is not found says what to try', async ({ server, phone }) => {
  const { parents } = await schoolWeek(server)
  const page = await phone(parents[0])
  await page.goto(`/families/${parents[0].family.id}/edit`)
  await tap(page, /^Home.*:/)
  await fill(page, 'Address, place or town', 'Qqxzzy')
  await sees(page, 'Not found')
  await looksRight(page, 'not-found')
})

test('a ride link says why it will not open, and opens once it can', async ({ server, phone }) => {
  const { parents, on } = await schoolWeek(server)
  const [sam] = parents
  const token = '1'.repeat(32)
  const link = { familyId: sam.family.id, tokenHash: hashLinkToken(token), guestName: 'June' }
  await sam.do('sendDriverLink', { ...on('11'), ...link })
  const page = await phone()
  const hung: Route[] = []
  await page.route('**/api/**', (route) => void hung.push(route))
  await page.goto(linkUrl('', token))
  await sees(page, 'Still loading')
  await looksRight(page, 'link-loading')
  await page.route('**/api/**', badGateway)
  await Promise.all(hung.map(badGateway))
  await sees(page, 'The server is down or busy')
  await looksRight(page, 'link-failed')
  await page.unrouteAll()
  await sees(page, 'Hello, June')
})

test('a screen whose code cannot be fetched says so, and opens once it can', async ({
  server,
  phone,
}) => {
  const { parents } = await schoolWeek(server)
  const page = await phone(parents[0])
  await tab(page, 'Settings')
  await page.route('**/*.js', (route) => route.abort())
  await tap(page, /^Privacy/)
  await sees(page, "Can't reach the server.")
  await expect(button(page, 'Back')).toBeVisible()
  await looksRight(page, 'screen-failed')
  await page.unrouteAll()
  await tap(page, 'Try again')
  await sees(page, 'Who sees what')
})
