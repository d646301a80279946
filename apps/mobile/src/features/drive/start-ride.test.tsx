import { selectRunningRide } from '@carpool/client'
import { at } from '@carpool/domain/testing'
import { act, screen, waitFor } from '@testing-library/react-native'
import * as Location from 'expo-location'
import { router } from 'expo-router'
import { AppState } from 'react-native'
import { client } from '@/data/client'
import { LOCATION_TASK } from '@/platform/location'
import { openApp, schoolWeek, sees, server, signInAs, tap } from '@/testing/phone'
import { permission } from '@/testing/stand-ins/expo-location'
import { tasks } from '@/testing/stand-ins/expo-task-manager'
import { stopSharing } from './sharing'

const { fetch } = client.host
let week
beforeAll(async () => {
  week = await schoolWeek()
  const driver = { userId: week.sam.id, familyId: week.sam.family.id }
  for (const day of [14, 15]) await week.sam.do('setDriver', { ...week.on(day), driver })
  await signInAs(week.sam)
  await client.host.storage.set('location-explained', 'true')
  permission.current = 'precise'
})
beforeEach(() => {
  AppState.currentState = 'active'
})
afterEach(stopSharing)

const shares = () => waitFor(() => expect(tasks.registered.has(LOCATION_TASK)).toBe(true))

/** Taps Start on a signal that holds the request. The answer lets it through. */
async function startSlowly(day, send = fetch) {
  await server.advanceTo(at(`2027-01-${day} 07:30`))
  await client.resume()
  const { groupId, occurrenceId } = week.on(day)
  let letThrough
  const held = new Promise((resolve) => {
    letThrough = resolve
  })
  client.host.fetch = (url, init) =>
    /start-?ride/i.test(url) ? held.then(() => send(url, init)) : fetch(url, init)
  openApp(`/groups/${groupId}/rides/${occurrenceId}/drive`)
  await tap('Start ride')
  await sees('No answer yet')
  return letThrough
}

test('a start that gets through under another screen shares the location', async () => {
  const letThrough = await startSlowly(11)
  act(() => router.push('/week'))
  letThrough()
  await shares()
})

test('so does one that gets through after its screen was left', async () => {
  const letThrough = await startSlowly(12)
  act(() => router.replace('/week'))
  letThrough()
  await shares()
})

test('one that gets through behind the maps app shares by the time that the driver is back', async () => {
  const letThrough = await startSlowly(13)
  const asked = jest.spyOn(Location, 'startLocationUpdatesAsync')
  AppState.addEventListener.mockClear()
  AppState.currentState = 'background'
  letThrough()
  await waitFor(() => expect(asked).toHaveBeenCalled())
  await sees(/^Stop 1 of/)
  AppState.currentState = 'active'
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('active')
  await shares()
  expect(screen.queryByText(/Couldn't start sharing/)).toBeNull()
})

/** Taps Start, and leaves the screen with the try unanswered. */
async function giveUpOnStart(day) {
  const letThrough = await startSlowly(day, () => Promise.reject(new TypeError('No network')))
  act(() => router.replace('/week'))
  letThrough()
  await new Promise((pastTheNextTry) => setTimeout(pastTheNextTry, 2500))
}

test('a start that is heard of only after the driver gave up still shares', async () => {
  await giveUpOnStart(14)
  await week.sam.do('startRide', week.on(14))
  await shares()
})

test('one that is made later on another device shares nothing from this one', async () => {
  await giveUpOnStart(15)
  await server.advanceTo(at('2027-01-15 07:35'))
  await week.sam.do('startRide', week.on(15))
  await waitFor(() => expect(selectRunningRide(client.store.getState(), week.on(15))).toBeDefined())
  await new Promise((done) => setTimeout(done, 300))
  expect(tasks.registered.has(LOCATION_TASK)).toBe(false)
})
