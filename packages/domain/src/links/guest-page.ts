import { isRefusal, type Refusal } from '../engine'
import { EMPTY_TALLY } from '../fairness/ledger'
import { adultName, childIn, familyIn } from '../groups/members'
import { belongsTo } from '../homes/homes-of'
import {
  emptyState,
  type GroupAdult,
  type GroupState,
  linkId,
  type Occurrence,
  type Ride,
  type RideLink,
  type Rider,
  scopeKey,
} from '../model'
import type { CommandName, ViewOutput } from '../operations'
import { rideSheet } from '../rides/ride-sheet'
import { idsOf } from '../rides/ride-state'
import { placesByStop } from '../rides/sites'
import { ridersIn } from '../schedule/occurrences'
import type { LivePosition } from '../tracking/fix'
import type { LinkSubject } from './live-link'

/** All that a driver link can do. Each is guarded for the crew, so a follow link can do none. */
export const GUEST_COMMANDS = [
  'confirmRide',
  'startRide',
  'undoStart',
  'markRiders',
  'undoMark',
  'reorderStops',
  'endRide',
] as const satisfies CommandName[]

/** What a link shows. */
export interface GuestPage extends Pick<RideLink, 'kind' | 'guestId' | 'guestName'> {
  senderName: string
  /** A group of this one ride, with the guest as a member, so that the app's own screens can show it. */
  group: GroupState
  sheet: ViewOutput<'rideSheet'>
}

function byId<Row extends { id: string }>(rows: Row[]): Record<string, Row> {
  return Object.fromEntries(rows.map((row) => [row.id, row]))
}

function tripWithOnly(occurrence: Occurrence, ride: Ride, riders: Rider[]): Occurrence {
  const isShown = (id: string): boolean => riders.some(({ childId }) => childId === id)
  const stops = (ride.plan?.stops ?? [])
    .map((stop) => ({ ...stop, childIds: stop.childIds.filter(isShown) }))
    .filter(({ childIds }) => childIds.length > 0)
  const car: Ride = {
    ...ride,
    declinedIds: [],
    trade: null,
    handOrder: ride.handOrder?.filter((id) => stops.some((stop) => stop.id === id)) ?? null,
    plan: ride.plan && { ...ride.plan, stops },
    events: ride.events.filter(({ childId }) => childId === null || isShown(childId)),
  }
  const unsaid = { addedChildIds: [], removedChildIds: [], raised: [], dayHomes: {} }
  return { ...occurrence, ...unsaid, weights: null, notice: null, riders, rides: [car] }
}

function groupWithOnly(
  { group, occurrence, ride, link }: LinkSubject,
  riders: Rider[],
): GroupState {
  const adult = (userId: string, familyId: string, name: string): GroupAdult => ({
    id: linkId(group.id, familyId, userId),
    groupId: group.id,
    familyId,
    userId,
    name,
    role: 'carer',
    seats: null,
  })
  const children = riders.flatMap(({ childId }) => childIn(group, childId) ?? [])
  // A driver is told which families will see where they are.
  const families = [link, ...riders]
    .flatMap(({ familyId }) => familyIn(group, familyId) ?? [])
    .map((family) => ({ ...family, tally: EMPTY_TALLY, unrecordedDeficit: 0 }))
  return {
    ...(emptyState(scopeKey('group', group.id)) as GroupState),
    info: { ...group.info, destination: occurrence.place, route: [], coOrganiserIds: [] },
    groupFamilies: byId(families),
    groupAdults: byId([
      ...ride.crew.map(({ userId, familyId }) => adult(userId, familyId, adultName(group, userId))),
      adult(link.senderId, link.familyId, adultName(group, link.senderId)),
      adult(link.guestId, link.familyId, link.guestName),
    ]),
    groupChildren: byId(children),
    occurrences: byId([tripWithOnly(occurrence, ride, riders)]),
  }
}

/** The sender's own door and the destination. The door of a child's other home is not theirs to give. */
function followerSheet(subject: LinkSubject, riders: Rider[]): GuestPage['sheet'] {
  const { world, group, occurrence, ride, link } = subject
  const own = riders.filter(({ familyId }) => familyId === link.familyId)
  const places = placesByStop(world, group, { ...occurrence, riders: own }, ride)
  return { start: null, children: [], phones: {}, places }
}

export function guestPageOf(subject: LinkSubject): GuestPage | Refusal {
  const { world, group, occurrence, ride, link } = subject
  const { kind, guestId, guestName } = link
  const riders = ridersIn(occurrence, ride).filter(
    (rider) => kind === 'driver' || belongsTo(group, rider, [link.familyId]),
  )
  const sheet =
    kind === 'driver'
      ? rideSheet.read(world, idsOf(occurrence, ride))
      : followerSheet(subject, riders)
  if (isRefusal(sheet)) return sheet
  const senderName = adultName(group, link.senderId)
  return { kind, guestId, guestName, senderName, sheet, group: groupWithOnly(subject, riders) }
}

/** The car, with the times of only those stops that the page shows. */
export function positionOnPage({ group }: GuestPage, position: LivePosition): LivePosition {
  const stopIds = Object.values(group.occurrences)
    .flatMap(({ rides }) => rides)
    .flatMap(({ plan }) => plan?.stops.map(({ id }) => id) ?? [])
  const arrivals = Object.entries(position.arrivals).filter(([id]) => stopIds.includes(id))
  const atStopId = stopIds.find((id) => id === position.atStopId) ?? null
  return { ...position, arrivals: Object.fromEntries(arrivals), atStopId }
}
