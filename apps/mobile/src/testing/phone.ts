import { AUTH } from '@carpool/contract'
import { occurrenceOn, rideIds, schoolRun } from '@carpool/domain/testing'
import type { Person, TestServer } from '@carpool/server/testing'
import { configure, fireEvent, render, screen } from '@testing-library/react-native'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { createElement } from 'react'
import '@/background'
import { client, startClient } from '@/data/client'
import { queries } from '@/data/queries'

export const server: TestServer = globalThis.outside.server

configure({ asyncUtilTimeout: 20_000 })
// Updates come from a real socket, at moments that no test can wrap in `act`.
jest.spyOn(console, 'error').mockImplementation((message, ...rest) => {
  if (!String(message).includes('act(')) console.warn(message, ...rest)
})
afterAll(async () => {
  await client.stop()
  queries.clear()
})

/** Not `renderRouter`, whose fake timers would swallow those of the real client. */
export function openApp(location = '/'): void {
  render(createElement(ExpoRoot, { context: getMockContext('./src/app'), location }))
}

export async function signInAs({ email }: Person): Promise<void> {
  await startClient()
  const session = await client.call(AUTH.signIn, { email, password: 'walnut ferry lantern' })
  if (!session.ok) throw new Error(session.failure.message)
  await client.enter(session.value)
}

export async function tap(
  name: string | RegExp,
  role: 'button' | 'switch' | 'tab' = 'button',
): Promise<void> {
  const [control] = await screen.findAllByRole(role, { name })
  fireEvent.press(control)
}

export const sees = (text: string | RegExp): Promise<unknown> => screen.findAllByText(text)

/** Two families with a weekday school run. Sam drives from Monday to Wednesday. */
export async function schoolWeek(): Promise<{
  sam: Person
  priya: Person
  childIds: string[]
  on(day: number): ReturnType<typeof rideIds>
}> {
  const {
    groupId,
    parents: [sam, priya],
    childIds,
  } = await server.carpool()
  await sam.do('addTrip', schoolRun(groupId, childIds))
  const on = (day: number): ReturnType<typeof rideIds> =>
    rideIds(occurrenceOn(sam.group, `2027-01-${day}`))
  for (const day of [11, 12, 13])
    await sam.do('setDriver', { ...on(day), driver: { userId: sam.id, familyId: sam.family.id } })
  return { sam, priya, childIds, on }
}
