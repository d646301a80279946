import { execFileSync } from 'node:child_process'
import { PASSWORD } from '@carpool/server/testing'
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
  test,
} from './fixtures'

test('three forms lead from an invite link to children on trips, and removal takes effect at once', async ({
  server,
  phone,
}) => {
  const {
    groupId,
    parents: [sam],
    clock,
  } = await schoolWeek(server, 1)
  const [organiser, newcomer] = [await phone(sam), await phone()]
  await newcomer.goto(`/join/${await sam.inviteCode()}`)
  await signUp(newcomer, 'Priya Rao', 'priya@example.com')
  await fill(newcomer, 'Child 1: first name', 'Ben')
  for (const [index, name] of ['Isha', 'Kiran'].entries()) {
    await tap(newcomer, 'Add another child')
    await fill(newcomer, `Child ${index + 2}: first name`, name)
  }
  await pickPlace(newcomer, 'Home', '27 bramble', /^27 Bramble Way/)
  await tap(newcomer, 'Save family')
  await tap(newcomer, 'Join group')
  await choice(newcomer, 'checkbox', 'Kiran').click()
  await newcomer.getByRole('group', { name: "Ben's days" }).getByLabel('Monday').click()
  await tap(newcomer, 'Done')
  const rides = newcomer.getByRole('button', { name: /^7:30/ })
  await expect(rides.nth(1)).toContainText(/(Ben and Isha|Isha and Ben) ride/)
  await expect(rides.nth(0)).toContainText('Isha rides with Sam Lee')
  await clock('11 07:00')
  await newcomer.goto('/')
  await sees(newcomer, 'Waiting for a welcome')
  await sees(newcomer, 'to see when and where to be ready')
  await seesNo(newcomer, 'not on any trip')
  await newcomer.goto(`/groups/${groupId}?tab=members`)
  await choice(newcomer, 'switch', 'Kiran rides regularly').click()
  await tap(newcomer, 'Back')
  await tab(newcomer, 'Today')
  await sees(newcomer, 'Kiran is not on any trip')
  await tap(newcomer, "They don't ride")
  await seesNo(newcomer, 'not on any trip')
  await tap(newcomer, 'Details')

  await tap(organiser, 'See who joined')
  await tap(organiser, 'More for the Rao family')
  await tap(organiser, 'Remove from the group')
  await tap(organiser, 'Remove')
  await sees(newcomer, "You're no longer in this group.")
})

test('a nanny joins by code with no family set-up, and says "not riding" in two taps', async ({
  server,
  phone,
}) => {
  const {
    parents: [sam, priya],
  } = await schoolWeek(server)
  const [guardian, nanny] = [await phone(priya), await phone()]
  await tab(guardian, 'Settings')
  await tap(guardian, /^Rao family/)
  await tap(guardian, 'Invite a guardian or nanny')
  await tap(guardian, /^A nanny or carer/)
  await nanny.goto(`/join/${await guardian.getByTestId('code').innerText()}`)
  await signUp(nanny, 'Nia Cole', 'nia@example.com')
  await tap(nanny, 'Join family')
  await tap(nanny, /^Change plans for School run, Mon/)
  await tap(nanny, /^Ben is not riding/)
  await sees(nanny, 'Ben not riding')
  await expect.poll(() => sam.inbox.at(-1).title).toBe('Ben is not riding')

  await nanny.goto(`/families/${priya.family.id}`)
  await sees(nanny, 'Nanny or carer')
  await expect(button(nanny, 'Delete family')).toBeHidden()
})

test('"This and following" lists the dates that it leaves alone, and typed changes are not lost unasked', async ({
  server,
  phone,
}) => {
  const {
    parents: [sam],
    on,
  } = await schoolWeek(server)
  const page = await phone(sam)
  async function edit(day: string, scope: string, time: string) {
    await page.goto(ridePath(on(day)))
    await tap(page, 'Edit trip')
    await tap(page, scope)
    await fill(page, 'Departure time', time)
  }
  await edit('14', 'This trip only', '09:00')
  await tap(page, 'Back')
  await tap(page, 'Keep editing')
  await tap(page, 'Save changes')
  await sees(page, 'Changed for this date')
  await edit('13', 'This and following', '07:45')
  await sees(page, /changed on their own: Thu, Jan 14/)
  await tap(page, 'Save changes')
  await expect(page.getByRole('button', { name: /^\d:\d\d/ })).toContainText([
    '7:30',
    '7:30',
    '7:45',
    '9:00',
    '7:45',
  ])

  await tap(page, 'More schedule options')
  await tap(page, /^Days off/)
  await fill(page, 'Name', 'Snow day')
  await fill(page, 'First day', '2027-01-12')
  await tap(page, 'Add days off')
  await sees(page, 'Tomorrow · Snow day')
  await tap(page, 'More schedule options')
  await tap(page, 'Cancel today')
  await tap(page, 'Cancel today')
  await expect(page.getByRole('button', { name: /Cancelled/ })).toHaveCount(2)
})

