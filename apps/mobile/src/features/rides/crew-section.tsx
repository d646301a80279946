import {
  type AgendaItem,
  adultName,
  adultsNeeded,
  askingForCover,
  counted,
  familyIn,
  wordsFor,
} from '@carpool/domain'
import type { ReactElement } from 'react'
import { Avatar } from '@/ui/avatar'
import { Button } from '@/ui/button'
import { Row, Stack } from '@/ui/layout'
import { List, ListRow, Section } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { CallButton } from '../groups/call-button'
import { SeatsQuestion, SeatsRow, showsSeats } from '../seating/seat-count'
import { crewActions } from './crew-actions'
import { TradeOffer } from './trade-offer'

export function CrewSection({ item, now }: { item: AgendaItem; now: number }): ReactElement {
  const { group, viewer, occurrence, ride } = item
  const words = wordsFor(group)
  const me = ride.crew.find(({ userId }) => userId === viewer.userId)
  const needed = adultsNeeded(group, occurrence)
  const { answers, others } = crewActions(item, now)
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
        {answers.length + others.length > 0 && (
          <Stack
            gap={0}
            style={{ padding: 8, paddingBottom: 4, paddingTop: answers.length > 0 ? 8 : 4 }}
          >
            {answers.length > 0 && (
              <Row wrap style={{ padding: 4 }}>
                {answers.map((it) => (
                  <Button key={it.label} grow kind="secondary" {...it} />
                ))}
              </Row>
            )}
            <Row wrap gap={0}>
              {others.map((it) => (
                <Button key={it.label} grow kind="quiet" {...it} />
              ))}
            </Row>
          </Stack>
        )}
      </List>
    </Section>
  )
}
