import type { PlaceMatch, Point, TravelMode } from '@carpool/domain'

export const PROVIDER_TIMEOUT_MS = 5000

export interface Roads {
  /** Seconds between each pair. It rejects unless it has them all. */
  matrix(points: Point[], mode: TravelMode): Promise<number[][]>
  path(points: Point[], mode: TravelMode): Promise<Point[] | null>
}

export interface RoutingProvider extends Roads {
  /** False if `matrix` knows only straight lines. */
  readonly hasRoads: boolean
  search(text: string, near?: Point): Promise<PlaceMatch[]>
  close(): void
}

export function withDeadline<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new DOMException('The provider did not answer', 'TimeoutError')),
      PROVIDER_TIMEOUT_MS,
    )
    work.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}
