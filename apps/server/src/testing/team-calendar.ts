import { MockAgent } from 'undici'

export const FEED_URL = 'https://teams.example/feeds/k3y-of-the-otters.ics'

/** A calendar of events, each given as its properties. Times that name no zone are local. */
export function icsOf(...events: Record<string, string>[]): string {
  const blocks = events.flatMap((event) => [
    'BEGIN:VEVENT',
    ...Object.entries(event).map(([name, value]) => `${name}:${value}`),
    'END:VEVENT',
  ])
  return ['BEGIN:VCALENDAR', 'X-WR-CALNAME:Otters', ...blocks, 'END:VCALENDAR', ''].join('\r\n')
}

/** A team's site, whose answer at `FEED_URL` a test can change. Nothing leaves the process. */
export class TeamSite {
  readonly outbound = new MockAgent()
  status = 200
  body = icsOf()
  fetches = 0

  constructor() {
    const { origin, pathname } = new URL(FEED_URL)
    this.outbound.disableNetConnect()
    this.outbound
      .get(origin)
      .intercept({ path: pathname })
      .reply(() => {
        this.fetches++
        return { statusCode: this.status, data: this.body }
      })
      .persist()
  }
}
