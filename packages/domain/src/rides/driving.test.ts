import { expect, test } from 'vitest'
import { standingsOf } from '../fairness'
import { at, HOUSEHOLDS, schoolWeek } from '../testing'

function underWay(size = 2, direction = 'to') {
  const week = schoolWeek(size, { homeTime: '15:10' })
  const [sam] = week.parents
  week.assign('01-11', sam, direction)
  week.clock(direction === 'to' ? '01-11 07:30' : '01-11 15:00')
  const ids = week.ids('01-11', direction)
  const driver = (name, input = {}) => week.town.try(sam.userId, name, { ...ids, ...input })
  driver('startRide')
  week.parents.forEach(week.news)
  return { ...week, driver }
}
const stopNames = (week, day, direction) =>
  week
    .on(day, direction)
    .rides[0].plan.stops.map(
      ({ id }) => HOUSEHOLDS[week.parents.findIndex((it) => it.familyId === id)]?.name ?? id,
    )

test('a ride starts from an hour before it leaves, and never when cancelled', () => {
  const {
    town,
    parents: [sam],
    ids,
    assign,
    clock,
  } = schoolWeek()
  assign('01-11', sam)
  const start = () => town.try(sam.userId, 'startRide', ids('01-11')).code
  clock('01-11 06:29')
  expect(start()).toBe('too_early')
  expect(
    town.try(sam.userId, 'markRiders', { ...ids('01-11'), childIds: sam.childIds, mark: 'absent' })
      .code,
  ).toBe('not_started')
  clock('01-11 06:30')
  town.do(sam.userId, 'cancelOccurrence', ids('01-11'))
  expect(start()).toBe('cancelled')
  town.do(sam.userId, 'restoreOccurrence', ids('01-11'))
  expect(start()).toBeUndefined()
})

test('a drop-off needs a pickup, and the end needs every child accounted for', () => {
  const {
    driver,
    childIds: [ann, ben],
  } = underWay()
  expect(driver('markRiders', { childIds: [ann], mark: 'dropped_off' }).message).toBe(
    'Mark Ann as picked up first.',
  )
  driver('markRiders', { childIds: [ann], mark: 'picked_up' })
  expect(driver('endRide').message).toBe('Mark Ann and Ben as dropped off or absent first.')
  driver('markRiders', { childIds: [ann], mark: 'dropped_off' })
  driver('markRiders', { childIds: [ben], mark: 'absent' })
  expect(driver('endRide')).toEqual({})
})

test('guardians hear of their own children only, once for siblings, and get each correction', () => {
  const {
    driver,
    parents: [sam, priya, tom, uma],
    news,
  } = underWay(4)
  driver('markRiders', { childIds: uma.childIds, mark: 'picked_up' })
  driver('markRiders', { childIds: priya.childIds, mark: 'absent' })
  driver('undoMark', { childIds: priya.childIds, mark: 'absent' })
  expect([sam, priya, tom, uma].map(news)).toEqual([
    [],
    ['Ben is marked absent', 'Correction: Ben is still to be collected'],
    [],
    [expect.stringMatching(/^\w+ and \w+ are on board$/)],
  ])
})

test('a forgotten ride is closed with no drop-off invented, and one that nobody started can be recorded', () => {
  const {
    driver,
    town,
    parents: [sam, priya],
    childIds,
    on,
    ids,
    group,
    clock,
    assign,
  } = underWay()
  driver('markRiders', { childIds, mark: 'picked_up' })
  expect(driver('closeRide').code).toBe('running')
  assign('01-12', priya)
  clock('01-12 12:00')
  driver('closeRide')
  town.do(priya.userId, 'recordDriven', ids('01-12'))
  expect(on('01-11').riders.map(({ state }) => state)).toEqual(['picked_up', 'picked_up'])
  expect(standingsOf(group()).map(({ tally }) => tally.drives)).toEqual([1, 1])
  expect(
    town
      .inbox(sam.userId)
      .concat(town.inbox(priya.userId))
      .map(({ title }) => title)
      .join(),
  ).not.toContain('arrived')
})

test("the route starts at the driver's home, siblings share a stop, and the ride home is its reverse", () => {
  const week = schoolWeek(4, { homeTime: '15:10' })
  for (const direction of ['to', 'from']) week.assign('01-11', week.parents[1], direction)
  expect(stopNames(week, '01-11')).toEqual(['Rao', 'Lee', 'Diaz', 'Okoro', 'destination'])
  expect(stopNames(week, '01-11', 'from')).toEqual(['destination', 'Okoro', 'Diaz', 'Lee', 'Rao'])
  const {
    departAt,
    stops: [school],
  } = week.on('01-11', 'from').rides[0].plan
  expect([school.at, departAt]).toEqual([at('2027-01-11 15:10'), at('2027-01-11 15:03')])
})

