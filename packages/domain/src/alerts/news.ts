import type { AlertTopic, Occurrence } from '../model'

/** One thing that changed about one occurrence, and who should hear of it. */
export interface News {
  occurrence: Occurrence
  userIds: string[]
  topic: AlertTopic
  title: string
  /** What several of these at once are called: "3 rides cancelled". */
  summary: string
  body(ride: string, locale: string): string
  /** Whether everyone on the ride needs to have seen it. */
  major?: true
  /** Its body holds a time to act on, which a summary of many changes must not lose. */
  givesTime?: true
  /** The ride was about to leave before it was moved. */
  wasImminent?: boolean
}
