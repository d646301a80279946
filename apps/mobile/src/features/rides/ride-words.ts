import type { RideSheet } from '@carpool/client'
import {
  type AgendaItem,
  adultName,
  childName,
  doorOf,
  isAhead,
  isOverdue,
  listed,
  MINUTE_MS,
  needsAdult,
  needsClosing,
  nextToCover,
  type Rider,
  ridersIn,
  wordsFor,
} from '@carpool/domain'
import type { Status } from '@/ui/chip'
import { clockAt, duration } from '@/ui/format'

export const pathOf = ({ occurrence }: Pick<AgendaItem, 'occurrence'>): string =>
  `/groups/${occurrence.groupId}/rides/${occurrence.id}`

/** A page about one car of a trip that may have several. */
export const carPath = (item: AgendaItem, page = ''): string =>
  `${pathOf(item)}${page}${item.occurrence.rides.length > 1 ? `?ride=${item.ride.id}` : ''}`

export const namesOf = ({ group }: Pick<AgendaItem, 'group'>, childIds: string[]): string =>
  listed(childIds.map((id) => childName(group, id)))

export const riderNames = (item: Pick<AgendaItem, 'group'>, riders: Rider[]): string =>
  namesOf(
    item,
    riders.map(({ childId }) => childId),
  )

export const crewNames = ({ group, ride }: AgendaItem): string =>
  listed(ride.crew.map(({ userId }) => adultName(group, userId)))

export const ownRiding = ({ ownRiders }: AgendaItem): string[] =>
  ownRiders.filter((it) => !it.withdrawn).map((it) => it.childId)

/** A time worked out from straight lines is only ever "about". */
export function plannedClock({ occurrence, ride }: AgendaItem, at: number): string {
  const exact = ride.plan?.times === 'roads' || at === occurrence.at
  return `${exact ? '' : 'about '}${clockAt(at, occurrence.zone)}`
}

/** When my part in a coming ride is: "Leave at 7:37", "Pickup at 7:46", "Home at 3:22". */
export function ownTimeLine(item: AgendaItem): string | undefined {
  const { viewer, occurrence, ride, role, at } = item
  if (occurrence.cancelledBy !== null || ride.status !== 'scheduled') return undefined
  const [childId] = ownRiding(item)
  const unlessSame = (verb: string, time = occurrence.at): string | undefined =>
    time === occurrence.at ? undefined : `${verb} at ${plannedClock(item, time)}`
  if (role === 'driving') return unlessSame('Leave', at)
  if (!childId || ride.crew.length === 0) return undefined
  if (viewer.welcomedFamilyIds.length === 0) return 'Your stop shows once you are welcomed'
  if (occurrence.direction === 'to') return unlessSame('Pickup', at)
  const stop = doorOf(ride, childId)
  return unlessSame(stop?.place === 'door' ? 'Home' : 'Back', stop?.at)
}

/** Whether the ride is still to come, has riders, and lacks someone to take them. */
export function isUncovered({ group, occurrence, ride }: AgendaItem, now: number): boolean {
  return (
    occurrence.cancelledBy === null &&
    isAhead(occurrence, ride, now) &&
    ridersIn(occurrence, ride).length > 0 &&
    needsAdult(group, occurrence, ride)
  )
}

export const SCHEDULED: Status = { label: 'Scheduled', icon: 'clock', tone: 'secondary' }

export function rideStatus(item: AgendaItem, now: number): Status {
  const { group, occurrence, ride } = item
  if (occurrence.cancelledBy !== null)
    return { label: 'Cancelled', icon: 'cancelled', tone: 'danger' }
  if (ride.status === 'completed') return { label: 'Completed', icon: 'done', tone: 'done' }
  if (needsClosing(occurrence, ride, now))
    return { label: 'Needs closing', icon: 'warning', tone: 'attention' }
  if (ride.status === 'in_progress') return { label: 'Under way', icon: 'live', tone: 'action' }
  if (ridersIn(occurrence, ride).length === 0)
    return { label: 'No riders today', icon: 'absent', tone: 'secondary' }
  if (!isAhead(occurrence, ride, now))
    return { label: 'Never started', icon: 'clock', tone: 'secondary' }
  if (isUncovered(item, now)) {
    const label = nextToCover(ride)
      ? 'Needs cover'
      : ride.crew.length > 0
        ? 'Needs another adult'
        : `No ${wordsFor(group).driver}`
    return { label, icon: 'warning', tone: 'attention' }
  }
  if (isOverdue(occurrence, ride, now))
    return { label: 'Not started yet', icon: 'warning', tone: 'attention' }
  return ride.crew.every(({ confirmedAt }) => confirmedAt)
    ? { label: 'Confirmed', icon: 'check', tone: 'done' }
    : SCHEDULED
}

export function riderStatus({ group }: AgendaItem, { state, withdrawn }: Rider): Status {
  const words = wordsFor(group)
  if (withdrawn) return { label: 'Not riding', icon: 'absent', tone: 'secondary' }
  const statuses: Record<Rider['state'], Status> = {
    expected: { label: 'Expected', icon: 'clock', tone: 'secondary' },
    picked_up: { label: words.pickedUp, icon: 'check', tone: 'action' },
    dropped_off: { label: words.droppedOff, icon: 'done', tone: 'done' },
    absent: { label: 'Absent', icon: 'absent', tone: 'attention' },
  }
  return statuses[state]
}

/** My part in a ride, in a few words: "You drive", "Ann rides with Sam Lee". */
export function roleLine(item: AgendaItem): string {
  const { group, role, ownRiders } = item
  const words = wordsFor(group)
  const riding = ownRiding(item)
  const crew = crewNames(item)
  const away = ownRiders.filter(({ childId }) => !riding.includes(childId))
  const notRiding = away.length > 0 && `${riderNames(item, away)} not riding`
  if (role === 'none') return crew && `${words.Driver}: ${crew}`
  const rides =
    riding.length > 0 &&
    `${namesOf(item, riding)} ${words.ride}${riding.length === 1 ? 's' : ''}${crew && ` with ${crew}`}`
  return [role === 'driving' ? `You ${words.drive}` : rides, notRiding].filter(Boolean).join(' · ')
}

export function notesFor(sheet: RideSheet | undefined, childId: string): string {
  const child = sheet?.children.find((it) => it.childId === childId)
  return [child?.needsBooster && 'Needs a booster', child?.notes].filter(Boolean).join('. ')
}

/** "Leave in 12 min." */
export function countdown(verb: string, at: number, now: number): string {
  if (at - now > MINUTE_MS / 2) return `${verb} in ${duration(at - now)}.`
  return now - at < 2 * MINUTE_MS ? `${verb} now.` : `Due ${duration(now - at)} ago.`
}
