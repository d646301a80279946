import { setImmediate } from 'node:timers/promises'
import {
  MINUTE_MS,
  type Point,
  pointKey,
  straightLineMatrix,
  type TravelMode,
  type TravelTimes,
} from '@carpool/domain'
import { LRUCache } from 'lru-cache'
import { type RoutingProvider, withDeadline } from '../../adapters/geo'

const MAX_LEGS = 200_000
const MAX_ROUTED_POINTS = 50
const RETRY_FAILED_MS = 10 * MINUTE_MS

interface Question {
  points: Point[]
  mode: TravelMode
}

const keyOf = ({ points, mode }: Question): string => `${mode} ${points.map(pointKey).join(' ')}`

function legKeysOf({ points, mode }: Question): string[][] {
  const keys = points.map(pointKey)
  return keys.map((from) => keys.map((to) => `${mode} ${from} ${to}`))
}

/**
 * Answers at once, from road times that it has or from straight lines. What it lacks it asks the
 * router for in the background, so a slow router holds nothing up. A group asks one question at a
 * time, so that a whole new season does not queue ahead of another group's ride.
 */
export class TravelTimesCache {
  private readonly legs = new LRUCache<string, number>({ max: MAX_LEGS })
  private readonly failedAt = new LRUCache<string, number>({ max: 10_000 })
  private readonly asking = new Map<string, { open: Map<string, Question>; done: Promise<void> }>()
  private stopped = false
  /** Called with a group whose plans can now be improved, or must fall back. */
  onAnswer: (groupId: string) => Promise<void> = async () => {}

  constructor(private readonly routing: Pick<RoutingProvider, 'hasRoads' | 'matrix'>) {}

  lookUp(points: Point[], mode: TravelMode, groupId: string): TravelTimes {
    const straight = (source: TravelTimes['source']): TravelTimes => ({
      source,
      seconds: straightLineMatrix(points, mode),
    })
    if (!this.routing.hasRoads || points.length > MAX_ROUTED_POINTS) return straight('estimate')
    const question = { points, mode }
    const seconds = this.known(question)
    if (seconds) return { source: 'roads', seconds }

    const failedAt = this.failedAt.get(keyOf(question))
    if (failedAt === undefined || Date.now() - failedAt > RETRY_FAILED_MS) {
      const open = this.asking.get(groupId)?.open ?? new Map<string, Question>()
      open.set(keyOf(question), question)
      if (!this.asking.has(groupId))
        this.asking.set(groupId, { open, done: this.answer(groupId, open) })
    }
    return straight(failedAt === undefined ? 'awaited' : 'fallback')
  }

  async idle(): Promise<void> {
    while (this.asking.size > 0)
      await Promise.all([...this.asking.values()].map(({ done }) => done))
  }

  /** What is left unasked comes up again when its group is next tended. */
  stop(): Promise<void> {
    this.stopped = true
    return this.idle()
  }

  private known(question: Question): number[][] | undefined {
    const seconds = legKeysOf(question).map((row) => row.map((key) => this.legs.get(key)))
    return seconds.every((row): row is number[] => !row.includes(undefined)) ? seconds : undefined
  }

  private async answer(groupId: string, open: Map<string, Question>): Promise<void> {
    try {
      // The command that asked has yet to ask the rest of its questions.
      await setImmediate()
      while (open.size > 0 && !this.stopped) {
        await this.askInTurn(open)
        await this.onAnswer(groupId)
      }
    } finally {
      this.asking.delete(groupId)
    }
  }

  /** One silence fails the rest, which would otherwise each wait their turn to hear nothing. */
  private async askInTurn(open: Map<string, Question>): Promise<void> {
    const close = (key: string, question: Question): void => {
      if (!this.known(question)) this.failedAt.set(key, Date.now())
      open.delete(key)
    }
    const shortestFirst = [...open].sort(([, a], [, b]) => a.points.length - b.points.length)
    for (const [key, question] of shortestFirst) {
      const asked = this.known(question) ? undefined : withDeadline(this.ask(question))
      const isSilent = await asked?.catch((error: Error) => error.name === 'TimeoutError')
      if (isSilent || this.stopped) {
        for (const rest of open) close(...rest)
        return
      }
      close(key, question)
    }
  }

  /** An answer that comes too late is still kept, for the next time. */
  private async ask(question: Question): Promise<void> {
    const seconds = await this.routing.matrix(question.points, question.mode)
    for (const [from, row] of legKeysOf(question).entries())
      for (const [to, key] of row.entries()) this.legs.set(key, seconds[from]?.[to])
  }
}
