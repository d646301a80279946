import { z } from 'zod'
import { tripName } from '../alerts/words'
import { field, type Occurrence } from '../model'
import { sharesOf } from './shares'
import { ledgerEntryOf } from './standings'

/** A completed trip, as the numbers on the Fairness tab count it. It names no person or place. */
export const historyEntry = z.object({
  id: field.id,
  at: field.instant,
  date: field.day,
  time: field.time,
  title: z.string(),
  drives: z.array(z.object({ familyId: field.id, ridersCarried: z.number() })),
  shares: z.record(z.string(), z.number()),
})
export type HistoryEntry = z.infer<typeof historyEntry>

export function historyEntryOf(occurrence: Occurrence): HistoryEntry {
  const { id, at, date, time } = occurrence
  const { weights, drives } = ledgerEntryOf(occurrence)
  const shares = [...sharesOf(weights, drives.length)].map(([familyId, share]) => [
    familyId,
    share.valueOf(),
  ])
  return {
    id,
    at,
    date,
    time,
    title: tripName(occurrence),
    drives,
    shares: Object.fromEntries(shares),
  }
}
