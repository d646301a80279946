import { IMPORTS } from '@carpool/contract'
import { DEFAULT_FEED_SETTINGS, HOUR_MS, occurrencesOf } from '@carpool/domain'
import { at, occurrenceOn, rideIds, schoolRun } from '@carpool/domain/testing'
import { expect, test } from 'vitest'
import { succeeded } from '../../testing/person'
import { serverForTest } from '../../testing/stories'
import { FEED_URL, icsOf, TeamSite } from '../../testing/team-calendar'

const GAME = {
  UID: 'game',
  SUMMARY: 'Otters at Herons',
  DTSTART: '20270116T100000',
  DTEND: '20270116T113000',
  LOCATION: 'Mill Field',
  GEO: '40.8;-73.7',
  DESCRIPTION: 'Arrive 45 minutes early',
}
const PRACTICE = { UID: 'p', SUMMARY: 'Practice', DTSTART: '20270120T170000', GEO: '40.76;-73.7' }
const { GEO: _, ...UNPINNED } = GAME
const QUARRY = { label: 'Quarry Park', lat: 40.82, lng: -73.72 }

async function team(...events) {
  const site = new TeamSite()
  site.body = icsOf(...events)
  const server = await serverForTest({ outbound: site.outbound })
  const { groupId, parents, childIds } = await server.carpool()
  const [sam, priya] = parents
  const settings = { ...DEFAULT_FEED_SETTINGS, lengthMinutes: 60, rotation: false, childIds }
  async function add(source = { url: FEED_URL.replace('https', 'webcal') }) {
    const { feedId } = succeeded(
      await sam.client.call(IMPORTS.trips, { groupId, source, settings }),
    )
    await server.catchUp()
    return feedId
  }
  const ids = { groupId, feedId: await add() }
  return {
    site,
    server,
    sam,
    priya,
    ids,
    add,
    childIds,
    feed: () => sam.group.feeds[ids.feedId],
    game: (date = '2027-01-16') => occurrenceOn(sam.group, date),
    trips: () =>
      occurrencesOf(sam.group)
        .filter(({ cancelledBy }) => cancelledBy === null)
        .map(({ date, time, direction }) => `${date.slice(8)} ${time} ${direction}`),
    waiting: async () =>
      succeeded(await sam.client.view('feedDetails', ids)).events.filter((it) => it.needs.length),
    async publish(...next) {
      site.body = icsOf(...next)
      await server.advanceTo(server.clock.now() + 2 * HOUR_MS)
    },
    async priyaDrives() {
      const ride = rideIds(occurrenceOn(sam.group, '2027-01-16'))
      await priya.do('takeRide', ride)
      await priya.do('confirmRide', ride)
    },
  }
}

test('events become trips there and back, timed by their text or by the defaults', async () => {
  const { trips, game, add, sam, childIds } = await team(GAME, PRACTICE)
  const wanted = ['16 09:15 to', '16 11:30 from', '20 16:30 to', '20 18:00 from']
  expect(trips()).toEqual(wanted)
  expect(game()).toMatchObject({ timeIs: 'arrive', place: { label: 'Mill Field', lat: 40.8 } })
  expect(game().riders.map(({ childId }) => childId)).toEqual(childIds)
  await add()
  expect(trips()).toEqual(wanted)
  expect(Object.keys(sam.group.feeds)).toHaveLength(1)
})

test('new UIDs with the same titles and times make no duplicates, and keep the drivers', async () => {
  const { sam, server, publish, priyaDrives } = await team(GAME, PRACTICE)
  await priyaDrives()
  await server.catchUp()
  const before = sam.group.occurrences
  await publish({ ...GAME, UID: 'new-1' }, { ...PRACTICE, UID: 'new-2' })
  await publish({ ...GAME, UID: 'new-2' }, { ...PRACTICE, UID: 'new-1' })
  expect(sam.group.occurrences).toEqual(before)
})

