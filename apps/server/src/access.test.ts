import { once } from 'node:events'
import {
  AUTH,
  CLOSE,
  clientFrame,
  commandEndpoint,
  DEVICES,
  HISTORY,
  IMPORTS,
  LINKS,
  PLACE_SEARCH,
  POSITIONS,
  SERVER_INFO,
  SOCKET_PATH,
  SYNC,
  viewEndpoint,
} from '@carpool/contract'
import { SECOND_FACTOR } from '@carpool/contract/second-factor'
import { SIGN_INS } from '@carpool/contract/sign-ins'
import { DEFAULT_FEED_SETTINGS, hashLinkToken } from '@carpool/domain'
import {
  at,
  familyInput,
  groupInput,
  HOUSEHOLDS,
  occurrenceOn,
  rideIds,
  SCHOOL,
  schoolRun,
} from '@carpool/domain/testing'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import WebSocket from 'ws'
import { dumpDatabase, TestServer } from './testing'
import { eventually } from './testing/stories'

/*
 * The Lees organise. The Raos are a welcomed family with an admin (the "guardian") and a carer; the
 * guardian drives. The Diazes have joined but are not welcomed. The Okoros were removed. The
 * Raos have unlinked a nanny, and share their child with another home that is not in the group.
 */
const ROLES = [
  'stranger',
  'removed',
  'unlinked',
  'otherHome',
  'unwelcomed',
  'carer',
  'guardian',
  'organiser',
]
const ANYONE = ROLES
const MEMBERS = ['unwelcomed', 'carer', 'guardian', 'organiser']
const WELCOMED = ['carer', 'guardian', 'organiser']
const FAMILY = ['carer', 'guardian']
const GUARDIAN = ['guardian']
const ORGANISER = ['organiser']
const DRIVER = ['guardian']
const OWN_CHILD_OR_ORGANISER = ['carer', 'guardian', 'organiser']

const fixtures = (groupId, childId) => ({
  groupId,
  source: { name: 'games.csv', text: 'Date,Time,Event\n2027-02-06,10:00,Cup final' },
  settings: { ...DEFAULT_FEED_SETTINGS, childIds: [childId] },
})

async function setUp() {
  const server = await TestServer.start()
  const {
    groupId,
    parents: [organiser, guardian],
    childIds,
  } = await server.carpool()
  const code = await organiser.inviteCode()
  const [unwelcomed, removed] = await Promise.all(
    HOUSEHOLDS.slice(2).map(async (it) => (await server.signUp(it.parent)).setUp(it)),
  )
  for (const person of [unwelcomed, removed])
    await person.do('joinGroup', { familyId: person.family.id, code })
  await organiser.do('removeFamily', { groupId, familyId: removed.family.id })
  const [stranger, carer] = [await server.signUp('Stran Ger'), await server.signUp('Nan Ny')]
  const familyId = guardian.family.id
  await carer.do('joinFamily', {
    code: await guardian.do('inviteAdult', { familyId, role: 'carer' }),
  })
  const unlinked = await server.signUp('Form Er')
  await unlinked.do('joinFamily', {
    code: await guardian.do('inviteAdult', { familyId, role: 'carer' }),
  })
  await guardian.do('unlinkAdult', { familyId, userId: unlinked.id })
  const otherHome = await (await server.signUp('Jo Kim')).setUp({
    ...HOUSEHOLDS[3],
    name: 'Kim',
    children: [],
  })
  await otherHome.do('acceptChild', {
    familyId: otherHome.family.id,
    code: await guardian.do('inviteHome', { familyId, childId: guardian.childIds[0] }),
  })
  await guardian.do('editProfile', { phone: '555 0101' })
  await guardian.do('editChild', {
    familyId,
    childId: guardian.childIds[0],
    notes: 'Peanut allergy',
  })
  await server.catchUp()

  const seriesId = await organiser.do('addTrip', schoolRun(groupId, childIds))
  await unwelcomed.client.resume()
  await unwelcomed.do('setSeriesRider', {
    groupId,
    seriesId,
    childId: unwelcomed.childIds[0],
    weekdays: [1],
  })
  const [running, later, open, lees] = ['11', '12', '13', '14'].map((day) =>
    rideIds(occurrenceOn(organiser.group, `2027-01-${day}`)),
  )
  for (const ride of [running, later])
    await organiser.do('setDriver', { ...ride, driver: { userId: guardian.id, familyId } })
  await organiser.do('setDriver', {
    ...lees,
    driver: { userId: organiser.id, familyId: organiser.family.id },
  })
  const imported = await organiser.client.call(IMPORTS.trips, fixtures(groupId, childIds[0]))
  const messageId = await guardian.do('sendMessage', { groupId, text: 'Hello' })
  await server.advanceTo(at('2027-01-11 07:30'))
  await guardian.do('startRide', running)
  await guardian.reportAt(running, { lat: 40.7123, lng: -73.7 })
  const people = { stranger, removed, unlinked, otherHome, unwelcomed, carer, guardian, organiser }
  return {
    server,
    people,
    groupId,
    familyId,
    seriesId,
    messageId,
    feedId: imported.value.feedId,
    running,
    later,
    open,
    lees,
    childId: guardian.childIds[0],
    custodyId: Object.keys(otherHome.family.custodies)[0],
    carerId: carer.id,
    guardianId: guardian.id,
    code: await organiser.inviteCode(),
  }
}

