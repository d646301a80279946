import { expect, test } from 'vitest'
import { openQuestion, readCalendar } from './read-calendar'

const YEAR = { from: '2027-01-11', to: '2028-01-11', zone: 'America/New_York' }
const read = (text: string, choices = {}) => readCalendar(text, YEAR, choices)
const events = async (text: string, choices = {}) => (await read(text, choices)).events
const GAME = { summary: 'Otters vs Herons', start: '2027-04-10T18:30:00Z', location: 'Mill Field' }
const TEAMSNAP =
  'Date,Start time,End time,Arrival Time,Short label,Event type,Division,Home Team,Away Team,Location'

test("TeamSnap's layout gives arrival in minutes, and may leave a game undecided", async () => {
  const text = `${TEAMSNAP}
10/04/2027,2:30 PM,4:00 PM,45,,Game,U10,Otters,Herons,Mill Field
17/04/2027,TBD,,,,Game,U10,Voles,Otters,TBD`
  expect(await events(text)).toMatchObject([
    { ...GAME, end: '2027-04-10T20:00:00Z', arriveAt: '2027-04-10T17:45:00Z' },
    { summary: 'Voles vs Otters', allDay: true, start: '2027-04-17', location: 'TBD' },
  ])
})

test("SportsEngine's layout is month-first, and its games are named for the opponent", async () => {
  const text = `Start_Date,Start_Time,End_Date,End_Time,Title,Description,Location,Event_Type,Team2_Name
4/10/2027,14:30,4/10/2027,16:00,,,Mill Field,Game,Herons`
  expect(await events(text)).toMatchObject([{ ...GAME, summary: 'Game vs Herons' }])
})

test("Google's layout has all-day events, whose end date is included", async () => {
  const text = `Subject,Start Date,Start Time,End Date,End Time,Description,Location,All Day Event,Private
Otters vs Herons,04/10/2027,2:30 PM,04/10/2027,4:00 PM,"Arrive by 2, or 2:00 PM",Mill Field,False,True
Spring break,04/19/2027,12:00 AM,04/23/2027,,,,True,False`
  expect(await events(text)).toMatchObject([
    GAME,
    { allDay: true, start: '2027-04-19', end: '2027-04-24' },
  ])
})

const league = (date: string, time: string) =>
  `Date,Time,Home,Away,Field\n${date},${time},Otters,Herons,Mill Field\n`
const CLEAN = league('10-Apr', '2:30')

test.each([
  CLEAN,
  CLEAN.replaceAll(',', ';'),
  CLEAN.replaceAll(',', '\t').replaceAll('\n', '\r\n'),
  `\uFEFFSpring season, under 10s\n\n${CLEAN.replace('\n', '\n,,,,\n')}Bring water\n`,
  CLEAN.replace('Date,Time,Home', ' DATE , time ,"Home team"'),
  ...[
    '2027-04-10',
    '"Saturday, April 10th, 2027"',
    '10 APR 27',
    '10-Apr 2027',
    '10.4.2027',
    'Sat 4/10/27',
    '46487',
  ].map((date) => league(date, '2:30')),
  ...['14:30', '14:30:00', '2.30pm', '2:30 p.m.', '14h30', '1430', '2:30-4:00 PM'].map((time) =>
    league('10-Apr', time),
  ),
  ...['2:30 PM EST', '2:30pm EDT', '14:30 (ET)', '2:30 p.m. Eastern Time', '1:30 PM CST'].map(
    (time) => league('10-Apr', time),
  ),
  league('10-Apr 18:30 UTC', ''),
  league('46487', '0.6041666667'),
  league('46487.6041666667', ''),
  league('2027-04-10T14:30:00', ''),
  league('2027-04-10T18:30:00Z', ''),
])("a league's own sheet saved as %j gives the same game", async (text) => {
  expect(await read(text)).toMatchObject({ events: [GAME], problems: [] })
})

test('a season with no years runs across New Year, and its past games stay past', async () => {
  const text = 'Date,Time,Event\n12-Sep,9:00,A\n5-Dec,9:00,B\n6-Feb,9:00,C'
  expect(await events(text)).toMatchObject([{ summary: 'C', start: '2027-02-06T14:00:00Z' }])
})

test('dates that read both ways are asked about', async () => {
  const text = league('04/10/2027', '14:30')
  expect(openQuestion(await read(text))).toMatch(/"04\/10\/2027" could be day-first or month-first/)
  expect(await events(text)).toEqual([])
  expect(await events(text, { dateOrder: 'month-first' })).toMatchObject([GAME])
  expect(await events(text, { dateOrder: 'day-first' })).toMatchObject([
    { start: '2027-10-04T18:30:00Z' },
  ])
})

