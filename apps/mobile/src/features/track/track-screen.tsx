import {
  type AgendaItem,
  isSharing,
  mayFollow,
  type RideEvent,
  signalOf,
  tripName,
  wordsFor,
} from '@carpool/domain'
import type { ReactElement } from 'react'
import { useNow } from '@/data/state'
import { clockAt } from '@/ui/format'
import { Icon } from '@/ui/icon'
import { Row } from '@/ui/layout'
import { Hero, Section } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { type LineStop, RouteLine } from '@/ui/route-line'
import { Screen } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { Text } from '@/ui/text'
import { MARGIN } from '@/ui/theme'
import { ToastsBelow } from '@/ui/toast'
import { CallButton } from '../groups/call-button'
import { RideMap } from '../rides/ride-map'
import { crewNames, namesOf, ownTimeLine, pathOf } from '../rides/ride-words'
import { usePosition } from '../rides/use-position'
import { useRideSheet } from '../rides/use-ride-sheet'
import { onOccurrence, type RidePage } from '../shell/subjects'
import { headlineOf, signalLine } from './headline'

/** One line for each thing that happened. Children marked together share a line. */
function timelineOf(item: AgendaItem): LineStop[] {
  const { group, occurrence, ride, ownRiders } = item
  const words = wordsFor(group)
  const events = ride.events.filter(
    ({ type, childId }) => type !== 'approaching' || ownRiders.some((it) => it.childId === childId),
  )
  const together = (event: RideEvent): RideEvent[] =>
    events.filter(({ type, at }) => type === event.type && at === event.at)

  return events
    .filter((event) => together(event)[0] === event)
    .sort((a, b) => a.at - b.at)
    .map((event) => {
      const names = namesOf(
        item,
        together(event).flatMap(({ childId }) => childId ?? []),
      )
      const titles: Record<RideEvent['type'], string> = {
        started: `${crewNames(item)} started the ${words.ride}`,
        approaching: `Approaching ${names}'s stop`,
        picked_up: `${names} ${words.pickedUp.toLowerCase()}`,
        dropped_off: `${names} ${words.droppedOff.toLowerCase()}`,
        absent: `${names} absent`,
        ended: `The ${words.ride} ended`,
      }
      const tone =
        event.type === 'absent'
          ? 'attention'
          : event.type === 'dropped_off' || event.type === 'ended'
            ? 'done'
            : 'action'
      return {
        key: event.id,
        time: clockAt(event.at, occurrence.zone),
        title: titles[event.type],
        reached: true,
        tone,
      }
    })
}

export function Track({ item, greeting }: RidePage): ReactElement {
  const { group, viewer, occurrence, ride } = item
  const now = useNow(1000)
  const position = usePosition(item, now)
  const sheet = useRideSheet(item)
  const words = wordsFor(group)
  const sharing = isSharing(occurrence, ride, now)
  const follows = mayFollow(group, viewer, occurrence, ride)
  const { title, detail, tone } = headlineOf(item, position, now)
  const [lead] = ride.crew

  return (
    <Screen
      title={`Track ${words.ride}`}
      subtitle={tripName(occurrence)}
      back={greeting ? undefined : pathOf(item)}
      actions={lead && <CallButton group={group} viewer={viewer} userId={lead.userId} />}
    >
      <ToastsBelow lift={MARGIN} />
      {greeting}
      {ride.status === 'scheduled' ? (
        <Empty
          icon="live"
          title={
            occurrence.cancelledBy === null
              ? `Tracking starts when the ${words.driver} starts the ${words.ride}`
              : `This ${words.ride} is cancelled`
          }
          body={[ownTimeLine(item), 'Location is shared only while it is under way.']
            .filter(Boolean)
            .join('. ')}
        />
      ) : (
        <>
          <Hero tone={tone}>
            <Text variant="display" heading={2} aria-live="polite">
              {title}
            </Text>
            {detail ? <Text>{detail}</Text> : null}
            {sharing && follows && (
              <Row gap={6}>
                <Icon name={signalOf(position, now) === 'live' ? 'live' : 'offline'} size={16} />
                <Text variant="detail">{signalLine(position, now)}</Text>
              </Row>
            )}
          </Hero>
          {sharing && follows && (
            <RideMap item={item} sheet={sheet} position={position} now={now} />
          )}
          {sharing && !follows && (
            <Notice
              tone="secondary"
              icon="shield"
              title={`Only welcomed families on this ${words.ride} see where it is`}
            />
          )}
          {!sharing && (
            <Notice
              tone="secondary"
              icon="shield"
              title="Location sharing has stopped"
              body="No position was kept."
            />
          )}
          {ride.events.length > 0 && (
            <Section title="Timeline">
              <RouteLine label="Timeline" stops={timelineOf(item)} />
            </Section>
          )}
        </>
      )}
    </Screen>
  )
}

export const TrackScreen = onOccurrence(Track)
