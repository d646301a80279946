import {
  type AgendaItem,
  departureOf,
  idsOf,
  isSharing,
  stopAtHand,
  tripName,
  wordsFor,
} from '@carpool/domain'
import { Redirect, router } from 'expo-router'
import { type ReactElement, useEffect } from 'react'
import { client } from '@/data/client'
import { act, can } from '@/data/commands'
import { useNow } from '@/data/state'
import { keepAwake } from '@/platform/driving-aids'
import { location } from '@/platform/location'
import { BelowTheFold } from '@/ui/below-the-fold'
import { Button } from '@/ui/button'
import { useIsCramped } from '@/ui/cramped'
import { clockAt } from '@/ui/format'
import { Card, Hero } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { Detail, Text } from '@/ui/text'
import { RideMap } from '../rides/ride-map'
import { countdown, namesOf, pathOf, riderStatus } from '../rides/ride-words'
import { usePosition } from '../rides/use-position'
import { useRideSheet } from '../rides/use-ride-sheet'
import { OutboxNotes } from '../shell/outbox-notes'
import { onOccurrence, type RidePage } from '../shell/subjects'
import { audienceLine, SharingNotice } from './location-consent'
import { lastMark, undo, unlessDoubleTap } from './marks'
import { NextStop, StopButton } from './next-stop'
import { Register } from './register'
import { StartButton, useStart } from './start-ride'
import { StopOrder } from './stop-order'

function UndoButton({ item }: { item: AgendaItem }): ReactElement | null {
  const cramped = useIsCramped()
  const last = lastMark(item)
  const rider = item.occurrence.riders.find(({ childId }) => childId === last?.childIds[0])
  if (!last || !rider) return null
  const label = `Undo: ${namesOf(item, last.childIds)} ${riderStatus(item, rider).label.toLowerCase()}`
  return (
    <Button
      kind="quiet"
      icon="undo"
      label={cramped ? 'Undo' : label}
      spoken={label}
      onPress={() =>
        unlessDoubleTap(() => undo(idsOf(item.occurrence, item.ride), last.childIds, last.mark))
      }
    />
  )
}

export function Drive({ item, greeting }: RidePage): ReactElement {
  const { group, occurrence, ride, role } = item
  const ids = idsOf(occurrence, ride)
  const now = useNow(2000)
  const sheet = useRideSheet(item)
  const position = usePosition(item, now)
  const words = wordsFor(group)
  const running = ride.status === 'in_progress'
  const sharing = isSharing(occurrence, ride, now)
  const start = useStart(item)
  const held = start.phase === 'held'
  const stop = running || held ? stopAtHand(occurrence, ride, position?.atStopId) : undefined
  const frame = {
    title: tripName(occurrence),
    subtitle: running ? undefined : group.info.name,
    back: greeting ? undefined : pathOf(item),
  }
  const onTheRoad = sharing || held
  useEffect(() => (onTheRoad ? keepAwake() : undefined), [onTheRoad])

  if (role !== 'driving') return <Redirect href={pathOf(item)} />
  if (ride.status === 'completed') {
    return (
      <Screen {...frame}>
        <Empty
          icon="done"
          title="All done. Thank you!"
          body="Your location is no longer shared, and this turn counts for your family."
        >
          <Button label="Back to Today" onPress={() => router.dismissTo('/')} />
        </Empty>
      </Screen>
    )
  }

  const leavesAt = departureOf(occurrence, ride)
  const footer = running ? (
    (stop || lastMark(item)) && (
      <>
        <UndoButton item={item} />
        {stop ? (
          <StopButton item={item} stop={stop} />
        ) : (
          <Button huge disabled icon="done" label="No stops left" onPress={() => {}} />
        )}
      </>
    )
  ) : (
    <StartButton item={item} {...start} />
  )

  return (
    <Screen {...frame} footer={footer}>
      {greeting}
      <OutboxNotes refusedOnly about={({ input }) => input.rideId === ride.id} />
      {!running && !held && (
        <Card>
          <Text
            variant="display"
            heading={2}
          >{`Leave at ${clockAt(leavesAt, occurrence.zone)}`}</Text>
          <Text ink="secondary">{countdown('Leave', leavesAt, now)}</Text>
        </Card>
      )}
      {can('closeRide', ids) && (
        <Notice
          title="This ride was left running"
          body="Its location is no longer shared. Mark what happened, or close it as it is."
        >
          <Button kind="quiet" label="Close this ride" onPress={() => act('closeRide', ids)} />
        </Notice>
      )}
      {stop && <NextStop item={item} stop={stop} sheet={sheet} />}
      {can('endRide', ids) && (
        <Hero tone="done">
          <Text variant="display" heading={2}>
            Everyone is accounted for
          </Text>
          <Button
            icon="flag"
            label={`End ${words.ride}`}
            onPress={() => void act('endRide', { ...ids, at: client.now() })}
          />
        </Hero>
      )}
      {sharing && <SharingNotice item={item} position={position} now={now} />}
      {running && group.info.type === 'walk' && <Register item={item} sheet={sheet} />}
      <RideMap item={item} sheet={sheet} position={position} now={now} />
      <StopOrder item={item} sheet={sheet} large={greeting !== undefined} />
      <BelowTheFold>
        {(!running || group.info.type !== 'walk') && <Register item={item} sheet={sheet} />}
        {can('undoStart', ids) && (
          <Button
            kind="quiet"
            icon="undo"
            label="I started by mistake"
            onPress={() => act('undoStart', ids)}
          />
        )}
        <Detail>
          {`During the ${words.ride}, your location goes to ${audienceLine(item)}.`}
          {!location.worksInBackground &&
            ' Keep this page open: a browser shares nothing while it is hidden.'}
        </Detail>
      </BelowTheFold>
    </Screen>
  )
}

export const DriveScreen = onOccurrence(Drive)
