import {
  type AgendaItem,
  adultName,
  asksForCover,
  dayAt,
  HOUR_MS,
  idsOf,
  isAhead,
  isOverdue,
  isSharing,
  needsClosing,
  nextToCover,
  ridersIn,
  tripName,
  wordsFor,
} from '@carpool/domain'
import { router } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { act, can } from '@/data/commands'
import { Button } from '@/ui/button'
import { clockAt, relativeDay } from '@/ui/format'
import { Row, Stack } from '@/ui/layout'
import { Hero } from '@/ui/list'
import { Text } from '@/ui/text'
import type { Tone } from '@/ui/theme'
import { CallButton } from '../groups/call-button'
import { doorLine } from '../homes/door-line'
import { takeRide } from '../rides/ride-actions'
import { RideMenu } from '../rides/ride-row'
import {
  carPath,
  countdown,
  crewNames,
  isUncovered,
  namesOf,
  ownRiding,
  ownTimeLine,
  plannedClock,
  riderNames,
  roleLine,
} from '../rides/ride-words'
import { usePosition } from '../rides/use-position'
import { headlineOf, signalLine } from '../track/headline'

const involvesMe = (item: AgendaItem): boolean =>
  item.role === 'driving' || ownRiding(item).length > 0

/** The one ride that matters most now: what is under way, then what has gone wrong, then what is next. */
export function leadingItem(
  items: AgendaItem[],
  soon: AgendaItem[],
  now: number,
): AgendaItem | undefined {
  const mine = items.filter(
    (it) =>
      involvesMe(it) &&
      it.occurrence.cancelledBy === null &&
      ridersIn(it.occurrence, it.ride).length > 0,
  )
  const ahead = mine.filter(({ occurrence, ride }) => isAhead(occurrence, ride, now))
  return (
    mine.find(
      ({ occurrence, ride, role }) => role === 'driving' && isSharing(occurrence, ride, now),
    ) ??
    mine.find(({ occurrence, ride }) => isSharing(occurrence, ride, now)) ??
    ahead.find(({ at }) => Math.abs(at - now) < HOUR_MS) ??
    soon.find((it) => isUncovered(it, now)) ??
    mine.find(
      ({ occurrence, ride, role }) => role === 'driving' && needsClosing(occurrence, ride, now),
    ) ??
    ahead.find(({ at }) => at > now)
  )
}

interface Lead {
  tone: Tone
  title: string
  line?: string
  buttons: ReactNode
}

function useLead(item: AgendaItem, now: number): Lead {
  const { group, viewer, occurrence, ride, role, at } = item
  const position = usePosition(item, now)
  const ids = idsOf(occurrence, ride)
  const words = wordsFor(group)
  const open = (
    label: string,
    page = '',
    kind: 'primary' | 'secondary' = 'primary',
  ): ReactElement => (
    <Button grow kind={kind} label={label} onPress={() => router.push(carPath(item, page))} />
  )
  const [lead] = ride.crew

  if (ride.status === 'in_progress' && role === 'driving') {
    return needsClosing(occurrence, ride, now)
      ? {
          tone: 'attention',
          title: `Is your ${words.ride} over?`,
          line: 'It was left running, and needs closing.',
          buttons: open(`Open ${words.ride}`, '/drive'),
        }
      : {
          tone: 'action',
          title: `You're ${words.driving}`,
          buttons: open(`Back to the ${words.ride}`, '/drive'),
        }
  }
  if (ride.status === 'in_progress') {
    const { detail, ...headline } = headlineOf(item, position, now)
    return {
      ...headline,
      line: detail ?? signalLine(position, now),
      buttons: open(`Track ${words.ride}`, '/track'),
    }
  }
  if (isUncovered(item, now)) {
    const isMine = asksForCover(ride, viewer.userId)
    const covered = nextToCover(ride)
    const title = isMine
      ? 'Asking for cover'
      : covered
        ? `${adultName(group, covered.userId)} can't ${words.drive}`
        : lead
          ? 'Another adult is needed'
          : `No ${words.driver} yet`
    const line = isMine
      ? `It is still your ${words.ride} until someone takes it.`
      : `Someone is needed for ${riderNames(item, ridersIn(occurrence, ride))}.`
    const canTake = can('takeRide', ids)
    return {
      tone: 'attention',
      title,
      line,
      buttons: (
        <>
          {canTake && <Button grow label={`I'll ${words.drive}`} onPress={() => takeRide(item)} />}
          {open('Details', '', canTake ? 'secondary' : 'primary')}
        </>
      ),
    }
  }
  if (role === 'driving') {
    const unconfirmed =
      !can('startRide', ids) &&
      ride.crew.some((it) => it.userId === viewer.userId && !it.confirmedAt)
    return {
      tone: isOverdue(occurrence, ride, now) ? 'attention' : 'action',
      title: `You ${words.drive} at ${clockAt(at, occurrence.zone)}`,
      line: `${countdown('Leave', at, now)} You take ${riderNames(item, ridersIn(occurrence, ride))}.`,
      buttons: (
        <>
          {unconfirmed && (
            <Button grow icon="check" label="Confirm" onPress={() => act('confirmRide', ids)} />
          )}
          {open(`Open ${words.ride}`, '/drive', unconfirmed ? 'secondary' : 'primary')}
        </>
      ),
    }
  }
  if (lead && isOverdue(occurrence, ride, now)) {
    const buttons = (
      <>
        <CallButton prominent group={group} viewer={viewer} userId={lead.userId} />
        {open('Details', '', 'secondary')}
      </>
    )
    return {
      tone: 'attention',
      title: `${crewNames(item)} has not set off`,
      line: 'They may just have forgotten to tap Start.',
      buttons,
    }
  }
  if (viewer.welcomedFamilyIds.length === 0) {
    return {
      tone: 'attention',
      title: roleLine(item),
      line: 'Ask an organiser to welcome you, to see when and where to be ready.',
      buttons: open('Details'),
    }
  }
  const when = ownTimeLine(item) ?? `Pickup at ${plannedClock(item, at)}`
  return {
    tone: 'action',
    title: `${namesOf(item, ownRiding(item))}: ${when.replace(/^./, (it) => it.toLowerCase())}`,
    line: [doorLine(item), `With ${crewNames(item)}`, countdown('Pickup', at, now)]
      .filter(Boolean)
      .join('. '),
    buttons: open('Details'),
  }
}

export function LeadCard({ item, now }: { item: AgendaItem; now: number }): ReactElement {
  const { tone, title, line, buttons } = useLead(item, now)
  const { occurrence } = item
  return (
    <Hero tone={tone}>
      <Row style={{ alignItems: 'flex-start', marginBottom: -4 }}>
        <Text variant="label" style={{ flex: 1 }}>
          {`${relativeDay(occurrence.date, dayAt(now, occurrence.zone))}, ${clockAt(occurrence.at, occurrence.zone)} · ${tripName(occurrence)}`}
        </Text>
        <Stack style={{ margin: -14, marginLeft: 0 }}>
          <RideMenu item={item} now={now} />
        </Stack>
      </Row>
      <Text variant="display" heading={2}>
        {title}
      </Text>
      {line ? <Text>{line}</Text> : null}
      <Row wrap style={{ marginTop: 4 }}>
        {buttons}
      </Row>
    </Hero>
  )
}
