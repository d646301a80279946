import fc from 'fast-check'
import { expect, test } from 'vitest'
import { isRefusal } from '../engine'
import { standingsOf } from '../fairness'
import { tendGroup } from '../settle'
import { at, carpool, rideIds, schoolRun, schoolWeek } from '../testing'
import { addDays, DAY_MS } from '../time'
import { occurrencesOf } from '.'

const dated = (group, date) => occurrencesOf(group).filter((it) => it.date === `2027-${date}`)
const childrenOn = (occurrence) => occurrence.riders.map(({ childId }) => childId)

test('a cancelled date stays cancelled and single through a series edit and top-ups', () => {
  const {
    town,
    parents: [sam],
    ids,
    group,
    clock,
  } = schoolWeek()
  town.do(sam.userId, 'cancelOccurrence', ids('01-20'))
  town.do(sam.userId, 'editSeries', { ...ids('01-11'), time: '07:45' })
  clock('01-12 06:00')
  clock('01-13 06:00')
  expect(dated(group(), '01-20')).toMatchObject([{ cancelledBy: 'hand' }])
  expect(dated(group(), '01-21')).toMatchObject([{ cancelledBy: null, at: at('2027-01-21 07:45') }])
  expect(Object.keys(group().series)).toHaveLength(1)
})

test('a rider taken off one date stays off it when the time changes, and the past is untouched', () => {
  const {
    town,
    parents: [sam],
    childIds: [ann, ben],
    ids,
    on,
    group,
    assign,
    drive,
  } = schoolWeek()
  assign('01-11', sam)
  drive('01-11')
  const [past, standings] = [on('01-11'), standingsOf(group())]
  town.do(sam.userId, 'setRider', { ...ids('01-20'), childId: ben, riding: false })
  town.do(sam.userId, 'editSeries', { ...ids('01-12'), time: '07:45' })
  expect(dated(group(), '01-20').map(childrenOn)).toEqual([[ann]])
  expect(on('01-20')).toMatchObject({ isException: true, time: '07:30' })
  expect([on('01-11'), standingsOf(group())]).toEqual([past, standings])
})

test('a moved ride belongs to the series of its original date, which stays empty', () => {
  const {
    town,
    parents: [sam],
    ids,
    group,
    clock,
  } = schoolWeek()
  const moved = ids('01-21')
  town.do(sam.userId, 'editOccurrence', { ...moved, date: '2027-01-18', time: '09:00' })
  const seriesId = town.do(sam.userId, 'editSeries', { ...ids('01-19'), time: '07:45' })
  clock('01-12 06:00')
  expect(group().occurrences[moved.occurrenceId]).toMatchObject({
    seriesId,
    date: '2027-01-18',
    time: '09:00',
  })
  expect(dated(group(), '01-21')).toEqual([])
})

test('a split keeps the end date, the number of rides, their ids, drivers and absences', () => {
  const {
    town,
    parents: [sam, priya],
    ids,
    on,
    group,
    assign,
  } = schoolWeek(2, { repeat: { weekdays: [1, 3, 5], endDate: '2027-02-26' } })
  assign('02-03', priya)
  town.do(priya.userId, 'markNotRiding', {
    ...priya,
    childId: priya.childIds[0],
    firstDate: '2027-02-05',
    lastDate: '2027-02-05',
  })
  town.do(priya.userId, 'setRider', { ...ids('02-08'), childId: priya.childIds[0], riding: false })
  const before = Object.keys(group().occurrences).sort()
  town.do(sam.userId, 'editSeries', { ...ids('02-01'), time: '07:45' })

  expect(Object.values(group().series).map(({ endDate }) => endDate)).toEqual([
    '2027-01-31',
    '2027-02-26',
  ])
  expect(Object.keys(group().occurrences).sort()).toEqual(before)
  expect(on('02-03')).toMatchObject({
    time: '07:45',
    isException: false,
    rides: [{ crew: [{ userId: priya.userId }] }],
  })
  expect(on('02-05').riders[1].withdrawn).toBe(true)
  expect(on('02-08')).toMatchObject({ time: '07:45', riders: { length: 1 } })
})

test('days off cancel their rides with one alert, cover later top-ups, and can be taken back', () => {
  const {
    town,
    groupId,
    parents: [sam, priya],
    on,
    news,
    clock,
    ids,
  } = schoolWeek()
  town.do(sam.userId, 'cancelOccurrence', ids('03-02'))
  news(priya)
  const skipRangeId = town.do(sam.userId, 'addDaysOff', {
    groupId,
    label: 'Break',
    firstDate: '2027-03-01',
    lastDate: '2027-03-12',
  })
  expect(news(priya)).toEqual(['4 rides cancelled'])
  clock('01-20 06:00')
  expect(on('03-12').cancelledBy).toBe(skipRangeId)
  town.do(sam.userId, 'removeDaysOff', { groupId, skipRangeId })
  expect(['03-01', '03-02', '03-12'].map((day) => on(day).cancelledBy)).toEqual([
    null,
    'hand',
    null,
  ])
})

