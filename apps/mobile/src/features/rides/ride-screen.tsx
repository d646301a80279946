import {
  dayAt,
  isOpen,
  isOverdue,
  mayFollow,
  ridersIn,
  seriesOf,
  tripName,
  wordsFor,
} from '@carpool/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useNow } from '@/data/state'
import { BelowTheFold } from '@/ui/below-the-fold'
import { Button } from '@/ui/button'
import { Chip } from '@/ui/chip'
import { clockAt, relativeDay, weekdayList } from '@/ui/format'
import { Row } from '@/ui/layout'
import { Card, Section } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Detail, Text } from '@/ui/text'
import { CallButton } from '../groups/call-button'
import { SeatDecisions } from '../homes/seat-decisions'
import { TripInDoubt } from '../imports/feed-notices'
import { LinksSection } from '../links/links-section'
import { CarsSection } from '../seating/cars-section'
import { OutboxNotes } from '../shell/outbox-notes'
import { onOccurrence } from '../shell/subjects'
import { ChangeReceipts } from './change-receipts'
import { CrewSection } from './crew-section'
import { NoRideHome } from './no-ride-home'
import { carPath, ownTimeLine, rideStatus } from './ride-words'
import { RidersSection } from './riders-section'
import { ScheduleActions } from './schedule-actions'
import { StopList } from './stop-list'
import { useRideSheet } from './use-ride-sheet'

export const RideScreen = onOccurrence(function Ride({ item }): ReactElement {
  const { group, viewer, occurrence, ride, role } = item
  const now = useNow()
  const sheet = useRideSheet(item)
  const words = wordsFor(group)
  const series = seriesOf(group, occurrence)
  const isOn = occurrence.cancelledBy === null
  const hasRiders = ridersIn(occurrence, ride).length > 0
  const when =
    occurrence.direction === 'from'
      ? 'Collect at'
      : occurrence.timeIs === 'arrive'
        ? 'Arrive by'
        : 'Leave at'
  const [lead] = ride.crew
  const ownTime = ownTimeLine(item)

  const footer =
    role === 'driving' && ride.status !== 'completed' && isOpen(occurrence, now) ? (
      <Button
        icon="navigate"
        label={
          ride.status === 'in_progress'
            ? `Back to the ${words.ride}`
            : `Get ready to ${words.drive}`
        }
        onPress={() => router.push(carPath(item, '/drive'))}
      />
    ) : (
      mayFollow(group, viewer, occurrence, ride) && (
        <Button
          kind={ride.status === 'in_progress' ? 'primary' : 'secondary'}
          icon="live"
          label={`Track ${words.ride}`}
          onPress={() => router.push(carPath(item, '/track'))}
        />
      )
    )

  return (
    <Screen
      title={tripName(occurrence)}
      subtitle={group.info.name}
      back={`/groups/${group.id}`}
      footer={isOn && hasRiders && footer}
    >
      <OutboxNotes about={({ input }) => input.occurrenceId === occurrence.id} />
      <TripInDoubt group={group} occurrence={occurrence} />
      <Card>
        <Detail>{`${relativeDay(occurrence.date, dayAt(now, occurrence.zone))} · ${when}`}</Detail>
        <Text variant="display" style={{ marginTop: -8 }}>
          {clockAt(occurrence.at, occurrence.zone)}
        </Text>
        <Text>{`${occurrence.direction === 'to' ? 'To' : 'Home from'} ${occurrence.place.label}`}</Text>
        {ownTime ? (
          <Text variant="strong" ink="action" style={{ marginTop: -8 }}>
            {ownTime}
          </Text>
        ) : null}
        <Row wrap>
          <Chip {...rideStatus(item, now)} />
          {series && (
            <Chip
              tone="secondary"
              icon={occurrence.isException ? 'edit' : 'repeat'}
              label={
                occurrence.isException ? 'Changed for this date' : weekdayList(series.weekdays)
              }
            />
          )}
        </Row>
      </Card>
      {lead && role !== 'driving' && isOverdue(occurrence, ride, now) && (
        <Notice
          title={`The ${words.ride} has not started`}
          body="They may just have forgotten to tap Start."
        >
          <CallButton prominent group={group} viewer={viewer} userId={lead.userId} />
        </Notice>
      )}
      <ChangeReceipts item={item} now={now} />
      <SeatDecisions items={[item]} now={now} />
      {isOpen(occurrence, now) && <NoRideHome item={item} now={now} />}
      {isOn && <CarsSection item={item} now={now} />}
      {isOn && <CrewSection item={item} now={now} />}
      <RidersSection item={item} sheet={sheet} now={now} />
      <BelowTheFold>
        {isOn && hasRiders && ride.plan && (
          <Section title="Stops">
            <StopList item={item} sheet={sheet} />
          </Section>
        )}
        <LinksSection item={item} now={now} />
        <ScheduleActions item={item} />
      </BelowTheFold>
    </Screen>
  )
})
