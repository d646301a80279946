import { POSITIONS } from '@carpool/contract'
import { agendaItem, viewerOf } from '@carpool/domain'
import { at } from '@carpool/domain/testing'
import { waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { client } from '@/data/client'
import { LOCATION_TASK } from '@/platform/location'
import { openApp, schoolWeek, sees, server, signInAs, tap } from '@/testing/phone'
import { permission } from '@/testing/stand-ins/expo-location'
import { keychain } from '@/testing/stand-ins/expo-secure-store'
import { tasks } from '@/testing/stand-ins/expo-task-manager'
import { reportFixes, startSharing, stopSharing } from './sharing'

let week
beforeAll(async () => {
  week = await schoolWeek()
  await signInAs(week.sam)
})
afterEach(() => {
  AppState.currentState = 'active'
  Object.assign(keychain, { locked: false, failing: false })
})

const isRunning = () => tasks.registered.has(LOCATION_TASK)
const watched = async (day) =>
  (await week.priya.client.call(POSITIONS.read, week.on(day))).value?.car?.lat

function deliver(latitude, secondsAgo = 0, task = tasks.defined.get(LOCATION_TASK)) {
  const coords = { latitude, longitude: -73.7, accuracy: 5, heading: -1 }
  return task({ data: { locations: [{ coords, timestamp: Date.now() - secondsAgo * 1000 }] } })
}

async function startRide(day) {
  await server.advanceTo(at(`2027-01-${day} 07:30`))
  await client.resume()
  const { groupId, occurrenceId } = week.on(day)
  openApp(`/groups/${groupId}/rides/${occurrenceId}/drive`)
  await tap('Start ride')
}

/** The system starts the app afresh, with no screen, and with only what is on the disk. */
function coldStart() {
  const kept = [
    '@react-native-async-storage/async-storage',
    'expo-secure-store',
    'expo-task-manager',
    'expo-location',
    'react-native',
  ].map((name) => [name, require(name)])
  const warm = new Map(tasks.defined)
  let fresh
  jest.isolateModules(() => {
    for (const [name, module] of kept) jest.doMock(name, () => module)
    require('@/background')
    fresh = { ...require('@/data/client'), task: tasks.defined.get(LOCATION_TASK) }
  })
  tasks.defined = warm
  // Loading Expo again puts its native fetch in place of Node's.
  Object.defineProperty(globalThis, 'fetch', { value: globalThis.outside.fetch })
  return fresh
}

test('the explainer comes before the prompt, and sharing starts though "Always" is refused', async () => {
  await startRide(11)
  await sees(/goes to the Lee and Rao families.*phone is locked/)
  expect([permission.current, isRunning()]).toEqual(['undetermined', false])
  await tap('Continue')
  await waitFor(() =>
    expect(tasks.registered.get(LOCATION_TASK)).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: {},
    }),
  )
})

test('in the background, a fix goes up every 15 s or 50 m, so a parked car still reports', async () => {
  AppState.currentState = 'background'
  await deliver(40.7, 30)
  await deliver(40.70001, 25)
  expect(await watched(11)).toBe(40.7)
  await deliver(40.70002, 14)
  expect(await watched(11)).toBe(40.70002)
  await deliver(40.7006, 10)
  expect(await watched(11)).toBe(40.7006)
})

test('a stop that was decided just before a start does not land after it', async () => {
  const group = week.sam.group
  const item = agendaItem(
    group,
    viewerOf(group, week.sam.id),
    group.occurrences[week.on(11).occurrenceId],
  )
  await stopSharing()
  await Promise.all([reportFixes([]), startSharing(item)])
  await reportFixes([])
  expect(isRunning()).toBe(true)
})

test('a locked phone goes on uploading, and a keychain that will not open signs nobody out', async () => {
  AppState.currentState = 'background'
  const { task, client: cold, startClient } = coldStart()
  keychain.failing = true
  await deliver(40.7007, 5, task)
  await startClient()
  expect([cold.store.getState().phase, isRunning(), await watched(11)]).toEqual([
    'signed_in',
    true,
    40.7006,
  ])

  Object.assign(keychain, { failing: false, locked: true })
  await deliver(40.7013, 0, task)
  expect(await watched(11)).toBe(40.7013)
  await cold.stop()
})

test('the task stops itself when the server says that the ride is over', async () => {
  AppState.currentState = 'background'
  const { task } = coldStart()
  await client.stop()
  for (const mark of ['picked_up', 'dropped_off'])
    await week.sam.do('markRiders', { ...week.on(11), childIds: week.childIds, mark })
  await week.sam.do('endRide', week.on(11))
  expect(isRunning()).toBe(true)
  await deliver(40.702, 0, task)
  expect([isRunning(), await watched(11)]).toEqual([false, undefined])
  await signInAs(week.sam)
})

test('opening the app with no running ride stops a task that was left behind', async () => {
  tasks.registered.set(LOCATION_TASK, {})
  const { client: cold, startClient } = coldStart()
  await startClient()
  await waitFor(() => expect(isRunning()).toBe(false))
  await cold.stop()
})

test.each([
  ['approximate', 12, 'Your location is only approximate'],
  ['denied', 13, 'Location is off'],
])(
  'with location %s, it explains, shares nothing, and stops can still be marked',
  async (grant, day, explainer) => {
    permission.current = grant
    await startRide(day)
    await sees(explainer)
    await tap('Ben: Picked up')
    await sees(/^Undo: Ben picked up/)
    expect(isRunning()).toBe(false)
  },
)
