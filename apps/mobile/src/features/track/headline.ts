import {
  type AgendaItem,
  doorOf,
  isOrAre,
  type LivePosition,
  MINUTE_MS,
  needsClosing,
  type Rider,
  signalOf,
  stopsLeft,
  wordsFor,
} from '@carpool/domain'
import { age, clockAt, duration } from '@/ui/format'
import type { Tone } from '@/ui/theme'
import { crewNames, namesOf } from '../rides/ride-words'

export interface Headline {
  title: string
  detail?: string
  tone: Tone
}

/** How fresh the position is. An old one never passes for live. */
export function signalLine(position: LivePosition | undefined, now: number): string {
  const seen = position?.car ? `Last seen ${age(now - position.car.at)}.` : ''
  const lines = {
    live: `Live, updated ${age(now - (position?.car?.at ?? now))}.`,
    weak: `Weak signal. ${seen}`,
    lost: `No signal. ${seen}`,
    waiting: 'No location has reached you yet.',
  }
  return lines[signalOf(position, now)].trim()
}

/** A started ride in one sentence, from the side of the viewer's own children. */
export function headlineOf(
  item: AgendaItem,
  position: LivePosition | undefined,
  now: number,
): Headline {
  const { group, occurrence, ride, ownRiders } = item
  const driver = crewNames(item)
  const words = wordsFor(group)
  const having = (state: Rider['state']): string[] =>
    ownRiders.filter((it) => !it.withdrawn && it.state === state).map(({ childId }) => childId)
  const [expected, onBoard, arrived, absent] = [
    having('expected'),
    having('picked_up'),
    having('dropped_off'),
    having('absent'),
  ]
  const etaAt = (stopId = ''): number | undefined =>
    signalOf(position, now) === 'live' ? position?.arrivals[stopId] : undefined
  const clock = (at: number): string => clockAt(at, occurrence.zone)

  if (arrived.length > 0 && expected.length + onBoard.length === 0) {
    const at = Math.max(
      ...ride.events
        .filter((it) => it.type === 'dropped_off' && arrived.includes(it.childId ?? ''))
        .map((it) => it.at),
    )
    return {
      title: `${namesOf(item, arrived)} arrived at ${clock(at)}`,
      detail: `With ${driver}.`,
      tone: 'done',
    }
  }
  if (absent.length > 0 && expected.length + onBoard.length === 0) {
    return {
      title: `${namesOf(item, absent)} ${isOrAre(absent)} marked absent`,
      detail: `${driver} did not collect them.`,
      tone: 'attention',
    }
  }
  if (ride.status === 'completed')
    return {
      title: `The ${words.ride} is over`,
      detail: expected.length + onBoard.length > 0 ? 'No drop-off was recorded.' : undefined,
      tone: 'secondary',
    }
  if (needsClosing(occurrence, ride, now))
    return {
      title: `The ${words.ride} was never ended`,
      detail: 'No drop-off was recorded, and its location is no longer shared.',
      tone: 'attention',
    }

  const [waiting] = expected
  const [riding] = onBoard
  const home = occurrence.direction === 'from'
  if (waiting && !home) {
    const eta = etaAt(doorOf(ride, waiting)?.id)
    const away =
      eta === undefined
        ? 'is on the way'
        : eta - now < MINUTE_MS / 2
          ? 'is at your stop'
          : `is ${duration(eta - now)} away`
    return {
      title: `${driver} ${away}`,
      detail: eta === undefined ? undefined : `At your stop at about ${clock(Math.max(eta, now))}.`,
      tone: 'action',
    }
  }
  const child = riding ?? waiting
  const eta = etaAt(
    home && child ? doorOf(ride, child)?.id : stopsLeft(occurrence, ride).at(-1)?.id,
  )
  const detail =
    eta === undefined
      ? undefined
      : `${home && child && doorOf(ride, child)?.place === 'door' ? 'Home' : 'Arriving'} at about ${clock(Math.max(eta, now))}.`
  if (riding)
    return {
      title: `${namesOf(item, onBoard)} ${isOrAre(onBoard)} ${words.onBoard}`,
      detail,
      tone: 'action',
    }
  return {
    title: waiting
      ? `${driver} is collecting ${namesOf(item, expected)}`
      : `${driver} is on the way`,
    detail,
    tone: 'action',
  }
}