test('a child who is not riding loses their stop, and the driver hears when riders go and come back', () => {
  const {
    town,
    parents: [sam, priya],
    on,
    assign,
    news,
  } = schoolWeek()
  assign('01-12', sam)
  const away = (parent) =>
    town.do(parent.userId, 'markNotRiding', {
      ...parent,
      childId: parent.childIds[0],
      firstDate: '2027-01-12',
      lastDate: '2027-01-12',
    })
  away(sam)
  const absenceId = away(priya)
  expect(on('01-12')).toMatchObject({
    isException: false,
    rides: [{ crew: [{ userId: sam.userId }], plan: { stops: [{ id: 'destination' }] } }],
  })
  town.do(priya.userId, 'undoNotRiding', { ...priya, absenceId })
  expect(news(sam)).toEqual(['Ben is not riding', 'Ben is riding'])
})

test.each([
  [
    { repeat: { weekdays: [1], endDate: '2027-01-10' } },
    'The end date must be on or after the start date.',
  ],
  [{ date: '2027-01-10' }, 'That date has passed.'],
  [{ repeat: null, date: '2028-02-01' }, 'Choose a date within a year.'],
  [
    { repeat: { weekdays: [5], endDate: '2027-01-13' } },
    'None of those weekdays comes before the end date.',
  ],
  [{ homeTime: '07:00' }, 'The ride home must be later than the ride there.'],
])('a trip with %j is refused', (wrong, message) => {
  const { town, groupId, parents, childIds } = carpool()
  expect(
    town.try(parents[0].userId, 'addTrip', { ...schoolRun(groupId, childIds), ...wrong }),
  ).toMatchObject({ message })
})

test('any run of edits, splits, cancellations and top-ups doubles no date and loses no exception', () => {
  const step = fc.record({
    action: fc.constantFrom(
      'move',
      'retime',
      'cancel',
      'restore',
      'split',
      'weekdays',
      'riders',
      'end date',
      'wait',
    ),
    which: fc.nat(25),
    amount: fc.integer({ min: 1, max: 6 }),
    weekdays: fc.subarray([1, 2, 3, 4, 5], { minLength: 1 }),
  })
  fc.assert(
    fc.property(fc.array(step, { minLength: 8, maxLength: 20 }), (steps) => {
      const {
        town,
        groupId,
        parents: [sam],
        childIds: [, ben],
        group,
      } = schoolWeek(2, { rotation: true })
      const exceptions = new Map()
      const cancelled = new Set()
      const essence = (it) => [it.date, it.time, it.originalDate, childrenOn(it).sort()]

      for (const { action, which, amount, weekdays } of steps) {
        const ahead = occurrencesOf(group()).filter((it) => it.at > town.now)
        const target = ahead[which % ahead.length]
        if (!target) break
        const send = (name, input = {}) =>
          !isRefusal(town.try(sam.userId, name, { ...rideIds(target), ...input }))
        const edit = (input) =>
          send('editOccurrence', input) &&
          exceptions.set(target.id, essence(group().occurrences[target.id]))
        if (action === 'move') edit({ date: addDays(target.date, amount - 3) })
        if (action === 'retime') edit({ time: `08:0${amount}` })
        if (action === 'cancel' && send('cancelOccurrence')) cancelled.add(target.id)
        if (action === 'restore' && send('restoreOccurrence')) cancelled.delete(target.id)
        if (action === 'split') send('editSeries', { time: `07:0${amount}` })
        if (action === 'weekdays') send('editSeries', { weekdays })
        if (action === 'riders')
          send('editSeries', amount % 2 ? { addChildIds: [ben] } : { removeChildIds: [ben] })
        if (action === 'end date')
          send('editSeries', { endDate: amount % 2 ? null : addDays(target.originalDate, amount) })
        if (action === 'wait') town.advanceTo(town.now + (amount * DAY_MS) / 2)

        const all = [...Object.values(group().occurrences), ...town.archived.map(({ row }) => row)]
        const find = (id) => all.find((it) => it.id === id)
        expect(new Set(all.map((it) => it.originalDate)).size).toBe(all.length)
        for (const [id, kept] of exceptions) expect(essence(find(id))).toEqual(kept)
        for (const id of cancelled) expect(find(id).cancelledBy).toBe('hand')
      }
      town.advanceTo(town.now)
      const again = town.world()
      tendGroup(again, groupId)
      expect(again.changes()).toEqual([])
    }),
    { seed: 7, numRuns: 40 },
  )
})

