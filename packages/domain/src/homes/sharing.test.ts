import { describe, expect, test } from 'vitest'
import { weigherFor } from '../fairness'
import { addParent, at, carpool, HOUSEHOLDS, occurrenceOn, rideIds, schoolRun } from '../testing'
import { needsDecision } from './homes-of'

const SECOND_HOME = { ...HOUSEHOLDS[2], parent: 'Jo Kim', name: 'Kim', children: [] as string[] }
const [LEE_DOOR, KIM_DOOR] = [HOUSEHOLDS[0].home.label, SECOND_HOME.home.label]

/** Ann is at Sam's on Monday and Tuesday nights and otherwise at Jo's. Priya organises and drives. */
function twoHomes({ joined = true } = {}) {
  const { town, groupId, parents, childIds } = carpool(2)
  const [sam, priya] = [parents[0]!, parents[1]!]
  const ann = sam.childIds[0]!
  town.do(sam.userId, 'addTrip', schoolRun(groupId, childIds))
  town.do(sam.userId, 'addTrip', {
    ...schoolRun(groupId, childIds),
    direction: 'from',
    time: '15:10',
  })
  town.do(sam.userId, 'handOverGroup', { groupId, userId: priya.userId })
  const jo = addParent(town, SECOND_HOME)
  const code = town.do(sam.userId, 'inviteHome', { familyId: sam.familyId, childId: ann })
  const josAnn = town.do(jo.userId, 'acceptChild', { familyId: jo.familyId, code })
  const family = ({ familyId }) => town.world().family(familyId)
  const custodyId = Object.keys(family(jo).custodies)[0]!

  function join({ userId, familyId } = jo) {
    const { code } = town.view(priya.userId, 'groupInvite', { groupId }) as { code: string }
    town.do(userId, 'joinGroup', { familyId, code })
    town.do(priya.userId, 'welcomeFamily', { groupId, familyId })
  }
  if (joined) join()
  town.do(jo.userId, 'setCustodyPattern', {
    familyId: jo.familyId,
    custodyId,
    pattern: {
      kind: 'weekdays',
      familyId: sam.familyId,
      weekdays: [1, 2],
      startDate: '2027-01-11',
      changeover: '12:00',
    },
  })

  const trip = (day: string, direction: 'to' | 'from' = 'to') =>
    occurrenceOn(town.group(groupId), `2027-01-${day}`, direction)
  function annsDoors(day: string, direction: 'to' | 'from' = 'to') {
    const sheet = town.view(priya.userId, 'rideSheet', rideIds(trip(day, direction))) as {
      places: Record<string, { label: string }>
    }
    return Object.values(sheet.places)
      .map(({ label }) => label)
      .filter((it) => it === LEE_DOOR || it === KIM_DOOR)
  }
  const titles = ({ userId }) => town.inbox(userId).map(({ title }) => title)
  const names = () =>
    Object.values(town.group(groupId).groupChildren)
      .map((it) => it.firstName)
      .sort()
  const priyaDrives = (day: string) =>
    town.do(priya.userId, 'setDriver', { ...rideIds(trip(day)), driver: priya })
  return {
    town,
    groupId,
    sam,
    priya,
    jo,
    ann,
    josAnn,
    code,
    custodyId,
    family,
    join,
    trip,
    annsDoors,
    titles,
    names,
    priyaDrives,
  }
}

