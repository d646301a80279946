import type { CalendarSource } from '@carpool/contract'
import {
  addDays,
  dayAt,
  HORIZON_DAYS,
  invalid,
  isRefusal,
  noteFeedTrouble,
  type Refusal,
  refreshFeed,
  type SheetChoices,
  settle,
} from '@carpool/domain'
import type { Dispatcher } from 'undici'
import { CalendarError, MAX_CALENDAR_BYTES } from '../../adapters/calendar/calendar-error'
import { type Calendar, openQuestion, readCalendar } from '../../adapters/calendar/read-calendar'
import { JOB } from '../../engine/engine'
import type { Services } from '../../services'

/** Reads links and files for a group, always outside a transaction. */
export class FeedReader {
  private agent: Dispatcher | undefined

  constructor(private readonly services: Services) {}

  /** The coming year of a link or a file. */
  async read(
    source: CalendarSource,
    zone: string,
    sheet: SheetChoices,
  ): Promise<Calendar | Refusal> {
    const from = dayAt(this.services.clock.now(), zone)
    try {
      const text = 'url' in source ? await this.fetch(source.url) : source.text
      return await readCalendar(text, { from, to: addDays(from, HORIZON_DAYS), zone }, sheet)
    } catch (error) {
      if (error instanceof CalendarError) return invalid('url', error.message)
      throw error
    }
  }

  /** As `read`, when there is nobody left to answer a question about a spreadsheet. */
  async readWhole(...what: Parameters<FeedReader['read']>): Promise<Calendar | Refusal> {
    const calendar = await this.read(...what)
    const question = isRefusal(calendar) ? undefined : openQuestion(calendar)
    return question ? invalid('sheet', question) : calendar
  }

  /** Fetches a followed link again. If that fails, its trips stay and the reason is recorded. */
  async refresh(groupId: string, feedId: string): Promise<void> {
    const { engine } = this.services
    const group = await engine.read(JOB, (world) => world.findGroup(groupId))
    const { url, sheet } = group?.feedSources[feedId] ?? {}
    if (!group || !url || !sheet) return
    const calendar = await this.readWhole({ url }, group.info.zone, sheet)
    const outcome = isRefusal(calendar)
      ? calendar
      : await engine.perform(JOB, (world) => {
          const current = world.findGroup(groupId)
          return (current && refreshFeed(world, current, feedId, calendar)) ?? settle(world)
        })
    if (isRefusal(outcome)) await this.noteTrouble(groupId, feedId, outcome.message)
  }

  async noteTrouble(groupId: string, feedId: string, reason: string): Promise<void> {
    await this.services.engine.perform(JOB, (world) => {
      const group = world.findGroup(groupId)
      if (group) noteFeedTrouble(world, group, feedId, reason)
    })
  }

  private async fetch(url: string): Promise<string> {
    const { fetchCalendar } = await import('../../adapters/calendar/fetch-calendar')
    const { createPublicAgent } = await import('../../adapters/outbound/public-agent')
    this.agent ??= this.services.outbound ?? createPublicAgent(undefined, MAX_CALENDAR_BYTES)
    return fetchCalendar(url, this.agent)
  }
}
