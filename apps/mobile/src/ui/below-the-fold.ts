import { type ReactNode, useDeferredValue } from 'react'

// What lies out of sight as a screen opens need not hold up its first frame. React adds it next.

export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children
}

/** As many rows as fill a screen, and then all of them. */
export function useScreenfulFirst<Item>(items: Item[], screenful: number): Item[] {
  return useDeferredValue(true, items.length <= screenful) ? items : items.slice(0, screenful)
}
