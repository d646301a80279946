import { at } from '@carpool/domain/testing'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { Platform } from 'react-native'
import { openApp, schoolWeek, sees, server, tap } from '@/testing/phone'
import { centre } from '@/testing/stand-ins/expo-notifications'
import { keychain } from '@/testing/stand-ins/expo-secure-store'

let week
beforeAll(async () => {
  week = await schoolWeek()
})

test('a parent signs in, and the token goes to the keychain', async () => {
  openApp()
  fireEvent.changeText(await screen.findByLabelText('E-mail'), week.sam.email)
  fireEvent.changeText(screen.getByLabelText('Password'), 'walnut ferry lantern')
  await tap('Sign in')
  await sees(/You drive at 7:30/)
  expect(await server.services.sessions.identify(keychain.items.get('token').value)).toMatchObject({
    userId: week.sam.id,
  })
})

test('every route renders', async () => {
  const { groupId, occurrenceId } = week.on(11)
  const [group, family] = [`/groups/${groupId}`, `/families/${week.sam.family.id}`]
  const ride = `${group}/rides/${occurrenceId}`
  const routes = {
    '/groups': 'Create group',
    '/alerts': /Rao joined/,
    '/settings': 'Sign out',
    '/week': 'A child is away',
    '/away': 'Mark as not riding',
    '/setup': 'Save family',
    '/join': 'Invite code',
    [`/join/${await week.sam.inviteCode()}`]: 'Join group',
    '/privacy': 'Who sees what',
    '/groups/new': 'Group name',
    '/settings/profile': 'Phone number',
    '/settings/password': 'Current password',
    '/settings/two-step': 'Set it up',
    '/settings/devices': 'This device',
    '/settings/delete-account': 'This cannot be undone',
    '/settings/availability': 'Add days away',
    '/settings/alerts': 'Drop-offs',
    '/settings/calendar': 'Calendar sync',
    [family]: 'Invite a guardian or nanny',
    [`${family}/edit`]: 'Family name',
    [`${family}/child`]: 'First name',
    [`${family}/two-homes?childId=${week.sam.childIds[0]}`]: 'Make a code',
    [group]: '40 upcoming rides',
    [`${group}?tab=members`]: 'Rao family',
    [`${group}?tab=fairness`]: 'Turns so far',
    [`${group}?tab=chat`]: 'No messages yet',
    [`${group}/edit`]: 'Share the turns',
    [`${group}/invite`]: 'Share invite',
    [`${group}/our-rides`]: 'Ann rides School run',
    [`${group}/who-rides`]: 'Done',
    [`${group}/calendars`]: 'Calendar link',
    [`${group}/route`]: 'Add a stop',
    [`${group}/add-trip`]: 'Save trip',
    [`${group}/days-off`]: 'Add days off',
    [`${group}/history`]: 'Nothing yet',
    [ride]: /2 Birch Road/,
    [`${ride}/edit`]: 'Save changes',
    [`${ride}/track`]: /Tracking starts when/,
    [`${ride}/drive`]: 'Start ride',
  }
  openApp()
  await sees('Tomorrow')
  for (const [path, words] of Object.entries(routes)) {
    act(() => router.replace(path))
    await sees(words)
  }
  // With no Google key, the native map would crash on Android.
  expect(await screen.findByTestId(Platform.OS === 'ios' ? 'native-map' : 'map')).toBeTruthy()
})

test('turning alerts on registers the phone and schedules reminders to leave, and a tap opens its ride', async () => {
  openApp()
  await tap('Turn on alerts')
  await waitFor(() => expect(screen.queryByText("Alerts can't reach you")).toBeNull())
  await waitFor(() => expect(centre.posted).toHaveLength(3))
  const [{ content, trigger }] = centre.posted
  expect(trigger.type).toBe('date')
  expect(Platform.OS === 'ios' || centre.channels.has(trigger.channelId)).toBe(true)
  const serverTime = trigger.date - Date.now() + server.clock.now()
  expect(Math.round((at('2027-01-11 07:30') - serverTime) / 60_000)).toBe(10)

  act(() => centre.tap({ notification: { request: { content } } }))
  await sees('Start ride')
  await week.sam.do('cancelOccurrence', week.on(12))
  await waitFor(() => expect(centre.posted).toHaveLength(2))
})

test('a covered screen catches up as a swipe back begins to show it', async () => {
  openApp()
  await sees('Tomorrow')
  act(() => router.push('/week'))
  await week.sam.do('editOccurrence', { ...week.on(11), title: 'Farm visit' })
  await sees('Farm visit')
  fireEvent(screen.getByText('Settings', { includeHiddenElements: true }), 'willAppear')
  expect(screen.queryAllByText(/· Farm visit/, { includeHiddenElements: true })).toHaveLength(1)
})

test('a covered screen rests until it is shown again, but loses a group at once', async () => {
  const anywhere = (words) => screen.queryAllByText(words, { includeHiddenElements: true })
  openApp()
  await sees('Tomorrow')
  act(() => router.push('/week'))
  await week.sam.do('editOccurrence', { ...week.on(11), title: 'Zoo trip' })
  await sees('Zoo trip')
  expect(anywhere(/· Zoo trip/)).toEqual([])
  act(() => router.back())
  await sees(/· Zoo trip/)

  act(() => router.push('/week'))
  await week.sam.do('deleteGroup', week.on(11))
  await sees('A quiet week')
  expect(anywhere(/Zoo trip/)).toEqual([])
})
