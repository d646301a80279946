import type { Point } from '@carpool/domain'
import type { IconName } from '@/ui/icon'
import type { Tone } from '@/ui/theme'

export interface MapStop {
  id: string
  point: Point
  /** Drawn on the marker. */
  mark: number | IconName
  /** Fills the marker in. */
  tone?: Tone
}

export interface MapProps {
  /** What the map shows, in words. */
  description: string
  height: number
  stops: MapStop[]
  route?: Point[]
  car?: Point & { heading: number | null; stale: boolean }
  /** What to show instead of fitting the stops and the car. */
  focus?: { centre: Point; metres: number }
  onPick?(point: Point): void
  /** The web map's style. Without one it draws on a plain ground. */
  styleUrl?: string
}