const days = { firstDate: '2027-02-01', lastDate: '2027-02-02' }
const NO_ID = '0'.repeat(20)
const newLink = (familyId, token = crypto.randomUUID()) => ({
  familyId,
  tokenHash: hashLinkToken(token),
  guestName: 'June',
})
const fix = (s) => ({
  fix: {
    lat: 40.7124,
    lng: -73.7,
    accuracyMetres: 5,
    heading: null,
    takenAt: s.server.clock.now(),
  },
  sentAt: s.server.clock.now(),
})

/** Each endpoint: who may call it, and a request about the Raos, their child, or their ride. */
const COMMANDS = {
  createFamily: [ANYONE, () => familyInput(HOUSEHOLDS[0])],
  editFamily: [GUARDIAN, (s) => ({ ...s, name: 'New' })],
  deleteFamily: [GUARDIAN, (s) => s],
  addChild: [GUARDIAN, (s) => ({ ...s, firstName: 'New' })],
  editChild: [GUARDIAN, (s) => ({ ...s, notes: 'New' })],
  removeChild: [GUARDIAN, (s) => s],
  inviteAdult: [GUARDIAN, (s) => ({ ...s, role: 'guardian' })],
  joinFamily: [ANYONE, () => ({ code: 'AAAAAA' })],
  unlinkAdult: [FAMILY, (s) => ({ ...s, userId: s.carerId })],
  handOverFamily: [GUARDIAN, (s) => ({ ...s, userId: s.carerId })],
  inviteHome: [GUARDIAN, (s) => s],
  acceptChild: [GUARDIAN, (s) => ({ ...s, code: 'AAAAAA' })],
  setCustodyPattern: [
    GUARDIAN,
    (s) => ({
      ...s,
      pattern: {
        kind: 'alternate_weeks',
        familyId: s.familyId,
        weekdays: [],
        startDate: '2027-01-10',
        changeover: '12:00',
      },
    }),
  ],
  setCustodyNight: [GUARDIAN, (s) => ({ ...s, date: days.firstDate, withFamilyId: s.familyId })],
  decideSeat: [OWN_CHILD_OR_ORGANISER, (s) => ({ ...s, ...s.later, riding: true })],
  endSharing: [GUARDIAN, (s) => s],
  sendFollowLink: [GUARDIAN, (s) => ({ ...s.later, ...newLink(s.familyId) })],
  sendDriverLink: [GUARDIAN, (s) => ({ ...s.open, ...newLink(s.familyId) })],
  revokeLink: [GUARDIAN, (s) => newLink(s.familyId)],
  markNotRiding: [FAMILY, (s) => ({ ...s, ...days })],
  undoNotRiding: [FAMILY, (s) => ({ ...s, absenceId: NO_ID })],
  editProfile: [ANYONE, () => ({ phone: '' })],
  setAlertTopic: [ANYONE, () => ({ topic: 'pickup', on: false })],
  setEmailAlerts: [ANYONE, () => ({ emailAlerts: true })],
  readAlerts: [ANYONE, () => ({ through: 1 })],
  muteUser: [ANYONE, (s) => ({ userId: s.carerId, muted: true })],
  setWeekdayAvailability: [ANYONE, () => ({ weekday: 5, direction: 'to', available: false })],
  addAway: [ANYONE, () => days],
  removeAway: [ANYONE, () => ({ unavailabilityId: NO_ID })],
  createGroup: [GUARDIAN, (s) => groupInput(s.familyId)],
  joinGroup: [GUARDIAN, (s) => s],
  leaveGroup: [GUARDIAN, (s) => s],
  editGroup: [ORGANISER, (s) => ({ ...s, name: 'New' })],
  deleteGroup: [ORGANISER, (s) => s],
  renewInvite: [ORGANISER, (s) => s],
  welcomeFamily: [ORGANISER, (s) => s],
  removeFamily: [ORGANISER, (s) => s],
  handOverGroup: [ORGANISER, (s) => ({ ...s, userId: s.guardianId })],
  setCoOrganiser: [ORGANISER, (s) => ({ ...s, userId: s.guardianId, organises: true })],
  excuseFamily: [ORGANISER, (s) => ({ ...s, excused: true })],
  editGroupChild: [OWN_CHILD_OR_ORGANISER, (s) => ({ ...s, regular: false })],
  setRoute: [ORGANISER, (s) => ({ ...s, stops: [] })],
  addTrip: [ORGANISER, (s) => schoolRun(s.groupId, [s.childId])],
  editOccurrence: [ORGANISER, (s) => ({ ...s.later, place: SCHOOL })],
  setRider: [OWN_CHILD_OR_ORGANISER, (s) => ({ ...s, ...s.later, riding: false })],
  cancelOccurrence: [ORGANISER, (s) => s.later],
  restoreOccurrence: [ORGANISER, (s) => s.later],
  seeChange: [MEMBERS, (s) => ({ ...s.later, changedAt: 1 })],
  editSeries: [ORGANISER, (s) => ({ ...s.later, time: '07:45' })],
  endSeries: [ORGANISER, (s) => s.later],
  setSeriesRider: [OWN_CHILD_OR_ORGANISER, (s) => ({ ...s, weekdays: [1] })],
  setStandingTurn: [FAMILY, (s) => ({ ...s, weekday: 2, taken: true })],
  addDaysOff: [ORGANISER, (s) => ({ ...s, ...days, label: 'Break' })],
  removeDaysOff: [ORGANISER, (s) => ({ ...s, skipRangeId: NO_ID })],
  importDaysOff: [ORGANISER, (s) => ({ ...s, ranges: [{ ...days, label: 'Break' }] })],
  editFeed: [ORGANISER, (s) => ({ ...s, leadMinutes: 5 })],
  completeEvent: [ORGANISER, (s) => ({ ...s, entryId: NO_ID, time: '10:00' })],
  removeFeed: [ORGANISER, (s) => ({ ...s, keepTrips: true })],
  cancelDay: [ORGANISER, (s) => ({ ...s, date: '2027-01-12' })],
  setDriver: [WELCOMED, (s) => ({ ...s.later, driver: null })],
  setUsualSeats: [ANYONE, () => ({ seats: 4 })],
  setRideSeats: [[...DRIVER, ...ORGANISER], (s) => ({ ...s.later, seats: 4 })],
  moveRider: [ORGANISER, (s) => ({ ...s.later, childId: s.childId })],
  confirmRide: [DRIVER, (s) => s.later],
  askForCover: [DRIVER, (s) => s.later],
  takeRide: [WELCOMED, (s) => s.open],
  joinWalk: [WELCOMED, (s) => s.open],
  offerTrade: [DRIVER, (s) => ({ ...s.lees, mine: s.later })],
  answerTrade: [DRIVER, (s) => ({ ...s.later, accept: true })],
  startRide: [DRIVER, (s) => s.later],
  undoStart: [DRIVER, (s) => s.running],
  markRiders: [DRIVER, (s) => ({ ...s.running, childIds: [s.childId], mark: 'picked_up' })],
  undoMark: [DRIVER, (s) => ({ ...s.running, childIds: [s.childId], mark: 'picked_up' })],
  endRide: [DRIVER, (s) => s.running],
  closeRide: [[...DRIVER, ...ORGANISER], (s) => s.running],
  recordDriven: [[...DRIVER, ...ORGANISER], (s) => s.later],
  reorderStops: [DRIVER, (s) => ({ ...s.running, stopIds: null })],
  sendMessage: [MEMBERS, (s) => ({ ...s, text: 'Hi' })],
  readChat: [MEMBERS, (s) => ({ ...s, through: 1 })],
  deleteMessage: [[...GUARDIAN, ...ORGANISER], (s) => s],
  reportMessage: [MEMBERS, (s) => ({ ...s, senderId: s.guardianId, sentAt: 1 })],
}

