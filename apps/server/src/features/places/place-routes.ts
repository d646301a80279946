import { PLACE_SEARCH } from '@carpool/contract'
import { settleGroups } from '@carpool/domain'
import { JOB } from '../../engine/engine'
import type { Router } from '../../http/router'
import type { Services } from '../../services'

export function placeRoutes(router: Router, { routing, travel, engine, log }: Services): void {
  router.signedIn(PLACE_SEARCH, ({ text, near }) => routing.search(text, near))

  // Settling works from the state as it is then, so times for a route that has since changed go unused.
  travel.onAnswer = async (groupId): Promise<void> => {
    await engine
      .perform(JOB, (world) => settleGroups(world, [groupId]))
      .catch((err) => log.error({ err }, 'replanning failed'))
  }
}
