import {
  type AgendaItem,
  familyIn,
  idsOf,
  isWelcomed,
  whyAssigned,
  wordsFor,
} from '@carpool/domain'
import { act, can } from '@/data/commands'
import { offer } from '@/ui/dialogs'
import type { IconName } from '@/ui/icon'
import { askForCover, book, takeRide } from './ride-actions'
import { offerTrade, tradeableRides } from './trade-offer'

interface CrewAction {
  label: string
  icon?: IconName
  onPress(): unknown
}

function chooseDriver({ group, viewer, occurrence, ride }: AgendaItem): Promise<void> {
  const ids = idsOf(occurrence, ride)
  const adults = Object.values(group.groupAdults).filter(
    ({ familyId }) => viewer.organises || isWelcomed(group, familyId),
  )
  return offer(`Who will ${wordsFor(group).drive}?`, [
    ...adults.map(({ userId, familyId, name }) => ({
      label: name,
      detail: `${familyIn(group, familyId)?.name} family`,
      value: () => book('setDriver', { ...ids, driver: { userId, familyId } }),
    })),
    ride.crew.length > 0 && {
      label: occurrence.rotation ? 'Let rotation choose' : 'Nobody yet',
      icon: 'repeat',
      value: () => act('setDriver', { ...ids, driver: null }),
    },
  ])
}

const offered = (...actions: (CrewAction | false)[]): CrewAction[] =>
  actions.filter((action) => action !== false)

/** `answers` say whether I will drive. `others` are needed less often. */
export function crewActions(
  item: AgendaItem,
  now: number,
): Record<'answers' | 'others', CrewAction[]> {
  const { group, viewer, occurrence, ride } = item
  const ids = idsOf(occurrence, ride)
  const { drive, driver } = wordsFor(group)
  const me = ride.crew.find(({ userId }) => userId === viewer.userId)
  const isMineAhead = me !== undefined && can('confirmRide', ids)
  const canTake = can('takeRide', ids)
  return {
    answers: offered(
      canTake && { label: `I'll ${drive}`, icon: 'check', onPress: () => takeRide(item) },
      !canTake &&
        can('joinWalk', ids) && {
          label: "I'll come along too",
          onPress: () => takeRide(item, 'joinWalk'),
        },
      isMineAhead &&
        !me.confirmedAt && {
          label: me.coverAskedAt ? `I can ${drive} after all` : 'Confirm',
          icon: 'check',
          onPress: () => act('confirmRide', ids),
        },
      can('askForCover', ids) && { label: `I can't ${drive}`, onPress: () => askForCover(item) },
    ),
    others: offered(
      isMineAhead && {
        label: 'Why me?',
        onPress: () => offer('Why me?', [], whyAssigned(group, occurrence, me, now)),
      },
      can('offerTrade', ids) &&
        tradeableRides(item).length > 0 && {
          label: 'Offer a trade',
          onPress: () => offerTrade(item),
        },
      can('setDriver', ids) && {
        label: ride.crew.length > 0 ? `Change ${driver}` : `Choose a ${driver}`,
        onPress: () => chooseDriver(item),
      },
    ),
  }
}
