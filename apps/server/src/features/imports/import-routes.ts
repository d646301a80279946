import { type CalendarSource, IMPORTS } from '@carpool/contract'
import {
  earlierFeed,
  type GroupSubject,
  importTrips,
  isRefusal,
  knownPlace,
  mustOrganise,
  NO_SUCH_FEED,
  onGroup,
  type Refusal,
  settle,
  type World,
} from '@carpool/domain'
import { readTitle } from '../../adapters/calendar/event-text'
import { JOB } from '../../engine/engine'
import type { Caller, Router } from '../../http/router'
import type { Services } from '../../services'
import { dueFeeds } from './due-feeds-store'
import { FeedReader } from './feed-reader'

const FEEDS_AT_ONCE = 8

const linkOf = (source: CalendarSource): string | null => ('url' in source ? source.url : null)

function organising(world: World, groupId: string): GroupSubject | Refusal {
  const subject = onGroup.resolve(world, { groupId })
  return isRefusal(subject) ? subject : (mustOrganise(subject) ?? subject)
}

/** The calls that read someone else's calendar, and the job that keeps reading its link. */
export function importRoutes(router: Router, services: Services): void {
  const { engine, attempts, jobs, db, clock, log } = services
  const reader = new FeedReader(services)

  /** Nothing is fetched or parsed for anyone but an organiser, and only so often. */
  async function asOrganiser<Result>(
    { actor, userId }: Caller,
    groupId: string,
    work: (subject: GroupSubject) => Promise<Result | Refusal>,
  ): Promise<Result | Refusal> {
    const subject = await engine.read(actor, (world) => organising(world, groupId))
    if (isRefusal(subject)) return subject
    const everyTry = (): boolean => true
    return attempts.limit({ calendarByAccount: userId }, () => work(subject), everyTry)
  }

  router.signedIn(IMPORTS.preview, ({ groupId, source, sheet }, caller) =>
    asOrganiser(caller, groupId, async ({ group }) => {
      const calendar = await reader.read(source, group.info.zone, sheet)
      if (isRefusal(calendar)) return calendar
      const earlier = earlierFeed(group, linkOf(source), calendar.events, clock.now())
      return {
        events: calendar.events
          .filter(({ cancelled }) => !cancelled)
          .map((event) => ({ event, place: knownPlace(group, event) })),
        problems: calendar.problems,
        sheet: calendar.sheet ?? null,
        updates: earlier
          ? {
              feedId: earlier.source.id,
              settings: earlier.source.settings,
              isWhole: earlier.isWhole,
            }
          : null,
      }
    }),
  )

  router.signedIn(IMPORTS.trips, ({ groupId, source, sheet, settings }, caller) =>
    asOrganiser(caller, groupId, async ({ group }) => {
      const calendar = await reader.readWhole(source, group.info.zone, sheet)
      if (isRefusal(calendar)) return calendar
      const url = linkOf(source)
      const name = readTitle(calendar.name ?? ('name' in source ? source.name : 'Calendar')).summary
      // A linked sheet may later hold only dates that prove no order.
      const kept = {
        ...sheet,
        ...(calendar.sheet?.dateOrder && { dateOrder: calendar.sheet.dateOrder }),
      }
      const outcome = await engine.perform(caller.actor, (world) => {
        const subject = organising(world, groupId)
        if (isRefusal(subject)) return subject
        const done = importTrips(subject, { name, url, sheet: kept, settings }, calendar)
        if (!isRefusal(done)) settle(world)
        return done
      })
      if (isRefusal(outcome)) return outcome
      const feedId = outcome.id ?? ''
      const feed = await engine.read(JOB, (world) => world.findGroup(groupId)?.feeds[feedId])
      return { feedId, waiting: feed?.waiting ?? 0 }
    }),
  )

  router.signedIn(IMPORTS.check, ({ groupId, feedId }, caller) =>
    asOrganiser(caller, groupId, async ({ group }) => {
      if (!group.feeds[feedId]) return NO_SUCH_FEED
      await reader.refresh(groupId, feedId)
      return {}
    }),
  )

  async function poll({ groupId, feedId }: { groupId: string; feedId: string }): Promise<void> {
    try {
      await reader.refresh(groupId, feedId)
    } catch (err) {
      log.error({ err, feedId }, 'feed failed')
      await reader.noteTrouble(groupId, feedId, 'Something went wrong on our side.')
    }
  }

  jobs.add('fetch-feeds', '* * * * *', async () => {
    const startedAt = clock.now()
    while (!jobs.stopping) {
      const due = await dueFeeds(db, startedAt, FEEDS_AT_ONCE)
      if (due.length === 0) return
      await Promise.all(due.map(poll))
    }
  })
}