describe('sharing a child', () => {
  test('the code works once, and lets nobody into the family', () => {
    const { town, sam, priya, code } = twoHomes()
    expect(town.try(priya.userId, 'acceptChild', { familyId: priya.familyId, code })).toMatchObject(
      { code: 'unknown_code' },
    )
    const childId = town.do(sam.userId, 'addChild', { familyId: sam.familyId, firstName: 'Max' })
    const fresh = town.do(sam.userId, 'inviteHome', { familyId: sam.familyId, childId })
    expect(town.view(priya.userId, 'previewCode', { code: fresh })).toMatchObject({
      kind: 'home',
      childName: 'Max',
    })
    expect(town.try(priya.userId, 'joinFamily', { code: fresh })).toMatchObject({
      code: 'unknown_code',
    })
    expect(
      town.try(sam.userId, 'acceptChild', { familyId: sam.familyId, code: fresh }),
    ).toMatchObject({ code: 'same_home' })
  })

  test('a child has two homes at most', () => {
    const { town, jo, josAnn } = twoHomes()
    expect(
      town.try(jo.userId, 'inviteHome', { familyId: jo.familyId, childId: josAnn }),
    ).toMatchObject({ code: 'two_homes' })
  })

  test("neither home holds the other's address or notes, and each sees the other's name as it is now", () => {
    const { town, sam, jo, ann, family, custodyId } = twoHomes()
    town.do(sam.userId, 'editChild', {
      familyId: sam.familyId,
      childId: ann,
      notes: 'Key under the mat',
    })
    town.do(sam.userId, 'editFamily', { familyId: sam.familyId, name: 'Lee-Park' })
    expect(JSON.stringify(family(jo))).not.toMatch(/Alder|under the mat/)
    expect(family(jo).custodies[custodyId]!.homes.map(({ name }) => name)).toEqual([
      'Lee-Park',
      'Kim',
    ])
    expect(
      town.try(jo.userId, 'editChild', { familyId: jo.familyId, childId: ann, notes: '' }),
    ).toMatchObject({ code: 'no_such_child' })
  })

  test('two records that were both riding become one rider', () => {
    const { town, groupId, parents, childIds } = carpool(2)
    const [sam, priya] = [parents[0]!, parents[1]!]
    town.do(sam.userId, 'addTrip', schoolRun(groupId, [childIds[1]!]))
    const code = town.do(sam.userId, 'inviteHome', {
      familyId: sam.familyId,
      childId: childIds[0]!,
    })
    town.do(priya.userId, 'acceptChild', { familyId: priya.familyId, code, childId: childIds[1]! })
    expect(Object.keys(town.group(groupId).groupChildren)).toHaveLength(1)
    expect(occurrenceOn(town.group(groupId), '2027-01-12').riders).toMatchObject([
      { childId: childIds[0] },
    ])
  })
})

describe('with both homes in the group', () => {
  test('on changeover day she is collected at one door and brought to the other', () => {
    const { annsDoors, names } = twoHomes()
    expect(names()).toEqual(['Ann', 'Ben'])
    expect([annsDoors('13'), annsDoors('13', 'from'), annsDoors('14')]).toEqual([
      [LEE_DOOR],
      [KIM_DOOR],
      [KIM_DOOR],
    ])
  })

  test("she counts once, for that day's home, even on a trip that she misses", () => {
    const { town, groupId, sam, priya, jo, ann, trip } = twoHomes()
    town.do(priya.userId, 'setRider', { ...rideIds(trip('14')), childId: ann, riding: false })
    const weights = (day: string) => weigherFor(town.group(groupId))(trip(day))
    expect(weights('13')).toEqual({ [sam.familyId]: 1, [priya.familyId]: 1 })
    expect(weights('14')).toEqual({ [jo.familyId]: 1, [priya.familyId]: 1 })
  })

  test('moving one night moves its two rides, and tells the other home and the driver', () => {
    const { town, sam, priya, jo, custodyId, annsDoors, titles, priyaDrives } = twoHomes()
    priyaDrives('14')
    town.do(sam.userId, 'setCustodyNight', {
      familyId: sam.familyId,
      custodyId,
      date: '2027-01-13',
      withFamilyId: sam.familyId,
    })
    expect([annsDoors('13', 'from'), annsDoors('14'), annsDoors('14', 'from')]).toEqual([
      [LEE_DOOR],
      [LEE_DOOR],
      [KIM_DOOR],
    ])
    expect(town.inbox(jo.userId).map(({ body }) => body)).toContain(
      'The night of Wed, Jan 13 is with the Lee family.',
    )
    expect(titles(priya)).toContain('A different door for Ann')
  })

  test('both homes hear that she is on board, and a car on its way keeps its doors', () => {
    const { town, sam, priya, jo, ann, custodyId, trip, titles, annsDoors, priyaDrives } =
      twoHomes()
    priyaDrives('12')
    town.advanceTo(at('2027-01-12 07:30'))
    town.do(priya.userId, 'startRide', rideIds(trip('12')))
    town.do(jo.userId, 'setCustodyNight', {
      familyId: jo.familyId,
      custodyId,
      date: '2027-01-11',
      withFamilyId: jo.familyId,
    })
    expect(annsDoors('12')).toEqual([LEE_DOOR])
    town.do(priya.userId, 'markRiders', {
      ...rideIds(trip('12')),
      childIds: [ann],
      mark: 'picked_up',
    })
    for (const home of [sam, jo]) expect(titles(home)).toContain('Ann is on board')
  })

  test("a home withdraws her from its own rides and not from the other's", () => {
    const { town, jo, ann, trip } = twoHomes()
    town.do(jo.userId, 'markNotRiding', {
      familyId: jo.familyId,
      childId: ann,
      firstDate: '2027-01-13',
      lastDate: '2027-01-13',
    })
    const withdrawn = (direction: 'to' | 'from') =>
      trip('13', direction).riders.find((it) => it.childId === ann)!.withdrawn
    expect([withdrawn('to'), withdrawn('from')]).toEqual([false, true])
  })

  test('either home moves her on one date without making it an exception', () => {
    const { town, jo, ann, trip } = twoHomes()
    town.do(jo.userId, 'setRider', { ...rideIds(trip('14')), childId: ann, riding: false })
    expect(trip('14')).toMatchObject({ isException: false, riders: { length: 1 } })
  })

  test('when the sharing ends, each keeps its record and its scheduled rides', () => {
    const { town, sam, jo, ann, josAnn, custodyId, family, annsDoors, titles, trip } = twoHomes()
    town.do(jo.userId, 'endSharing', { familyId: jo.familyId, custodyId })
    expect([family(sam).children[ann]?.firstName, family(jo).children[josAnn]?.firstName]).toEqual([
      'Ann',
      'Ann',
    ])
    expect([annsDoors('13'), annsDoors('14')]).toEqual([[LEE_DOOR], [KIM_DOOR]])
    expect(trip('14').riders.map(({ childId }) => childId)).toContain(josAnn)
    expect(titles(sam)).toContain('Ann is no longer shared with the Kim family')
  })

  test.each(['leaveGroup', 'deleteFamily', 'removeChild'] as const)(
    'after %s by the first home, she keeps her seat',
    (command) => {
      const { town, groupId, sam, ann, josAnn, trip, annsDoors, names } = twoHomes()
      town.do(sam.userId, command, { familyId: sam.familyId, groupId, childId: ann })
      expect(names()).toEqual(['Ann', 'Ben'])
      expect(trip('13').riders.map(({ childId }) => childId)).toContain(josAnn)
      expect([annsDoors('13'), annsDoors('14')]).toEqual([[KIM_DOOR], [KIM_DOOR]])
    },
  )
})

