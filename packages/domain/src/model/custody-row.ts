import { z } from 'zod'
import { day, id, time, weekdays } from './fields'

/** Where a child spends each night. The nights that are not `familyId`'s are the other home's. */
export const custodyPattern = z.object({
  kind: z.enum(['weekdays', 'alternate_weeks', 'two_two_three']),
  /** The home that has `weekdays`, or whose turn begins on `startDate`. */
  familyId: id,
  weekdays,
  startDate: day,
  /** From this time of day the child is with the home that has the coming night. */
  changeover: time,
})
export type CustodyPattern = z.infer<typeof custodyPattern>

/** One home's side of a custody: its own record of the child, and its name for the other to see. */
const custodyHome = z.object({ familyId: id, childId: id, name: z.string() })
export type CustodyHome = z.infer<typeof custodyHome>

/** Says that two families' records are one child. Both hold it, and it is all that they share. */
export const custodyRow = z.object({
  id,
  firstFamilyId: id,
  secondFamilyId: id,
  homes: z.array(custodyHome),
  pattern: custodyPattern,
  /** Single nights that depart from the pattern: the home's family id, by date. */
  overrides: z.record(z.string(), id),
})
export type Custody = z.infer<typeof custodyRow>

/** How a trip treats a child when it falls in the time of the home that the group does not list first. */
export const dayHome = z.object({
  /** Whose door it uses, and whom it counts for. */
  familyId: id,
  /** Other than `usual`, the child is with a home that is not in the group. */
  seat: z.enum(['usual', 'undecided', 'kept']),
})
export type DayHome = z.infer<typeof dayHome>