test('"this and following" reaches past an earlier split', () => {
  const { town, parents, childIds, ids, group } = schoolWeek()
  const sam = parents[0].userId
  town.do(sam, 'editSeries', { ...ids('02-01'), time: '07:45' })
  town.do(sam, 'editSeries', { ...ids('01-18'), removeChildIds: [childIds[1]], endDate: null })
  expect(dated(group(), '02-02')).toMatchObject([
    { time: '07:45', riders: [{ childId: childIds[0] }] },
  ])
  town.do(sam, 'endSeries', ids('01-19'))
  expect(occurrencesOf(group()).at(-1).date).toBe('2027-01-18')
})

test("a series edit cannot move today's ride into the past", () => {
  const { town, parents, ids, clock } = schoolWeek(2, { time: '16:00' })
  clock('01-11 12:00')
  const edit = { ...ids('01-11'), time: '07:00' }
  expect(() => town.do(parents[0].userId, 'editSeries', edit)).toThrow(/has passed/)
})

test('a ride that is put off at night is announced at once', () => {
  const { town, parents, ids, on, clock } = schoolWeek(2, { time: '06:45' })
  clock('01-11 21:30')
  town.do(parents[0].userId, 'editOccurrence', { ...ids('01-12'), time: '10:00' })
  const moved = town.inbox(parents[1].userId).find(({ title }) => title.endsWith('moved'))
  expect([moved.deliverAt, on('01-12').notice?.at]).toEqual([town.now, town.now])
})

test('a trip that is cut short and then carried on keeps its cancelled and moved dates, each once', () => {
  const { town, parents, ids, group } = schoolWeek()
  const sam = parents[0].userId
  town.do(sam, 'editSeries', { ...ids('02-01'), time: '07:45' })
  town.do(sam, 'cancelOccurrence', ids('02-03'))
  town.do(sam, 'editOccurrence', { ...ids('02-04'), time: '09:00' })
  town.do(sam, 'editSeries', { ...ids('01-18'), endDate: '2027-01-22' })
  town.do(sam, 'editSeries', { ...ids('01-18'), endDate: null })
  expect(dated(group(), '02-03')).toMatchObject([{ cancelledBy: 'hand' }])
  expect(dated(group(), '02-04')).toMatchObject([{ time: '09:00' }])
})

test.each([{ endDate: '2027-01-29' }, { weekdays: [1] }])(
  'taking back days off revives no ride that %j has dropped meanwhile',
  (change) => {
    const { town, groupId, parents, ids, group } = schoolWeek()
    const sam = parents[0].userId
    const range = { groupId, label: 'Break', firstDate: '2027-02-15', lastDate: '2027-02-19' }
    const skipRangeId = town.do(sam, 'addDaysOff', range)
    town.do(sam, 'editSeries', { ...ids('01-18'), ...change })
    town.do(sam, 'removeDaysOff', { groupId, skipRangeId })
    expect(dated(group(), '02-16')).toEqual([])
  },
)

test('a change of riders on the series leaves alone a car that is on its way', () => {
  const { town, groupId, parents, childIds, ids, on, assign, clock } = schoolWeek(3)
  const [sam, , tom] = parents
  assign('01-11', sam)
  clock('01-11 07:30')
  town.do(sam.userId, 'startRide', ids('01-11'))
  const seriesId = town.do(sam.userId, 'editSeries', {
    ...ids('01-11'),
    removeChildIds: [childIds[1]],
  })
  town.do(tom.userId, 'setSeriesRider', { groupId, seriesId, childId: childIds[2], weekdays: [] })
  expect([on('01-11').riders.length, childrenOn(on('01-12'))]).toEqual([3, [childIds[0]]])
})

test.each(['endSeries', 'editSeries'] as const)(
  '%s on a moved date that outlived its trip brings no ride back',
  (command) => {
    const { town, parents, ids, group } = schoolWeek()
    const sam = parents[0].userId
    town.do(sam, 'editOccurrence', { ...ids('02-04'), time: '09:00' })
    town.do(sam, 'editSeries', { ...ids('01-11'), endDate: '2027-01-22' })
    town.do(sam, command, { ...ids('02-04'), time: '08:00' })
    expect(dated(group(), '01-25')).toEqual([])
  },
)