const VIEWS = {
  groupInvite: [ORGANISER, (s) => s],
  previewCode: [ANYONE, (s) => s],
  feedDetails: [ORGANISER, (s) => s],
  groupPhones: [WELCOMED, (s) => s],
  rideSheet: [MEMBERS, (s) => s.running],
}

const ROWS = [
  ...Object.entries(COMMANDS).map(([name, row]) => [commandEndpoint(name), ...row]),
  ...Object.entries(VIEWS).map(([name, row]) => [viewEndpoint(name), ...row]),
  [POSITIONS.report, DRIVER, (s) => ({ ...s.running, ...fix(s) })],
  [POSITIONS.read, MEMBERS, (s) => s.running],
  [POSITIONS.path, MEMBERS, (s) => s.running],
  [HISTORY.messages, MEMBERS, (s) => ({ ...s, before: 1 })],
  [HISTORY.drives, MEMBERS, (s) => ({ ...s, before: null })],
  [HISTORY.familyData, GUARDIAN, (s) => s],
  [HISTORY.csv, MEMBERS, (s) => s],
  [IMPORTS.preview, ORGANISER, (s) => fixtures(s.groupId, s.childId)],
  [IMPORTS.trips, ORGANISER, (s) => fixtures(s.groupId, s.childId)],
  [IMPORTS.check, ORGANISER, (s) => s],
  [SYNC, ANYONE, () => ({})],
  [PLACE_SEARCH, ANYONE, () => ({ text: 'Paris' })],
  [DEVICES.setPush, ANYONE, () => ({ address: null })],
  [DEVICES.reach, ANYONE],
  [DEVICES.calendarFeed, ANYONE, () => ({ action: 'show' })],
  [AUTH.me, ANYONE],
  [AUTH.changePassword, ANYONE, () => ({ password: 'wrong', newPassword: 'quiet otter parade' })],
  [AUTH.deleteAccount, ANYONE, () => ({ password: 'wrong' })],
  [SECOND_FACTOR.show, ANYONE],
  [SECOND_FACTOR.begin, ANYONE, () => ({})],
  [SECOND_FACTOR.turnOn, ANYONE, () => ({ password: 'wrong', code: '123456' })],
  [SECOND_FACTOR.turnOff, ANYONE, () => ({ password: 'wrong' })],
  [SIGN_INS.list, ANYONE],
  [SIGN_INS.end, ANYONE, () => ({ which: 'others', password: 'wrong' })],
  [AUTH.signOut, ANYONE, () => ({})],
].map(([{ method, path }, allowed, input]) => ({ method, path, allowed, input }))