test('an order made by hand holds through other changes, until it is reset', () => {
  const week = schoolWeek(4)
  const {
    town,
    parents: [sam, priya, tom, uma],
    ids,
  } = week
  week.assign('01-11', sam)
  town.do(sam.userId, 'reorderStops', {
    ...ids('01-11'),
    stopIds: [sam, uma, tom, priya].map((it) => it.familyId),
  })
  town.do(tom.userId, 'setRider', { ...ids('01-11'), childId: tom.childIds[0], riding: false })
  expect(stopNames(week, '01-11')).toEqual(['Lee', 'Okoro', 'Rao', 'destination'])
  town.do(sam.userId, 'reorderStops', { ...ids('01-11'), stopIds: null })
  expect(stopNames(week, '01-11')).toEqual(['Lee', 'Rao', 'Okoro', 'destination'])
})

test('a pickup override moves the stop, and a meeting point replaces them all', () => {
  const week = schoolWeek(3)
  const {
    town,
    parents: [sam, priya],
    ids,
  } = week
  week.assign('01-11', sam)
  const place = { label: "Grandma's", lat: 40.745, lng: -73.7 }
  town.do(priya.userId, 'editChild', { ...priya, childId: priya.childIds[0], pickup: place })
  expect(stopNames(week, '01-11')).toEqual(['Lee', 'Diaz', priya.childIds[0], 'destination'])
  town.do(sam.userId, 'editOccurrence', { ...ids('01-11'), meetingPoint: place })
  expect(week.on('01-11').rides[0].plan.stops).toMatchObject([
    { place: 'shared', at: at('2027-01-11 07:30'), childIds: { length: 3 } },
    {},
  ])
})

test('"arrive by" works back from the margin, and a family hears of a shift only from five minutes', () => {
  const {
    town,
    groupId,
    parents: [sam, priya],
    on,
    assign,
    news,
  } = schoolWeek(2, { timeIs: 'arrive', time: '08:00', repeat: null })
  assign('01-11', sam)
  expect(on('01-11').rides[0].plan.stops.at(-1).at).toBe(at('2027-01-11 07:50'))
  news(priya)
  const heardAt = (marginMinutes) =>
    town.do(sam.userId, 'editGroup', { groupId, marginMinutes }) || news(priya)
  expect([13, 14, 15, 19].map(heardAt)).toEqual([[], [], ['New pickup time'], []])
})

test('a walking bus keeps its timetable, and each of its adults is credited', () => {
  const {
    town,
    groupId,
    parents: [sam, , tom],
    on,
    group,
    drive,
  } = schoolWeek(4, { rotation: true })
  town.do(sam.userId, 'editGroup', { groupId, type: 'walk', childrenPerAdult: 3 })
  const stops = [
    [40.72, 0],
    [40.74, 25],
  ].map(([lat, minute]) => ({ place: { label: `Corner ${minute}`, lat, lng: -73.7 }, minute }))
  town.do(sam.userId, 'setRoute', { groupId, stops })
  town.do(tom.userId, 'editGroupChild', {
    groupId,
    childId: tom.childIds[0],
    routeStopId: group().info.route[0].id,
  })

  const [{ plan, crew }] = on('01-11').rides
  expect(plan.stops.slice(0, 2).map((it) => [it.at, it.childIds.length])).toEqual([
    [at('2027-01-11 07:30'), 3],
    [at('2027-01-11 07:55'), 2],
  ])
  expect(crew).toHaveLength(2)
  drive('01-11')
  expect(
    standingsOf(group())
      .filter(({ tally }) => tally.drives === 1)
      .map(({ familyId }) => familyId)
      .sort(),
  ).toEqual(crew.map(({ familyId }) => familyId).sort())
})

test('a child who has left the ride does not void a mark for the others', () => {
  const { town, parents, childIds, ids, assign, clock, on } = schoolWeek(3)
  const sam = parents[0].userId
  assign('01-11', parents[0])
  town.do(sam, 'setRider', { ...ids('01-11'), childId: childIds[2], riding: false })
  clock('01-11 07:30')
  town.do(sam, 'startRide', ids('01-11'))
  town.do(sam, 'markRiders', { ...ids('01-11'), childIds, mark: 'picked_up' })
  expect(on('01-11').riders.map(({ state }) => state)).toEqual(['picked_up', 'picked_up'])
})

test('a child left at a meeting point is not said to be home', () => {
  const meetingPoint = { label: 'Library', lat: 40.72, lng: -73.71 }
  const { parents, assign, drive, news } = schoolWeek(2, { meetingPoint, homeTime: '15:00' })
  assign('01-11', parents[0], 'from')
  drive('01-11', 'from')
  expect(news(parents[1])).toContain('Ben arrived at their stop')
})