test('chat counts what is unread, and a message can be reported, muted or deleted', async ({
  server,
  phone,
}) => {
  const {
    groupId,
    parents: [sam, priya, tom],
  } = await server.carpool(3)
  const page = await phone(priya)
  await tom.do('sendMessage', { groupId, text: '<b>Buy</b> my raffle tickets' })
  await page.getByRole('tab', { name: 'Groups, 1 new' }).click()
  await tap(page, /^Hillside run/)
  await tab(page, 'Chat')
  await expect(page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible()
  await tap(page, /<b>Buy<\/b>/)
  await tap(page, 'Report to the organisers')
  await expect.poll(() => sam.inbox.at(-1).title).toBe('A message was reported in Hillside run')
  await tap(page, /raffle/)
  await tap(page, /^Mute Tom Diaz/)
  await seesNo(page, /raffle/)
  await fill(page, 'Message', 'Wrong group, sorry')
  await tap(page, 'Send')
  await tap(page, /^Wrong group/)
  await tap(page, 'Delete')
  await seesNo(page, 'Wrong group, sorry')
})

test('with no mail, the operator makes a reset link; and an organiser hands over before deleting their account', async ({
  server,
  phone,
}) => {
  const {
    groupId,
    parents: [sam, priya],
  } = await server.carpool()
  const page = await phone()
  await tap(page, 'Forgot your password?')
  await sees(page, /Ask whoever runs the server/)
  server.clock.set(Date.now())
  const env = { ...process.env, DATA_DIR: server.services.config.DATA_DIR, PUBLIC_URL: server.url }
  await page.goto(
    execFileSync('node', ['bin/carpool.js', 'reset-link', sam.email], { env }).toString().trim(),
  )
  await fill(page, 'New password', PASSWORD.toUpperCase())
  await tap(page, 'Save and sign in')
  await tab(page, 'Settings')

  async function deleteAccount() {
    await page.goto('/settings/delete-account')
    await fill(page, 'Password', PASSWORD.toUpperCase())
    await tap(page, 'Delete my account for good')
  }
  await deleteAccount()
  await sees(page, /Hand Hillside run over to another parent first/)
  await page.goto(`/groups/${groupId}?tab=members`)
  await tap(page, 'More for the Rao family')
  await tap(page, 'Hand the group over to Priya Rao')
  await tap(page, 'Hand over')
  await expect(button(page, 'Group settings')).toBeHidden()
  await deleteAccount()
  await signIn(page, priya.email)
  await page.goto(`/groups/${groupId}?tab=members`)
  await sees(page, 'Rao family')
  await seesNo(page, 'Lee family')
})

test('a tap beside a sheet closes it, and presses nothing that it covered', async ({
  server,
  phone,
}) => {
  const { parents } = await schoolWeek(server)
  const page = await phone(parents[0])
  const { x, y } = await button(page, /^Week/).boundingBox()
  await tap(page, /^Change plans for/)
  await expect(page.getByRole('dialog')).toBeVisible()
  await page.touchscreen.tap(x + 10, y + 10)
  await expect(page.getByRole('dialog')).toBeHidden()
  await page.waitForTimeout(400)
  expect(new URL(page.url()).pathname).toBe('/')
})

test('earlier messages stay in view, with none missing, when a new one arrives', async ({
  server,
  phone,
}) => {
  const {
    groupId,
    parents: [sam, priya],
  } = await server.carpool(2)
  for (let count = 1; count <= 60; count++)
    await sam.do('sendMessage', { groupId, text: `Note ${count}.` })
  const page = await phone(priya, { viewport: { width: 390, height: 6000 } })
  await page.goto(`/groups/${groupId}?tab=chat`)
  await sees(page, 'Note 1.')
  await page.route('**/api/history/**', (route) => route.abort())
  await sam.do('sendMessage', { groupId, text: 'Note 61.' })
  await expect(page.getByText(/^Note \d+\.$/)).toHaveCount(61)
})