const OPEN = [AUTH.signUp, AUTH.signIn, AUTH.askForReset, AUTH.resetPassword, SERVER_INFO].map(
  ({ path }) => path,
)
/** Each endpoint that a ride link opens: the links that may call it, and a request. */
const LINK_ROWS = [
  [LINKS.open, ['live driver', 'live follow'], () => ({})],
  [LINKS.report, ['live driver'], fix],
  [
    LINKS.command,
    ['live driver'],
    (s) => ({ name: 'reorderStops', input: { ...s.open, stopIds: null } }),
  ],
].map(([{ method, path }, allowed, input]) => ({ method, path, allowed, input }))

const OPEN_PATHS = [
  ...OPEN,
  ...LINK_ROWS.map(({ path }) => path),
  '/healthz',
  '/openapi.json',
  '/calendar/{token}/rides.ics',
]

async function request(story, { method, path, input }, token) {
  const { server: _server, people: _people, ...ids } = story
  const { server: _again, ...values } = input?.({ ...ids, server: story.server }) ?? {}
  const response = await fetch(story.server.url + path, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body:
      method === 'POST' ? JSON.stringify({ ...values, commandId: crypto.randomUUID() }) : undefined,
  })
  return { status: response.status, body: await response.json() }
}

/** These two are how a refusal reads to someone who is not the ride's driver, or not the other one. */
const isDenied = ({ status, body }) =>
  status === 403 ||
  body?.code === 'not_sharing' ||
  body?.message?.includes("someone else's ride") === true

