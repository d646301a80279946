import { once } from 'node:events'
import { createServer } from 'node:net'
import { gzipSync } from 'node:zlib'
import { MockAgent } from 'undici'
import { expect, onTestFinished, test } from 'vitest'
import { createPublicAgent } from '../outbound/public-agent'
import { MAX_CALENDAR_BYTES } from './calendar-error'
import { fetchCalendar } from './fetch-calendar'

const SITE = 'https://teams.example'

function site() {
  const agent = new MockAgent()
  agent.disableNetConnect()
  const at = (path: string) => agent.get(SITE).intercept({ path })
  const redirect = (path: string, location: string) =>
    at(path).reply(302, '', { headers: { location } }).persist()
  return { agent, at, redirect }
}

test('a redirect is followed, but not for ever and not to plain http', async () => {
  const { agent, at, redirect } = site()
  redirect('/old', '/new')
  at('/new').reply(200, 'the calendar')
  redirect('/loop', '/loop')
  redirect('/plain', 'http://teams.example/new')
  expect(await fetchCalendar(`${SITE}/old`, agent)).toBe('the calendar')
  await expect(fetchCalendar(`${SITE}/loop`, agent)).rejects.toThrow(/too many times/)
  await expect(fetchCalendar(`${SITE}/plain`, agent)).rejects.toThrow(/not secure/)
})

test('an answer that is refused, slow, or too large once unpacked says so', async () => {
  const { agent, at } = site()
  at('/gone').reply(404, '')
  at('/slow').reply(200, 'late').delay(2000)
  const packed = gzipSync(Buffer.alloc(MAX_CALENDAR_BYTES + 1))
  at('/large').reply(200, packed, { headers: { 'content-encoding': 'gzip' } })
  await expect(fetchCalendar(`${SITE}/gone`, agent)).rejects.toThrow(/answered 404/)
  await expect(fetchCalendar(`${SITE}/slow`, agent, 20)).rejects.toThrow(/took too long/)
  await expect(fetchCalendar(`${SITE}/large`, agent)).rejects.toThrow(/larger than 5 MB/)
})

test('a private address is never dialled: typed, from DNS, or after a redirect', async () => {
  let connections = 0
  const inside = createServer((socket) => {
    connections++
    socket.destroy()
  }).listen(0, '127.0.0.1')
  await once(inside, 'listening')
  onTestFinished(() => void inside.close())
  const { port } = inside.address()
  const guarded = createPublicAgent(async () => [{ address: '127.0.0.1', family: 4 }])
  const { agent, redirect } = site()
  const both = guarded.compose(
    (dispatch) => (options, handler) =>
      options.origin === SITE ? agent.dispatch(options, handler) : dispatch(options, handler),
  )

  for (const [index, host] of ['127.0.0.1', '[::ffff:127.0.0.1]', 'inside.example'].entries()) {
    const link = `https://${host}:${port}/`
    redirect(`/${index}`, link)
    await expect(fetchCalendar(link, guarded)).rejects.toThrow(/private network/)
    await expect(fetchCalendar(`${SITE}/${index}`, both)).rejects.toThrow(/private network/)
  }
  expect(connections).toBe(0)
})