test('columns with unknown names can be pointed out', async () => {
  const text = 'Fecha,Hora,Partido,Campo\n2027-04-10,14:30,Otters vs Herons,Mill Field'
  expect(openQuestion(await read(text))).toMatch(/No column is named "Date"/)
  const columns = { date: 0, time: 1, title: 2, location: 3 }
  expect(await events(text, { columns })).toMatchObject([GAME])
})

test('a row that cannot be read is named by its number', async () => {
  const text = `${CLEAN}31-Apr,2:30,A,B,C\n\n1-May,after lunch,A,B,C\n2 May 202,2:30,A,B,C`
  expect((await read(text)).problems).toEqual([
    'Row 3 was left out: "31-Apr" is not a date.',
    'Row 5 was left out: "after lunch" is not a time.',
    'Row 6 was left out: "2 May 202" is not a date.',
  ])
})

test.each([
  'Apr 17-18',
  '17–18 Apr',
  '4/17-18',
  '4/17 - 4/18',
  'Apr 17 & 18',
  'Apr 17/18',
  '"Apr 17th-18th, 2027"',
  '17.-18.4.2027',
  '2027-04-17 to 2027-04-18',
])('%s is a run of days, and the rows after it keep their year', async (run) => {
  expect(await read(`Date,Time,Event\n${run},,Cup\n24 Apr,9:00,B\n${run},9:00,C`)).toMatchObject({
    events: [{ start: '2027-04-17', end: '2027-04-19' }, { start: '2027-04-24T13:00:00Z' }],
    problems: [expect.stringMatching(/^Row 4 was left out: give each day/)],
  })
})

test('with no years, a break ends just after it starts, and named weekdays tell the season', async () => {
  expect(await events('Date,End date,Event\n23 Dec,3 Jan,Break\n15 Feb,,Closed')).toMatchObject([
    { start: '2027-02-15' },
  ])
  expect(await events('Date,Event\nDec 23 - Jan 3,Break')).toMatchObject([
    { start: '2027-12-23', end: '2028-01-04' },
  ])
  expect(await events('Date,Time,Event\nSat Sep 12,9:00,Last autumn')).toEqual([])
})

test.each([
  ['7:00-9:00 AM', '11:00'],
  ['7:00-12:30', '11:00'],
  ['7:00-9:00 PM', '23:00'],
  ['05:30', '21:30'],
  ['05:30-13:00', '09:30'],
])('a time of %s starts at %s in UTC', async (time, utc) => {
  expect(await events(league('10-Apr', time))).toMatchObject([{ start: `2027-04-10T${utc}:00Z` }])
})

test.each([
  '1:30 PM CT,3:00 PM CT,12:45 PM CT',
  '1:30-3:00 PM CT,,12:45',
  '1:30 PM CDT-3:00 PM CDT,,45',
])("%s are one game's times in the next zone", async (times) => {
  expect(await events(`Date,Start time,End time,Arrive\n10-Apr,${times}`)).toMatchObject([
    { start: GAME.start, end: '2027-04-10T20:00:00Z', arriveAt: '2027-04-10T17:45:00Z' },
  ])
})

test.each([
  ['MST', 'America/Phoenix', /T21:30/],
  ['MST', 'America/Denver', /T20:30/],
  ['MDT', 'America/Phoenix', /T20:30/],
  ['GMT', 'Europe/London', /T13:30/],
  ['MST', 'America/Los_Angeles', /zone is unclear. .* in America\/Los_Angeles/],
  ['CST', 'Asia/Shanghai', /zone is unclear/],
  ['GMT-5', 'Europe/London', /is not a time/],
])('2:30 PM %s in April, for a group in %s, gives %s', async (label, zone, expected) => {
  const text = league('10-Apr', `2:30 PM ${label}`)
  const { events, problems } = await readCalendar(text, { ...YEAR, zone })
  expect(events[0]?.start ?? problems[0]).toMatch(expected)
})

test.each(['60', '60 min', '1 hour', '900', '9:00', '9h00', '9 AM'])(
  'an arrival of %s is an hour before a game at 10:00',
  async (arrival) => {
    expect(await events(`Date,Time,Arrive\n10-Apr,10:00,${arrival}`)).toMatchObject([
      { arriveAt: '2027-04-10T13:00:00Z' },
    ])
  },
)

test.each([
  ['Practice CANCELLED,', true],
  ['Canceled Practice,', true],
  ['Practice,Cancelled - rain', true],
  ['Practice,Rainout', true],
  ['Practice,Not cancelled', false],
  ['Practice,Postponed from 3 April', false],
])('"%s" is a practice whose being off is %s', async (row, cancelled) => {
  expect(await events(`Date,Time,Event,Status\n10-Apr,9:00,${row}`)).toMatchObject([
    { summary: 'Practice', cancelled },
  ])
})