describe('those who may not', () => {
  let story
  beforeAll(async () => {
    story = await setUp()
  })
  afterAll(() => story.server.stop())
  const domainRows = async () => {
    const {
      attempts: _attempts,
      leases: _leases,
      scopes: _scopes,
      ...rest
    } = await dumpDatabase(story.server.services.db)
    return rest
  }

  test('every endpoint has a row', async () => {
    const { paths } = await (await fetch(`${story.server.url}/openapi.json`)).json()
    expect(Object.keys(paths).sort()).toEqual(
      [...ROWS.map(({ path }) => path), ...OPEN_PATHS].sort(),
    )
  })

  test.each(ROWS)('$path refuses them, and changes nothing', async (row) => {
    const before = await domainRows()
    for (const token of [undefined, 'made-up'])
      expect((await request(story, row, token)).status).toBe(401)
    for (const role of ROLES.filter((it) => !row.allowed.includes(it))) {
      const answer = await request(story, row, story.people[role].token)
      expect(isDenied(answer), `${role} got ${JSON.stringify(answer)}`).toBe(true)
    }
    expect(await domainRows()).toEqual(before)
  })

  const SECRETS = {
    '2 Birch Road': WELCOMED,
    '40.7123': WELCOMED,
    '555 0101': WELCOMED,
    'Peanut allergy': FAMILY,
    'priya.rao@example.com': GUARDIAN,
    Hello: MEMBERS,
    'Cup final': ORGANISER,
  }
  test.each(ROLES)('all that a %s can read shows only what is theirs to see', async (role) => {
    const reads = ROWS.filter(({ path }) => /views|history|sync|positions\/|auth\/me/.test(path))
    const everything = JSON.stringify(
      await Promise.all(reads.map((row) => request(story, row, story.people[role].token))),
    )
    for (const [secret, readers] of Object.entries({ ...SECRETS, [story.code]: ORGANISER })) {
      expect(everything.includes(secret), secret).toBe(readers.includes(role))
    }
  })

  async function socketOf(token) {
    const socket = new WebSocket(story.server.url.replace('http', 'ws') + SOCKET_PATH)
    const frames = []
    socket.on('message', (data) => frames.push(JSON.parse(data)))
    await once(socket, 'open')
    if (token) socket.send(JSON.stringify({ type: 'hello', token }))
    return { socket, frames, closed: once(socket, 'close').then(([code]) => code) }
  }

  test('every socket message is covered below', () => {
    expect(clientFrame.options.map((it) => it.shape.type.value)).toEqual(['hello', 'fix'])
  })

  test('a socket with a bad token, no token or a bad frame is closed unanswered', async () => {
    const [madeUp, nameless, garbled] = [
      await socketOf('made-up'),
      await socketOf(),
      await socketOf(),
    ]
    nameless.socket.send(JSON.stringify({ type: 'fix', ...story.running, ...fix(story) }))
    garbled.socket.send('{')
    expect(await Promise.all([madeUp.closed, nameless.closed, garbled.closed])).toEqual([
      CLOSE.signedOut,
      CLOSE.badFrame,
      CLOSE.badFrame,
    ])
    expect([...madeUp.frames, ...nameless.frames, ...garbled.frames]).toEqual([])
  })

  test("only the driver's fixes count, and only those who may see them get them and the chat", async () => {
    const sockets = await Promise.all(ROLES.map((role) => socketOf(story.people[role].token)))
    await eventually(() => expect(sockets.every(({ frames }) => frames.length > 0)).toBe(true))
    sockets.forEach(({ socket }, index) => {
      const report = fix(story)
      report.fix.lat += index / 100_000
      socket.send(JSON.stringify({ type: 'fix', ...story.running, ...report }))
    })
    const heard = (type) =>
      ROLES.filter((_, index) => sockets[index].frames.some((frame) => frame.type === type))
    await eventually(() => expect(heard('position')).toEqual(WELCOMED))
    await story.people.organiser.do('sendMessage', { groupId: story.groupId, text: 'Morning' })
    await eventually(() => expect(heard('changes')).toEqual(MEMBERS))
    const cars = sockets.flatMap(({ frames }) =>
      frames.flatMap((frame) => frame.position?.car.lat ?? []),
    )
    expect(new Set(cars)).toEqual(new Set([40.7124 + ROLES.indexOf('guardian') / 100_000]))
    expect(heard('position')).toEqual(WELCOMED)
    for (const { socket } of sockets) socket.close()
  })
})

