import type { AgendaItem, Mark, RideIds } from '@carpool/domain'
import { client } from '@/data/client'
import { act } from '@/data/commands'
import { tick } from '@/platform/driving-aids'

/** The next stop takes the button's place at once, so a second tap this soon is the same tap. */
const DOUBLE_TAP_MS = 700

let lastTapAt = 0

export function mark(ids: RideIds, childIds: string[], mark: Mark): void {
  void act('markRiders', { ...ids, childIds, mark, at: client.now() })
  tick()
}

export function unlessDoubleTap(action: () => void): void {
  if (Math.abs(Date.now() - lastTapAt) < DOUBLE_TAP_MS) return
  lastTapAt = Date.now()
  action()
}

export function undo(ids: RideIds, childIds: string[], mark: Mark): void {
  void act('undoMark', { ...ids, childIds, mark })
}

/** The children of the latest tap. */
export function lastMark({ ride }: AgendaItem): { mark: Mark; childIds: string[] } | undefined {
  const marks = ride.events.filter(
    ({ type, childId }) => childId !== null && type !== 'approaching',
  )
  const last = marks.at(-1)
  const together = marks.filter(({ type, at }) => type === last?.type && at === last.at)
  return (
    last && { mark: last.type as Mark, childIds: together.flatMap(({ childId }) => childId ?? []) }
  )
}
