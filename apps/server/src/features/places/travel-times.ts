import {
  MINUTE_MS,
  type Point,
  straightLineMatrix,
  type TravelMode,
  type TravelTimes,
} from '@carpool/domain'
import { LRUCache } from 'lru-cache'
import { type RoutingProvider, withDeadline } from '../../adapters/geo'

const MAX_LEGS = 200_000
const MAX_ROUTED_POINTS = 50
const RETRY_FAILED_MS = 10 * MINUTE_MS

const pointKey = ({ lat, lng }: Point): string => `${lat},${lng}`

/**
 * Answers at once, from road times that it has or from straight lines. What it lacks it asks the
 * router for in the background, so a slow router holds nothing up.
 */
export class TravelTimesCache {
  private readonly legs = new LRUCache<string, number>({ max: MAX_LEGS })
  private readonly failedAt = new LRUCache<string, number>({ max: 10_000 })
  private readonly asking = new Map<string, { groupIds: Set<string>; done: Promise<void> }>()
  /** Called with the groups whose plans can now be improved, or must fall back. */
  onAnswer: (groupIds: string[]) => Promise<void> = async () => {}

  constructor(private readonly routing: RoutingProvider) {}

  lookUp(points: Point[], mode: TravelMode, groupId: string): TravelTimes {
    const straight = (source: TravelTimes['source']): TravelTimes => ({
      source,
      seconds: straightLineMatrix(points, mode),
    })
    if (!this.routing.hasRoads || points.length > MAX_ROUTED_POINTS) return straight('estimate')

    const keys = points.map(pointKey)
    const legKeys = keys.map((from) => keys.map((to) => `${mode} ${from} ${to}`))
    const seconds = legKeys.map((row) => row.map((key) => this.legs.get(key)))
    if (seconds.every((row): row is number[] => !row.includes(undefined)))
      return { source: 'roads', seconds }

    const question = `${mode} ${keys.join(' ')}`
    const failedAt = this.failedAt.get(question)
    if (failedAt === undefined || Date.now() - failedAt > RETRY_FAILED_MS) {
      const asking = this.asking.get(question) ?? {
        groupIds: new Set<string>(),
        done: this.ask(question, points, mode, legKeys),
      }
      this.asking.set(question, asking)
      asking.groupIds.add(groupId)
    }
    return straight(failedAt === undefined ? 'awaited' : 'fallback')
  }

  async idle(): Promise<void> {
    while (this.asking.size > 0)
      await Promise.all([...this.asking.values()].map(({ done }) => done))
  }

  private async ask(
    question: string,
    points: Point[],
    mode: TravelMode,
    legKeys: string[][],
  ): Promise<void> {
    const seconds = await withDeadline(this.routing.matrix(points, mode)).catch(() => undefined)
    if (!seconds) this.failedAt.set(question, Date.now())
    seconds?.forEach((row, from) => {
      for (const [to, cell] of row.entries()) this.legs.set(legKeys[from]?.[to] ?? '', cell)
    })
    const groupIds = [...(this.asking.get(question)?.groupIds ?? [])]
    await this.onAnswer(groupIds).finally(() => this.asking.delete(question))
  }
}