describe('with one home outside the group', () => {
  const undecided = (trip) => trip.riders.some((rider) => needsDecision(trip, rider))

  test('her seat stays and needs a decision, and the other home is told without learning the group', () => {
    const { town, sam, jo, custodyId, trip, annsDoors, titles } = twoHomes({ joined: false })
    expect([undecided(trip('13')), undecided(trip('14'))]).toEqual([false, true])
    expect(annsDoors('14')).toEqual([LEE_DOOR])
    expect(titles(sam)).toContain("Ann's seat needs a decision")
    town.do(sam.userId, 'setCustodyNight', {
      familyId: sam.familyId,
      custodyId,
      date: '2027-01-12',
      withFamilyId: jo.familyId,
    })
    expect(titles(jo)).toContain("Ann's seat needs a decision")
    expect(JSON.stringify(town.inbox(jo.userId))).not.toContain('Hillside')
  })

  test('a decision holds for one ride or for all, and the days passing ask nothing again', () => {
    const { town, sam, ann, trip, titles } = twoHomes({ joined: false })
    town.do(sam.userId, 'decideSeat', { ...rideIds(trip('14')), childId: ann, riding: true })
    expect([undecided(trip('14')), undecided(trip('15'))]).toEqual([false, true])
    town.do(sam.userId, 'decideSeat', {
      ...rideIds(trip('15')),
      childId: ann,
      riding: false,
      every: true,
    })
    town.advanceTo(at('2027-01-13 20:00'))
    const rides = (day: string) => trip(day).riders.some(({ childId }) => childId === ann)
    expect(['14', '15', '19', '21'].map(rides)).toEqual([true, false, true, false])
    expect(titles(sam).filter((it) => it.includes('decision'))).toHaveLength(1)
  })

  test('joining settles it', () => {
    const { join, trip, annsDoors } = twoHomes({ joined: false })
    join()
    expect(undecided(trip('14'))).toBe(false)
    expect(annsDoors('14')).toEqual([KIM_DOOR])
  })
})