describe('ride links', () => {
  let story: Awaited<ReturnType<typeof setUp>>
  const tokens: Record<string, string> = {}
  const byLink = (row, token) =>
    request(story, { ...row, input: (s) => ({ ...row.input(s), token }) })

  beforeAll(async () => {
    story = await setUp()
    const { guardian } = story.people
    for (const [state, ride] of Object.entries({
      expired: story.later,
      revoked: story.open,
      live: story.open,
    })) {
      for (const [kind, command] of Object.entries({
        driver: 'sendDriverLink',
        follow: 'sendFollowLink',
      })) {
        const token = crypto.randomUUID().replaceAll('-', '')
        const link = newLink(story.familyId, token)
        tokens[`${state} ${kind}`] = token
        await guardian.do(command, { ...ride, ...link })
        if (state === 'revoked') await guardian.do('revokeLink', link)
      }
    }
    await story.server.advanceTo(at('2027-01-13 07:30'))
    const start = { ...LINKS.command, input: (s) => ({ name: 'startRide', input: s.open }) }
    await byLink(start, tokens['live driver'])
  })
  afterAll(() => story.server.stop())

  test.each(LINK_ROWS)('$path lets in only the links that it should', async (row) => {
    for (const [link, token] of Object.entries({ ...tokens, 'made-up': '0'.repeat(32) })) {
      const answer = await byLink(row, token)
      const isRight = row.allowed.includes(link) ? answer.status === 200 : isDenied(answer)
      expect(isRight, `${link} got ${JSON.stringify(answer)}`).toBe(true)
    }
  })

  test('a live link signs nobody in', async () => {
    for (const row of ROWS) {
      for (const link of ['live driver', 'live follow'])
        expect((await request(story, row, tokens[link])).status, row.path).toBe(401)
    }
  })

  test("a driver link shows every stop and note, and a follow link only its own child's door", async () => {
    const secrets = ['2 Birch Road', '1 Alder Road', '"Ann"', 'Peanut allergy', '555 0101', 'Hello']
    const shownBy = async (link) => {
      const page = JSON.stringify(await byLink(LINK_ROWS[0], tokens[link]))
      return secrets.filter((secret) => page.includes(secret))
    }
    expect(await shownBy('live driver')).toEqual(secrets.slice(0, 4))
    expect(await shownBy('live follow')).toEqual(['2 Birch Road'])
  })
})

describe('those who may', () => {
  /** These take away what later rows need, so the story is told afresh after each. */
  const DESTRUCTIVE =
    /delete|remove|leave|unlink|hand-over|co-organiser|renew|cancel|series|set-driver|driver-link|logout/
  let story
  afterAll(() => story?.server.stop())

  test.each(ROWS)('$path lets them in', async (row) => {
    for (const role of row.allowed) {
      story ??= await setUp()
      const answer = await request(story, row, story.people[role].token)
      expect(
        isDenied(answer) || answer.status === 401 || answer.status >= 500,
        `${role} got ${JSON.stringify(answer)}`,
      ).toBe(false)
      if (!DESTRUCTIVE.test(row.path) || (row.allowed === ANYONE && role !== ROLES.at(-1))) continue
      await story.server.stop()
      story = undefined
    }
  })
})
