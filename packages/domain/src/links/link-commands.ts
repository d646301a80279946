import {
  mustBeGuardian,
  mustBeWelcomed,
  NOT_IN_GROUP,
  onFamily,
  onRide,
  type RideSubject,
} from '../access'
import { conflict, isRefusal, overLimit, type Refusal, Target, type World } from '../engine'
import { belongsTo } from '../homes/homes-of'
import { type CrewMember, type FamilyState, field, LIMITS, type RideLink } from '../model'
import { mustBeAhead } from '../rides/cover'
import { assignCrew, withStandIn } from '../rides/crew'
import { editRide, idsOf, isCrew, isSharing } from '../rides/ride-state'
import { ridersIn } from '../schedule/occurrences'
import { contactFor } from './guests'
import { liveLink } from './live-link'
import { linkTokenHash } from './token'

export const guestName = field.line(60, 'Enter their name.')

interface Sender extends RideSubject {
  family: FamilyState
}

/** A ride, as a guardian of one welcomed family in its group meets it. */
const asSender = new Target({ ...onRide.ids, ...onFamily.ids }, (world, ids): Sender | Refusal => {
  const subject = onRide.resolve(world, ids)
  if (isRefusal(subject)) return subject
  const home = onFamily.resolve(world, ids)
  if (isRefusal(home)) return home
  const { viewer } = subject
  if (!viewer.familyIds.includes(ids.familyId)) return NOT_IN_GROUP
  const welcomedFamilyIds = viewer.welcomedFamilyIds.filter((id) => id === ids.familyId)
  const sender = { ...subject, family: home.family, viewer: { ...viewer, welcomedFamilyIds } }
  return mustBeGuardian(home) ?? mustBeWelcomed(sender) ?? sender
})

const linkInput = { tokenHash: linkTokenHash, guestName }

function addLink(
  { world, family, viewer, occurrence, ride }: Sender,
  kind: RideLink['kind'],
  { tokenHash, guestName }: { tokenHash: string; guestName: string },
): RideLink | Refusal {
  if (world.key(tokenHash).rideLinks[tokenHash])
    return conflict('link_exists', 'That link was made already. Make another.')
  for (const old of Object.values(family.rideLinks)) {
    if (isRefusal(liveLink(world, old))) world.remove('rideLinks', old)
  }
  const link = {
    ...idsOf(occurrence, ride),
    id: tokenHash,
    kind,
    familyId: family.id,
    senderId: viewer.userId,
    guestId: world.newId(),
    guestName,
    createdAt: world.now,
  }
  world.add('rideLinks', link)
  const count = Object.keys(family.rideLinks).length
  return overLimit(count, LIMITS.linksPerFamily, 'ride links in a family') ?? link
}

export const sendDriverLink = asSender.command({
  summary: 'Make someone with no account the driver, for your family, by a link',
  input: linkInput,
  offline: 'refuse',
  guard: mustBeAhead,
  run(sender, input) {
    const link = addLink(sender, 'driver', input)
    if (isRefusal(link)) return link
    const { world, occurrence, ride } = sender
    const driver: CrewMember = {
      userId: link.guestId,
      familyId: link.familyId,
      assignedBy: 'hand',
      confirmedAt: null,
      coverAskedAt: null,
      guest: { name: link.guestName, senderId: link.senderId, revoked: false },
    }
    const own = ride.crew.find((member) => contactFor(member) === link.senderId)
    return void editRide(world, occurrence, ride, (draft) => {
      assignCrew(draft, withStandIn(ride, driver, own))
      if (own) draft.seats = ride.seats
    })
  },
})

export const sendFollowLink = asSender.command({
  summary: 'Let someone with no account follow your own children on one ride, by a link',
  input: linkInput,
  offline: 'refuse',
  settles: false,
  guard(sender) {
    const { world, group, family, occurrence, ride } = sender
    if (!ridersIn(occurrence, ride).some((rider) => belongsTo(group, rider, [family.id])))
      return conflict('not_riding', 'None of your children is on this ride.')
    return isSharing(occurrence, ride, world.now) ? undefined : mustBeAhead(sender)
  },
  run(sender, input) {
    const link = addLink(sender, 'follow', input)
    return isRefusal(link) ? link : undefined
  },
})

function revoke(world: World, link: RideLink): void {
  world.remove('rideLinks', link)
  const occurrence = world.findGroup(link.groupId)?.occurrences[link.occurrenceId]
  const ride = occurrence?.rides.find((it) => isCrew(it, link.guestId))
  if (!occurrence || !ride) return
  editRide(world, occurrence, ride, ({ crew }) => {
    for (const { userId, guest } of crew) if (guest && userId === link.guestId) guest.revoked = true
  })
}

export const revokeLink = onFamily.command({
  summary: "Stop one of your family's ride links. A ride that it was to drive is open again",
  input: { tokenHash: linkTokenHash },
  offline: 'refuse',
  guard: mustBeGuardian,
  run({ world, family }, { tokenHash }) {
    const link = family.rideLinks[tokenHash]
    if (link) revoke(world, link)
  },
})

/** A sender who leaves takes their links along, so that coming back revives none. */
export function revokeOrphanedLinks(world: World): void {
  for (const { before: left, after } of world.changed('groupAdults')) {
    if (!left || after) continue
    for (const link of Object.values(world.findFamily(left.familyId)?.rideLinks ?? {})) {
      if (link.senderId === left.userId && link.groupId === left.groupId) revoke(world, link)
    }
  }
}
