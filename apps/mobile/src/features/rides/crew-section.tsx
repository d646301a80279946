import {
  type AgendaItem,
  adultName,
  adultsNeeded,
  askingForCover,
  counted,
  familyIn,
  idsOf,
  isWelcomed,
  whyAssigned,
  wordsFor,
} from '@carpool/domain'
import type { ReactElement } from 'react'
import { act, can } from '@/data/commands'
import { Avatar } from '@/ui/avatar'
import { offer } from '@/ui/dialogs'
import { List, ListRow, Section } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { CallButton } from '../groups/call-button'
import { SeatsQuestion, SeatsRow, showsSeats } from '../seating/seat-count'
import { askForCover, book, takeRide } from './ride-actions'
import { offerTrade, TradeOffer, tradeableRides } from './trade-offer'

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

export function CrewSection({ item, now }: { item: AgendaItem; now: number }): ReactElement {
  const { group, viewer, occurrence, ride } = item
  const ids = idsOf(occurrence, ride)
  const words = wordsFor(group)
  const me = ride.crew.find(({ userId }) => userId === viewer.userId)
  const needed = adultsNeeded(group, occurrence)
  const ahead = can('confirmRide', ids)
  const adults = ride.crew.length
  const title =
    adults > needed
      ? `Adults: ${adults}`
      : needed > 1
        ? `Adults: ${adults} of ${needed}`
        : words.Driver

  return (
    <Section title={title}>
      {askingForCover(ride).map((member) => (
        <Notice
          key={member.userId}
          title={
            member === me
              ? 'You have asked for cover'
              : `${adultName(group, member.userId)} can't ${words.drive}`
          }
          body={`Until someone takes it, this ${words.ride} is still ${member === me ? 'yours' : 'theirs'}.`}
        />
      ))}
      {ride.crew.length > 0 && ride.crew.length < needed && ride.status === 'scheduled' && (
        <Notice
          title={`Short of ${counted(needed - ride.crew.length, 'adult')}`}
          body={`This group wants an adult for every ${counted(group.info.childrenPerAdult ?? 0, 'child', 'children')}.`}
        />
      )}
      <TradeOffer item={item} />
      <SeatsQuestion item={item} />
      <List>
        {ride.crew.map(({ userId, familyId, confirmedAt }) => (
          <ListRow
            key={userId}
            leading={<Avatar name={adultName(group, userId)} />}
            title={adultName(group, userId)}
            detail={[
              `${familyIn(group, familyId)?.name} family`,
              ride.status === 'scheduled' && (confirmedAt ? 'Confirmed' : 'Not confirmed yet'),
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={<CallButton group={group} viewer={viewer} userId={userId} />}
          />
        ))}
        {ride.crew.length === 0 && <ListRow icon="warning" tone="attention" title="Nobody yet" />}
        {showsSeats(item) && <SeatsRow item={item} />}
        {can('takeRide', ids) && (
          <ListRow
            icon="check"
            tone="action"
            title={`I'll ${words.drive}`}
            onPress={() => takeRide(item)}
          />
        )}
        {!can('takeRide', ids) && can('joinWalk', ids) && (
          <ListRow
            icon="check"
            title="I'll come along too"
            onPress={() => takeRide(item, 'joinWalk')}
          />
        )}
        {ahead && !me?.confirmedAt && (
          <ListRow
            icon="check"
            tone="action"
            title={me?.coverAskedAt ? `I can ${words.drive} after all` : 'Confirm'}
            onPress={() => act('confirmRide', ids)}
          />
        )}
        {can('askForCover', ids) && (
          <ListRow
            icon="warning"
            title={`I can't ${words.drive}`}
            onPress={() => askForCover(item)}
          />
        )}
        {me && ahead && (
          <ListRow
            icon="info"
            title="Why me?"
            onPress={() => offer('Why me?', [], whyAssigned(group, occurrence, me, now))}
          />
        )}
        {can('offerTrade', ids) && tradeableRides(item).length > 0 && (
          <ListRow icon="trade" title="Offer a trade" onPress={() => offerTrade(item)} />
        )}
        {can('setDriver', ids) && (
          <ListRow
            icon="person"
            title={ride.crew.length > 0 ? `Change ${words.driver}` : `Choose a ${words.driver}`}
            onPress={() => chooseDriver(item)}
          />
        )}
      </List>
    </Section>
  )
}