test.each(['game', 'new'])(
  'a moved game (UID %s) keeps its driver, who must confirm again',
  async (UID) => {
    const { priya, game, publish, priyaDrives } = await team(GAME, PRACTICE)
    const { id } = game()
    await priyaDrives()
    await publish({ ...GAME, UID, DTSTART: '20270117T140000', DTEND: '20270117T153000' }, PRACTICE)
    expect(game('2027-01-17')).toMatchObject({
      id,
      time: '13:15',
      rides: [{ crew: [{ userId: priya.id, confirmedAt: null }] }],
    })
    expect(priya.inbox.map(({ title }) => title)).toContain('2 rides moved')
  },
)

test('a game that is cancelled or dropped is off, and comes back if it does', async () => {
  const { trips, publish } = await team(GAME, PRACTICE)
  for (const next of [[{ ...GAME, STATUS: 'CANCELLED' }, PRACTICE], [PRACTICE]]) {
    await publish(...next)
    expect(trips()).toEqual(['20 16:30 to', '20 18:00 from'])
    await publish(GAME, PRACTICE)
    expect(trips()).toHaveLength(4)
  }
})

test('a feed that drops a game as it starts leaves the ride home', async () => {
  const { server, site, trips } = await team(GAME, PRACTICE)
  site.body = icsOf(PRACTICE)
  await server.advanceTo(at('2027-01-16 10:30'))
  expect(trips()).toContain('16 11:30 from')
})

test("an organiser's own edits and cancellations outlast a fetch", async () => {
  const { sam, game, trips, publish } = await team(GAME, PRACTICE)
  await sam.do('editOccurrence', { ...rideIds(game()), time: '09:00' })
  await sam.do('cancelOccurrence', rideIds(game('2027-01-20')))
  await publish({ ...GAME, SUMMARY: 'Cup tie' }, { ...PRACTICE, DTSTART: '20270120T180000' })
  expect(trips()).toEqual(['16 09:00 to', '16 11:30 from', '20 19:00 from'])
  expect(game().title).toBe('Cup tie')
})

test('a failed, empty or partly unreadable fetch cancels nothing, and shows as trouble', async () => {
  const { site, feed, trips, publish } = await team(GAME, PRACTICE)
  const { readAt } = feed()
  site.status = 503
  await publish(PRACTICE)
  expect(feed()).toMatchObject({ readAt, trouble: expect.stringContaining('503') })
  site.status = 200
  await publish()
  expect(feed()).toMatchObject({ readAt, trouble: expect.stringContaining('no events') })
  await publish({ ...GAME, DTSTART: 'soon' }, PRACTICE)
  expect(feed().trouble).toMatch(/could not be read/)
  expect(trips()).toHaveLength(4)
  await publish(GAME, PRACTICE)
  expect(feed().trouble).toBeNull()
})

test('an unknown place and an undecided time wait for a person, and the place is remembered', async () => {
  const cup = { UID: 'cup', SUMMARY: 'Cup', DTSTART: '20270123', LOCATION: 'MILL FIELD.' }
  const { sam, ids, feed, trips, waiting, publish } = await team(UNPINNED, cup)
  expect(trips()).toEqual([])
  const [first, second] = await waiting()
  expect([first.needs, second.needs]).toEqual([['place'], ['time', 'place']])
  await sam.do('completeEvent', { ...ids, entryId: first.entryId, place: QUARRY })
  await sam.do('completeEvent', { ...ids, entryId: second.entryId, time: '13:00' })
  await publish(UNPINNED, cup, {
    ...UNPINNED,
    UID: 'r',
    DTSTART: '20270130T100000',
    DTEND: '20270130T110000',
  })
  expect(trips().filter((it) => it.endsWith('to'))).toEqual([
    '16 09:15 to',
    '23 12:30 to',
    '30 09:15 to',
  ])
  expect(feed().waiting).toBe(0)
})

test('a venue in any script is remembered, and so is the place of practices that name none', async () => {
  const practice = { SUMMARY: 'Practice', DTSTART: '20270120T170000', RRULE: 'FREQ=WEEKLY;COUNT=3' }
  const { sam, ids, trips, waiting } = await team({ ...UNPINNED, LOCATION: 'Стадион' }, practice)
  const [game, first] = await waiting()
  expect(game.venue).toBe('Стадион')
  await sam.do('completeEvent', { ...ids, entryId: first.entryId, place: QUARRY })
  expect(trips()).toHaveLength(6)
})

