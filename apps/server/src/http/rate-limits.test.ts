import { commandEndpoint, HISTORY, IMPORTS, LINKS, PLACE_SEARCH } from '@carpool/contract'
import { MINUTE_MS } from '@carpool/domain'
import { expect, onTestFinished, test, vi } from 'vitest'
import { succeeded } from '../testing'
import { eventually, mondayRide } from '../testing/stories'
import { CALLS_A_MINUTE } from './rate-limits'

/** The limiter reads the machine's clock, and not the server's. This moves it on and holds it. */
function beginNewMinute() {
  vi.setSystemTime(Date.now() + MINUTE_MS)
  onTestFinished(() => void vi.useRealTimers())
}

/** The calls are empty, and so are refused as invalid for as long as they are let in. */
async function callOften({ url }, { token }, { path }, times) {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` }
  const answers = new Set()
  for (let count = 0; count < times; count++) {
    const response = await fetch(url + path, { method: 'POST', headers })
    const { code } = await response.json()
    answers.add([response.status, code, response.headers.get('retry-after')].join(' ').trim())
  }
  return [...answers]
}

test('each kind of call is refused past its own limit', async () => {
  const { server, parents } = await mondayRide()
  await parents[0].client.stop()
  beginNewMinute()
  for (const [endpoint, limit] of [
    [commandEndpoint('markRiders'), CALLS_A_MINUTE.command],
    [LINKS.command, CALLS_A_MINUTE.command],
    [PLACE_SEARCH, CALLS_A_MINUTE.search],
    [HISTORY.csv, CALLS_A_MINUTE.download],
    [IMPORTS.preview, CALLS_A_MINUTE.other],
  ]) {
    expect(await callOften(server, parents[0], endpoint, limit)).toEqual(['400 invalid'])
    expect(await callOften(server, parents[0], endpoint, 1)).toEqual(['429 too_fast 60'])
  }
})

test("past the limit, a phone's messages wait in order for the next minute, and nobody else's do", async () => {
  const {
    server,
    groupId,
    parents: [sam, priya],
  } = await mondayRide()
  const chat = () =>
    Object.values(priya.group.messages)
      .sort((a, b) => a.sentAt - b.sentAt)
      .map(({ text }) => text)
  beginNewMinute()
  await callOften(server, sam, commandEndpoint('sendMessage'), CALLS_A_MINUTE.message)
  for (const text of ['Second', 'Third'])
    expect(succeeded(await sam.client.send('sendMessage', { groupId, text })).queued).toBe(true)
  await priya.do('sendMessage', { groupId, text: 'First' })
  expect(chat()).toEqual(['First'])

  beginNewMinute()
  await eventually(() => expect(chat()).toEqual(['First', 'Second', 'Third']))
})
