import { expect, test, vi } from 'vitest'
import { createStore } from 'zustand/vanilla'
import { Outbox } from './outbox'
import { failed, success, UNREACHABLE } from './result'
import { Sender } from './sender'
import { NO_DATA } from './state'

const RIDE = { groupId: 'group', occurrenceId: 'monday', rideId: 'car' }
const nothing = async () => {}

/** Each `takeRide` hangs until its reply is lost. All else is answered at once. */
function weakSignal() {
  const hung = []
  const deliver = ({ id, name }) =>
    new Promise((resolve) => {
      if (name === 'takeRide') hung.push({ id, lose: () => resolve(failed(UNREACHABLE)) })
      else resolve(success({}))
    })
  const store = createStore(() => ({ ...NO_DATA, account: { id: 'sam' }, asking: 0 }))
  const events = { changed: nothing, beforeForgetting: nothing }
  const outbox = new Outbox({ set: nothing, remove: nothing }, 1000, deliver, events)
  const sender = new Sender(store, outbox, deliver)
  let taps = 0
  const tap = (name, input = RIDE, createdAt = 0) =>
    sender.send({ id: `${++taps}`, name, input, createdAt })

  async function takeRide(minute = 0) {
    const answer = tap('takeRide', RIDE, minute * 60_000)
    const { id, lose } = await vi.waitUntil(() => hung.pop(), { interval: 1 })
    return { id, giveUp: () => Promise.all([lose(), answer]) }
  }
  return { tap, takeRide }
}

test('a tap that is repeated while the first still hangs is the same command', async () => {
  const { takeRide } = weakSignal()
  const first = await takeRide()
  expect((await takeRide()).id).toBe(first.id)
})

test('a tap that is given up on only after a change of mind does not swallow the next', async () => {
  const { tap, takeRide } = weakSignal()
  const first = await takeRide()
  await tap('setDriver', { ...RIDE, driver: null })
  await first.giveUp()
  expect((await takeRide()).id).not.toBe(first.id)
})

test('reading alerts between a lost reply and the next tap is no change of mind', async () => {
  const { tap, takeRide } = weakSignal()
  const first = await takeRide()
  await first.giveUp()
  await tap('readAlerts', { through: 1 })
  expect((await takeRide()).id).toBe(first.id)
})

test('tries that keep coming are one command, but the same tap long after is a new one', async () => {
  const { takeRide } = weakSignal()
  const first = await takeRide()
  for (const minute of [9, 18]) expect((await takeRide(minute)).id).toBe(first.id)
  expect((await takeRide(120)).id).not.toBe(first.id)
})
