import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { HISTORY } from '@carpool/contract'
import { standingsOf } from '@carpool/domain'
import { at } from '@carpool/domain/testing'
import { expect, test } from 'vitest'
import { readConfig } from './config'
import { JOB } from './engine/engine'
import { succeeded } from './testing'
import { eventually, rideUnderWay, serverForTest } from './testing/stories'

async function afterOneRide() {
  const story = await rideUnderWay()
  const {
    parents: [sam],
    ride,
    childIds,
  } = story
  for (const mark of ['picked_up', 'dropped_off'])
    await sam.do('markRiders', { ...ride, childIds, mark })
  await sam.do('endRide', ride)
  return story
}

test.each([
  [{ PORT: 'eighty' }, 'Setting PORT: must be a port number'],
  [{ DATABASE_URL: 'mysql://db' }, 'Setting DATABASE_URL: must be an address like postgres://'],
  [{ PUBLIC_URL: 'https://example.org/carpool' }, 'Setting PUBLIC_URL: must have no path'],
  [{ MAIL_FROM: 'The PTA' }, 'Setting MAIL_FROM: must be an e-mail address'],
  [{ SMTP_URL: 'smtp://mail' }, 'Setting MAIL_FROM: is needed with SMTP_URL'],
])('the setting %j stops the start with a plain message', (settings, message) => {
  expect(() => readConfig(settings)).toThrow(message)
})

test.each([
  ['0', 1],
  ['1', 2],
])(
  'with %s proxies trusted, only the proxy can say who a client is',
  async (TRUST_PROXY, clients) => {
    const server = await serverForTest({ settings: { TRUST_PROXY } })
    const statuses = []
    for (let guess = 0; guess < 24; guess++) {
      const headers = {
        'content-type': 'application/json',
        'x-forwarded-for': `forged-${guess}, 192.0.2.${guess % 2}`,
      }
      const body = JSON.stringify({ email: 'sam@example.com', password: 'a guess' })
      statuses.push(
        (await fetch(`${server.url}/auth/login`, { method: 'POST', headers, body })).status,
      )
    }
    expect(statuses.filter((status) => status === 401)).toHaveLength(10 * clients)
  },
)

test('pages have a content security policy, and metrics are only on their own port', async () => {
  const probe = createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address()
  await once(probe.close(), 'close')
  const server = await serverForTest({ settings: { METRICS_PORT: `${port}`, LOG_LEVEL: 'silent' } })
  const page = await fetch(`${server.url}/metrics`)
  expect(await page.text()).not.toContain('carpool_sockets')
  expect(page.headers.get('content-security-policy')).toContain("default-src 'self'")
  expect(page.headers.get('referrer-policy')).toBe('no-referrer')
  await fetch(`${server.url}/healthz`)
  server.services.jobs.add('doomed', '0 0 1 1 *', () => Promise.reject(new Error('No room')))
  await server.services.jobs.run('doomed')
  expect(await (await fetch(`http://127.0.0.1:${port}`)).text()).toMatch(
    /carpool_sockets 0[\s\S]*name="doomed"} 1[\s\S]*route="\/healthz"/,
  )
})

test('a family can download its own data, with nothing of the others', async () => {
  const {
    groupId,
    parents: [sam, priya],
  } = await afterOneRide()
  await Promise.all([
    priya.do('sendMessage', { groupId, text: 'Ours' }),
    sam.do('sendMessage', { groupId, text: 'Theirs' }),
  ])
  const data = succeeded(await priya.client.call(HISTORY.familyData, { familyId: priya.family.id }))
  expect(data).toMatchObject({
    family: { info: { home: { label: '2 Birch Road' } } },
    messages: [{ text: 'Ours' }],
    rides: [{ date: '2027-01-11', events: { length: 2 } }],
  })
  expect(JSON.stringify(data)).not.toMatch(/Alder|Ann|Theirs/)

  const familyId = priya.family.id
  await priya.do('leaveGroup', { groupId, familyId })
  expect(succeeded(await priya.client.call(HISTORY.familyData, { familyId })).rides).toEqual(
    data.rides,
  )
})

test('archived rides stay in the history, its CSV holds no formula, and the stats job mends a wrong total', async () => {
  const {
    server,
    groupId,
    parents: [sam],
  } = await afterOneRide()
  await sam.do('editFamily', { familyId: sam.family.id, name: '=HYPERLINK("x")' })
  await server.advanceTo(at('2027-02-01 06:00'))
  expect(succeeded(await sam.client.call(HISTORY.csv, { groupId })).csv).toContain(
    `2027-01-11,07:30,School run,"'=HYPERLINK(""x"")",1,2,0.5`,
  )

  const right = standingsOf(sam.group)
  await server.services.engine.perform(JOB, (world) => {
    for (const family of Object.values(world.group(groupId).groupFamilies))
      world.edit('groupFamilies', family, (draft) => draft.tally.drives++)
  })
  await server.services.jobs.run('rebuild-stats')
  await server.catchUp()
  expect([right[0].tally.drives, standingsOf(sam.group)]).toEqual([1, right])
})

test('a client that stalls mid-request cannot keep the server from stopping', async () => {
  const server = await serverForTest()
  const stalled = connect(new URL(server.url).port, '127.0.0.1')
    .on('error', () => {})
    .resume()
  stalled.write(
    'POST /auth/login HTTP/1.1\r\nhost: x\r\ncontent-type: application/json\r\ncontent-length: 99\r\n\r\n{',
  )
  await fetch(`${server.url}/healthz`)
  await server.restart()
  await eventually(() => expect(stalled.destroyed).toBe(true))
})
