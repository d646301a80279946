import { expect, test } from 'vitest'
import { viewerOf } from '../access'
import { occurrencesOf } from '../schedule'
import { settle } from '../settle'
import { at, carpool, occurrenceOn, rideIds, SCHOOL } from '../testing'
import { DEFAULT_FEED_SETTINGS, importTrips } from '.'

const LINK = 'https://teams.example/otters.ics'

function game(day, rest = {}) {
  const [start, end] = ['15', '17'].map((hour) => `2027-01-${day}T${hour}:00:00Z`)
  const facts = { uid: null, summary: `Game ${day}`, location: SCHOOL.label, cancelled: false }
  return { ...facts, allDay: false, start, end, ...rest }
}

function team() {
  const { town, groupId, parents, childIds } = carpool()
  const group = () => town.group(groupId)
  const settings = { ...DEFAULT_FEED_SETTINGS, rotation: false, childIds }
  const take = (url, events) =>
    town.asJob((world) => {
      const viewer = viewerOf(group(), group().info.organiserId)
      const from = { name: 'Otters', url, sheet: {}, settings }
      const known = Object.values(group().feedSources)[0]
      const subject = { world, viewer, group: world.group(groupId) }
      importTrips(subject, { ...from, ...known, url }, { events, problems: [] })
      settle(world)
    })
  const trips = (direction = 'to') =>
    occurrencesOf(group())
      .filter((it) => it.cancelledBy === null && it.direction === direction)
      .map(({ date }) => date.slice(8))
  return { town, groupId, parents, group, take, trips }
}

test.each([
  ['called off', game('16', { cancelled: true }), ['16']],
  ['put off', game('23', { summary: 'Game 16' }), ['16', '23']],
])('children who were taken to a game that is then %s keep their ride home', (_, next, days) => {
  const { town, parents, group, take, trips } = team()
  take(LINK, [game('16')])
  const ride = rideIds(occurrenceOn(group(), '2027-01-16'))
  town.do(parents[0].userId, 'takeRide', ride)
  town.advanceTo(at('2027-01-16 09:00'))
  town.do(parents[0].userId, 'startRide', ride)
  for (const _ of [1, 2]) take(LINK, [next])
  expect(trips('from')).toEqual(days)
})

test('families hear of a game that a calendar adds, and not of a repeat a year off', () => {
  const { town, parents, take } = team()
  const nextYear = { start: '2028-01-08T15:00:00Z', end: '2028-01-08T17:00:00Z' }
  take(LINK, [game('08', nextYear)])
  take(LINK, [game('08', nextYear), game('12')])
  expect(town.inbox(parents[1].userId).map(({ title }) => title)).toEqual(['2 rides added'])
})

const SEASON = ['16', '17', '23', '24'].map((day) => game(day, { uid: day }))

test.each([
  ['a newer copy replaces it', [game('16'), game('17'), game('30')], ['16', '17', '30'], 1],
  [
    'one moved game leaves the rest',
    [game('18', { uid: '17', summary: 'Game 17' })],
    ['16', '18', '23', '24'],
    1,
  ],
  [
    "another team's, with one event in common, cancels nothing",
    [game('16'), game('20'), game('21')],
    ['16', '16', '17', '20', '21', '23', '24'],
    2,
  ],
])("after a season's file, %s", (_, events, days, feeds) => {
  const { group, take, trips } = team()
  take(null, SEASON)
  take(null, events)
  expect([trips(), Object.keys(group().feeds).length]).toEqual([days, feeds])
})

test('a child with two homes stays on new games after the first home leaves', () => {
  const { town, groupId, parents, group, take } = team()
  const [sam, priya] = parents
  take(LINK, [game('16')])
  const code = town.do(priya.userId, 'inviteHome', { ...priya, childId: priya.childIds[0] })
  const ben = town.do(sam.userId, 'acceptChild', { ...sam, code })
  town.do(priya.userId, 'leaveGroup', { ...priya, groupId })
  take(LINK, [game('16'), game('23')])
  expect(occurrenceOn(group(), '2027-01-23').riders.map((it) => it.childId)).toContain(ben)
})

test('an event that never ends has its ride home that day', () => {
  const { take, trips } = team()
  take(LINK, [game('16', { end: '9999-12-31T00:00:00Z' })])
  expect(trips('from')).toEqual(['16'])
})
