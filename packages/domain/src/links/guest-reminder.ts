import { aboutRide } from '../alerts/about-ride'
import { notify } from '../alerts/notify'
import { wordsFor } from '../alerts/words'
import type { World } from '../engine'
import { adultName } from '../groups/members'
import type { CrewMember, GroupState, Occurrence } from '../model'
import { contactFor } from './guests'

/** The evening before. The app cannot reach a guest, so it asks their sender to. */
export function remindSender(
  world: World,
  group: GroupState,
  occurrence: Occurrence,
  guest: CrewMember,
): void {
  const title = `${adultName(group, guest.userId)} ${wordsFor(group).drives} tomorrow`
  const advice = guest.confirmedAt
    ? 'They get no reminder but yours.'
    : 'They have not confirmed yet.'
  const alert = aboutRide(world, occurrence, 'reminder', title, (ride) => `${ride}. ${advice}`)
  notify(world, [contactFor(guest)], alert)
}
