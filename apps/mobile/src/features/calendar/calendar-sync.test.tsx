import { act, screen, waitFor } from '@testing-library/react-native'
import { client } from '@/data/client'
import { PUSH_TASK } from '@/platform/notifications'
import { storage } from '@/platform/storage'
import { openApp, schoolWeek, sees, signInAs, tap } from '@/testing/phone'
import { device } from '@/testing/stand-ins/expo-calendar'
import { tasks } from '@/testing/stand-ins/expo-task-manager'
import { chooseCalendar, syncCalendar, useCalendarChoice } from './calendar-sync'

const [family, work] = device.calendars
const eventsFor = ({ occurrenceId }) =>
  family.events.filter(({ notes }) => notes.includes(occurrenceId))
const DENTIST = {
  title: 'Dentist',
  notes: '',
  startDate: new Date('2027-01-12T15:00Z'),
  endDate: new Date('2027-01-12T16:00Z'),
}

let week
beforeAll(async () => {
  week = await schoolWeek()
  await signInAs(week.priya)
  family.events.push(DENTIST)
})

test('with add-only access, sync stays off and says why', async () => {
  device.access = 'add-only'
  openApp('/settings/calendar')
  await tap('Calendar sync', 'switch')
  await sees(/needs full access/)
  expect(screen.getByRole('switch', { name: 'Calendar sync', checked: false })).toBeTruthy()
  device.access = 'full'
})

test('only writable calendars are offered, and one that refuses a write asks for another', async () => {
  work.refusesWrites = true
  openApp('/settings/calendar')
  await tap('Calendar sync', 'switch')
  await sees('Work')
  expect(screen.queryByText('Public holidays')).toBeNull()
  await tap(/^Work/)
  await sees(/Choose another/)
})

test('Acceptance 11: cancelling an occurrence removes its event from the device calendar', async () => {
  openApp('/settings/calendar')
  await tap('Calendar sync', 'switch')
  await tap(/^Family/)
  await waitFor(() => expect(family.events).toHaveLength(41))
  expect(eventsFor(week.on(12))).toMatchObject([
    { title: 'Ben: School run', startDate: new Date('2027-01-12T12:33Z') },
  ])
  await week.sam.do('cancelOccurrence', week.on(12))
  await waitFor(() => expect(eventsFor(week.on(12))).toEqual([]))
  expect(family.events).toHaveLength(40)
})

test('two syncs at once, and then a reinstall, leave one event for each occurrence', async () => {
  family.events = [DENTIST]
  await Promise.all([syncCalendar(), syncCalendar()])
  await storage.remove('calendar')
  useCalendarChoice.setState({ calendarId: undefined })
  await chooseCalendar(family.id)
  expect(new Set(family.events.map(({ notes }) => notes)).size).toBe(40)
  expect(family.events).toHaveLength(40)
})

test('an event that the calendar has replaced is found by its notes, and one that it lost is made once', async () => {
  const [replaced] = eventsFor(week.on(13))
  family.events = [
    ...family.events.filter((it) => it !== replaced && it !== eventsFor(week.on(14))[0]),
    { ...replaced, title: 'Stale' },
  ]
  await syncCalendar()
  expect([...eventsFor(week.on(13)), ...eventsFor(week.on(14))].map(({ title }) => title)).toEqual([
    'Ben: School run',
    'Ben: School run',
  ])
})

test('a push brings the calendar up to date with no screen open', async () => {
  await week.sam.do('cancelOccurrence', week.on(13))
  expect(eventsFor(week.on(13))).toHaveLength(1)
  await tasks.defined.get(PUSH_TASK)({})
  expect(eventsFor(week.on(13))).toEqual([])
})

test('a write that fails is shown, and made good by the next sync', async () => {
  family.events = [DENTIST]
  family.refusesWrites = true
  await syncCalendar()
  openApp('/')
  await sees('Your calendar is out of date')
  family.refusesWrites = false
  await act(syncCalendar)
  expect(screen.queryByText('Your calendar is out of date')).toBeNull()
  expect(eventsFor(week.on(14))).toHaveLength(1)
})

test('a calendar that is hidden gets no second copy of each ride', async () => {
  family.isVisible = false
  await syncCalendar()
  expect(eventsFor(week.on(14))).toHaveLength(1)
  expect(useCalendarChoice.getState()).toEqual({ trouble: expect.stringContaining('hidden') })
  family.isVisible = true
  await chooseCalendar(family.id)
})

test("signing out takes the rides out, and leaves the other parent's in a calendar that they share", async () => {
  const [ours] = eventsFor(week.on(14))
  const theirs = { ...ours, notes: ours.notes.replace(week.priya.id, week.sam.id) }
  family.events.push(theirs)
  await syncCalendar()
  await client.signOut()
  await waitFor(() => expect(family.events).toEqual([DENTIST, theirs]))
})
