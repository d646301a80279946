import { z } from 'zod'
import { mustBeWelcomed, onRide, type RideSubject } from '../access'
import { aboutRide } from '../alerts/about-ride'
import { notify } from '../alerts/notify'
import { conflict, forbidden, isRefusal, type Refusal } from '../engine'
import { adultName } from '../groups/members'
import { type CrewMember, field, type Ride } from '../model'
import { overlap, spanOf } from './bookings'
import { mustBeAhead, ownRideAhead } from './cover'
import { assignCrew, refuseClash } from './crew'
import { editRide, isCrew } from './ride-state'

function otherRide(
  { world, group }: RideSubject,
  ids: { occurrenceId: string; rideId: string },
): RideSubject | Refusal {
  const other = onRide.resolve(world, { groupId: group.id, ...ids })
  return isRefusal(other) ? other : (mustBeAhead(other) ?? other)
}

const leadOf = ({ ride }: RideSubject): string | undefined => ride.crew[0]?.userId

export const offerTrade = onRide.command({
  summary: 'Offer one of your rides in exchange for this one',
  input: { mine: z.object({ occurrenceId: field.id, rideId: field.id }) },
  offline: 'refuse',
  guard(subject) {
    const [lead] = subject.ride.crew
    const isAnothers = lead && !lead.guest && !isCrew(subject.ride, subject.viewer.userId)
    return (
      mustBeWelcomed(subject) ??
      mustBeAhead(subject) ??
      (isAnothers ? undefined : conflict('no_trade', "You can only trade for someone else's ride."))
    )
  },
  run(subject, { mine }) {
    const { world, group, viewer, occurrence, ride } = subject
    const offered = otherRide(subject, mine)
    if (isRefusal(offered)) return offered
    if (leadOf(offered) !== viewer.userId)
      return forbidden('driver_only', 'You can only offer a ride of your own.')
    if (ride.trade && ride.trade.userId !== viewer.userId)
      return conflict(
        'trade_open',
        'Someone else has offered a trade for this ride. Try again once that is answered.',
      )
    editRide(world, occurrence, ride, (draft) => {
      draft.trade = { userId: viewer.userId, ...mine }
    })
    const title = `${adultName(group, viewer.userId)} would like to trade`
    return notify(
      world,
      [leadOf(subject) ?? ''],
      aboutRide(
        world,
        occurrence,
        'driver',
        title,
        (ride) => `They would take ${ride}, if you take one of theirs.`,
      ),
    )
  },
})

export const answerTrade = onRide.command({
  summary: 'Accept or decline the trade that was offered for your ride',
  input: { accept: z.boolean() },
  offline: 'refuse',
  guard: (subject) =>
    ownRideAhead(subject) ??
    (subject.ride.trade && leadOf(subject) === subject.viewer.userId
      ? undefined
      : conflict('no_trade', 'That offer is no longer open.')),
  run(subject, { accept }) {
    const { world, group, viewer, occurrence, ride } = subject
    const { userId, ...theirs } = ride.trade as NonNullable<Ride['trade']>
    editRide(world, occurrence, ride, (draft) => {
      draft.trade = null
    })
    if (!accept) {
      const title = `${adultName(group, viewer.userId)} can't trade`
      return notify(
        world,
        [userId],
        aboutRide(world, occurrence, 'driver', title, (ride) => `They are keeping ${ride}.`),
      )
    }
    const offered = otherRide(subject, theirs)
    if (isRefusal(offered) || leadOf(offered) !== userId)
      return conflict('no_trade', 'Their ride has changed since they offered it.')
    const sameTime = overlap(spanOf(occurrence), spanOf(offered.occurrence))
    const clash = sameTime
      ? undefined
      : (refuseClash(offered, viewer.userId) ?? refuseClash(subject, userId))
    if (clash) return clash
    for (const [to, from] of [
      [subject, offered],
      [offered, subject],
    ] as const) {
      const lead = {
        ...(from.ride.crew[0] as CrewMember),
        assignedBy: 'hand' as const,
        confirmedAt: world.now,
        coverAskedAt: null,
      }
      const rest = to.ride.crew.slice(1).filter((member) => member.userId !== lead.userId)
      editRide(world, to.occurrence, to.ride, (draft) => assignCrew(draft, [lead, ...rest]))
    }
    return undefined
  },
})