test('a pin put days away by mistake can be corrected', async () => {
  const { sam, ids, game, waiting } = await team(UNPINNED)
  const [{ entryId }] = await waiting()
  await sam.do('completeEvent', { ...ids, entryId, place: { ...QUARRY, lng: 73.72 } })
  await sam.do('completeEvent', { ...ids, entryId, place: QUARRY })
  expect(game().place).toEqual(QUARRY)
  expect(game().rides[0].plan.departAt).toBeGreaterThan(at('2027-01-16 08:00'))
})

test('a move to an unknown venue flags the trip, and tells the organiser and the driver once', async () => {
  const { sam, priya, ids, feed, game, waiting, publish, priyaDrives } = await team(GAME)
  await priyaDrives()
  await publish({ ...UNPINNED, LOCATION: 'Quarry Park' })
  await publish({ ...UNPINNED, LOCATION: 'Quarry Park' })
  expect(feed().doubtfulIds).toContain(game().id)
  expect(sam.inbox.filter(({ title }) => /needs a time or a place/.test(title))).toHaveLength(1)
  expect(priya.inbox.filter(({ title }) => /may be changing/.test(title))).toHaveLength(1)
  await sam.do('completeEvent', { ...ids, entryId: (await waiting())[0].entryId, place: QUARRY })
  expect(game()).toMatchObject({ place: QUARRY, rides: [{ crew: [{ confirmedAt: null }] }] })
  expect(feed().doubtfulIds).toEqual([])
})

test('riders and left-out events can be changed later, and a removed feed is not fetched', async () => {
  const { sam, site, ids, game, trips, publish } = await team(GAME, PRACTICE)
  await sam.do('editFeed', { ...ids, childIds: sam.childIds, leftOutTitles: ['Practice'] })
  await publish(GAME, PRACTICE, { ...PRACTICE, UID: 'q', DTSTART: '20270127T170000' })
  expect(trips()).toEqual(['16 09:15 to', '16 11:30 from'])
  expect(game().riders).toHaveLength(1)
  await sam.do('removeFeed', { ...ids, keepTrips: false })
  const { fetches } = site
  await publish(GAME)
  expect([trips(), site.fetches]).toEqual([[], fetches])
})

test('a newer copy of a file updates the trips that the first one made', async () => {
  const { add, trips } = await team(GAME)
  const sheet = (time: string) => ({
    name: 'spring.csv',
    text: `Date,Time,Event,Place\n2027-02-01,10:00,A,Hillside School\n2027-02-02,${time},B,Hillside School`,
  })
  expect(await add(sheet('10:00'))).toBe(await add(sheet('11:00')))
  expect(trips().slice(2)).toEqual(['01 09:30 to', '01 11:00 from', '02 10:30 to', '02 12:00 from'])
})

test('no device is sent the link', async () => {
  const { sam, priya, ids } = await team(GAME)
  const held = [sam, priya].map(({ client }) => client.store.getState())
  const details = await sam.client.view('feedDetails', ids)
  expect(JSON.stringify([held, details])).not.toContain('k3y')
})

test('closures cancel the school run with one alert, and importing them again adds nothing', async () => {
  const { sam, priya, server, ids, childIds, game } = await team(GAME)
  await sam.do('addTrip', schoolRun(ids.groupId, childIds))
  const ranges = [
    { label: 'Closed', firstDate: '2027-01-18', lastDate: '2027-01-18' },
    { label: 'Break', firstDate: '2027-02-15', lastDate: '2027-02-19' },
  ]
  for (const _ of [1, 2]) await sam.do('importDaysOff', { groupId: ids.groupId, ranges })
  await server.catchUp()
  expect(Object.keys(sam.group.skipRanges)).toHaveLength(2)
  expect(game('2027-02-19').cancelledBy).not.toBeNull()
  expect(priya.inbox.filter(({ title }) => /cancelled/.test(title))).toMatchObject([
    { title: '6 rides cancelled' },
  ])
})
