import { HISTORY } from '@carpool/contract'
import {
  isRefusal,
  mustBeGuardian,
  type Occurrence,
  onFamily,
  scopeKey,
  shownState,
  withoutWhereabouts,
} from '@carpool/domain'
import type { Router } from '../../http/router'
import type { Services } from '../../services'
import { allCompletedTrips, messagesFrom } from './history-store'

/** What is stored about a family and about the guardian who asks, and nothing about anyone else's. */
export function exportRoute(router: Router, { db, engine }: Services): void {
  router.signedIn(HISTORY.familyData, async ({ familyId }, { actor, userId }) => {
    const held = await engine.read(actor, (world) => {
      const subject = onFamily.resolve(world, { familyId })
      if (isRefusal(subject)) return subject
      const key = scopeKey('family', familyId)
      const family = shownState(key, world.state(key), userId)
      return (
        mustBeGuardian(subject) ?? {
          family,
          account: { ...subject.user, ...world.inbox(userId) },
          groupIds: new Set(Object.values(subject.family.groupFamilies).map((it) => it.groupId)),
        }
      )
    })
    if (isRefusal(held)) return held

    const isOurs = (it: { familyId: string }): boolean => it.familyId === familyId
    const ourPartIn = (trip: Occurrence): object[] => {
      const { groupId, title, date, time, direction, place, riders, rides } =
        withoutWhereabouts(trip)
      const ours = riders.filter(isOurs)
      const drivers = rides.flatMap(({ crew }) => crew.filter(isOurs))
      const events = rides.flatMap((ride) =>
        ride.events.filter(({ childId }) => ours.some((it) => it.childId === childId)),
      )
      return ours.length + drivers.length > 0
        ? [{ groupId, title, date, time, direction, place, riders: ours, drivers, events }]
        : []
    }
    const rides: object[] = []
    for (const groupId of held.groupIds) {
      for await (const parts of allCompletedTrips(db, { groupId }, ourPartIn))
        rides.push(...parts.flat())
    }
    return {
      family: held.family,
      account: held.account,
      rides,
      messages: await messagesFrom(db, userId),
    }
  })
}
