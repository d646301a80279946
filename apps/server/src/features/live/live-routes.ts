import { POSITIONS } from '@carpool/contract'
import { isRefusal, onRide, rideSheet, travelModeOf } from '@carpool/domain'
import type { Router } from '../../http/router'
import type { Services } from '../../services'

export function liveRoutes(router: Router, { live, engine, routing, jobs }: Services): void {
  router.signedIn(
    POSITIONS.report,
    async (report, { userId }) => (await live.report(userId, report)) ?? {},
  )

  router.signedIn(POSITIONS.read, async (ids, { actor, userId }) => {
    const ride = await engine.read(actor, (world) => onRide.resolve(world, ids))
    return isRefusal(ride) ? ride : live.positionFor(userId, ids)
  })

  router.signedIn(POSITIONS.path, async (ids, { actor }) => {
    const route = await engine.read(actor, (world) => {
      const subject = onRide.resolve(world, ids)
      const sheet = rideSheet.read(world, ids)
      if (isRefusal(subject)) return subject
      if (isRefusal(sheet)) return sheet
      const stops = subject.ride.plan?.stops.flatMap(({ id }) => sheet.places[id] ?? []) ?? []
      return {
        points: sheet.start ? [sheet.start, ...stops] : stops,
        mode: travelModeOf(subject.group),
      }
    })
    if (isRefusal(route)) return route
    return route.points.length < 2 ? null : routing.path(route.points, route.mode).catch(() => null)
  })

  jobs.add('forget-positions', '*/10 * * * * *', () => live.sweep(), { everyProcess: true })
}
