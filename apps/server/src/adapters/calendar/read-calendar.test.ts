import { readFileSync } from 'node:fs'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { icsOf } from '../../testing/team-calendar'
import { readCalendar } from './read-calendar'

const HOST_ZONES = ['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati', 'America/Santiago']
const SPRING = { from: '2027-03-01', to: '2027-04-01', zone: 'America/New_York' }
const read = async (text: string) => (await readCalendar(text, SPRING)).events
const starts = async (text: string) => (await read(text)).map(({ start }) => start)
const GAME = { SUMMARY: 'Game', DTSTART: '20270306T100000' }

afterEach(() => vi.unstubAllEnvs())

describe.each(HOST_ZONES)('on a host in %s', (hostZone) => {
  const folder = `${process.env.REFERENCE_DATA}/calendars`

  test.skipIf(!process.env.REFERENCE_DATA)('real feeds give their known events', async () => {
    vi.stubEnv('TZ', hostZone)
    const known = JSON.parse(readFileSync(`${folder}/expected.json`, 'utf8'))
    const shown = ({ summary, allDay, start, end, location, geo }) =>
      JSON.stringify({ start, end, summary, allDay, location, geo })
    for (const [name, { from, to, defaultTimeZone: zone, ...wanted }] of Object.entries(known)) {
      const text = readFileSync(`${folder}/${name}`, 'utf8')
      const { events, problems } = await readCalendar(text, { from, to, zone })
      const optional = (wanted.optional ?? []).map(shown)
      const found = events.filter((it) => !it.cancelled).map(shown)
      expect(found.filter((it) => !optional.includes(it)).sort(), name).toEqual(
        wanted.instances.map(shown).sort(),
      )
      expect(problems).toEqual([])
    }
  })

  test('a weekly practice keeps its local time, less its exceptions and plus its extras', async () => {
    vi.stubEnv('TZ', hostZone)
    const series = { ...GAME, UID: 'a', RRULE: 'FREQ=WEEKLY;UNTIL=20270327' }
    const text = icsOf(
      { ...series, 'EXDATE;VALUE=DATE': '20270313', RDATE: '20270330T180000' },
      { ...GAME, UID: 'a', 'RECURRENCE-ID': '20270320T140000Z', DTSTART: '20270321T090000' },
    )
    expect(await starts(text)).toEqual([
      '2027-03-06T15:00:00Z',
      '2027-03-21T13:00:00Z',
      '2027-03-27T14:00:00Z',
      '2027-03-30T22:00:00Z',
    ])
  })

  test('an all-day event keeps its dates across a clock change', async () => {
    vi.stubEnv('TZ', hostZone)
    const text = icsOf({ 'DTSTART;VALUE=DATE': '20270313', 'DTEND;VALUE=DATE': '20270316' })
    expect(await read(text)).toMatchObject([{ start: '2027-03-13', end: '2027-03-16' }])
  })

  test.each([
    ['Pacific Standard Time', '18:00'],
    ['"(UTC+05:30) Somewhere"', '04:30'],
    ['/mozilla.org/20050126_1/America/Chicago', '16:00'],
    ['Nowhere/Known', '15:00'],
    ['tzone://Microsoft/Custom', '15:00'],
  ])('10:00 in the zone %s is %s UTC', async (id, time) => {
    vi.stubEnv('TZ', hostZone)
    const text = icsOf({ [`DTSTART;TZID=${id}`]: '20270306T100000' })
    expect(await starts(text)).toEqual([`2027-03-06T${time}:00Z`])
  })
})

test('lone carriage returns, a byte-order mark and an empty rule change nothing', async () => {
  const text = icsOf({ ...GAME, RRULE: '' }).replaceAll('\r\n', '\r')
  expect(await starts(`\uFEFF${text}`)).toEqual(['2027-03-06T15:00:00Z'])
})

test('events that share a UID are all kept, unless one is a later version', async () => {
  const other = { ...GAME, UID: 'a', DTSTART: '20270307T100000' }
  expect(await read(icsOf({ ...GAME, UID: 'a' }, other))).toHaveLength(2)
  expect(await starts(icsOf({ ...GAME, UID: 'a' }, { ...other, SEQUENCE: '1' }))).toEqual([
    '2027-03-07T15:00:00Z',
  ])
})

test.each([
  ['(Arrival Time:  9:15 AM (Eastern Time (US & Canada)))', '14:15'],
  ['Arrival Time: 8:30 AM (Central Time (US & Canada))', '14:30'],
  ['Please arrive 45 minutes early', '14:15'],
  ['Arrive 1 hour 15 mins before kick-off', '13:45'],
  ['Meet at 9.20 by the gate', '14:20'],
  ['Treffpunkt 09:00 Uhr', '14:00'],
  ['Warm-ups at 9:30. Arrive by 9:15', '14:15'],
  ['Swim meet 10:00 AM', undefined],
  ['Arrive at 11:30 PM', undefined],
  ['Bring 30 oranges', undefined],
])('"%s" before a 10:00 game means %s UTC', async (DESCRIPTION, time) => {
  const [event] = await read(icsOf({ ...GAME, DESCRIPTION }))
  expect(event.arriveAt).toBe(time && `2027-03-06T${time}:00Z`)
})

test.each([
  { STATUS: 'CANCELLED' },
  { SUMMARY: '[CANCELED] Game' },
  { SUMMARY: 'Game - postponed' },
])('%o is called off', async (mark) => {
  expect(await read(icsOf({ ...GAME, ...mark }))).toMatchObject([
    { summary: 'Game', cancelled: true },
  ])
})

test.each([
  { DTSTART: 'soon' },
  { DTSTART: '20270231T100000' },
  { DTSTART: '02020306T100000Z' },
  { EXDATE: 'Easter' },
])('an event with %o is named, and the rest are read', async (fault) => {
  const calendar = await readCalendar(icsOf({ ...GAME, SUMMARY: 'Cup', ...fault }, GAME), SPRING)
  expect(calendar.events).toHaveLength(1)
  expect(calendar.problems).toEqual(['The dates of "Cup" could not be read.'])
})

const many = Array.from({ length: 70 }, (_, n) => ({
  ...GAME,
  UID: `${n}`,
  DTSTART: '20270301T100000',
  RRULE: 'FREQ=DAILY',
}))
test.each([
  [
    /"Game" repeats so often that it would make more than 2,000/,
    icsOf({ ...GAME, RRULE: 'FREQ=SECONDLY' }),
  ],
  [/more than 2,000 trips/, icsOf(...many)],
  [/stops part of the way/, icsOf(GAME).replace('END:VCALENDAR', '')],
  [/web page/, '<!doctype html><title>Sign in</title>'],
  [/empty/, '\n'],
  [/not a calendar/, 'Hello'],
])('a file is refused with %s', async (reason, text) => {
  await expect(read(text)).rejects.toThrow(reason)
})
