import { DEVICES } from '@carpool/contract'
import { alertUrl, calendarEventsFor, groupsOfUser, scopeKey } from '@carpool/domain'
import { NOT_FOUND } from '../../http/errors'
import type { Router } from '../../http/router'
import type { Services } from '../../services'
import { hashToken, newToken } from '../auth/tokens'
import { addFeed, deleteFeed, findFeed } from './feed-store'

export function feedRoutes(router: Router, { db, engine, digest, publicUrl }: Services): void {
  // The token is worked out from a nonce, so that the link can be shown again without being stored.
  const tokenOf = (nonce: string): string => digest(`calendar:${nonce}`)

  router.signedIn(DEVICES.calendarFeed, async ({ action }, { userId }) => {
    const nonce = newToken()
    if (action === 'revoke') await deleteFeed(db, userId)
    if (action === 'create')
      await addFeed(db, { userId, nonce, tokenHash: hashToken(tokenOf(nonce)) })
    const feed = await findFeed(db, { userId })
    return { url: feed ? `${publicUrl()}/calendar/${tokenOf(feed.nonce)}/rides.ics` : null }
  })

  const schema = { summary: "An adult's rides as a calendar. The token is the only key" }
  router.app.get<{ Params: { token: string } }>(
    '/calendar/:token/rides.ics',
    { schema },
    async (request, reply) => {
      const feed = await findFeed(db, { tokenHash: hashToken(request.params.token) })
      if (!feed) return reply.status(404).send(NOT_FOUND)
      const { userId } = feed
      const events = await engine.read({ kind: 'user', userId }, (world, versionOf) =>
        calendarEventsFor(groupsOfUser(world, userId), userId).map((event) => ({
          id: `${event.occurrenceId}@carpool-organizer`,
          // It rises with every change to the group, and so with every change to this ride.
          sequence: versionOf(scopeKey('group', event.groupId)),
          start: new Date(event.startsAt),
          end: new Date(event.endsAt),
          summary: event.title,
          location: event.location,
          description: event.notes,
          url: publicUrl() + alertUrl({ ...event, topic: 'schedule' }),
        })),
      )
      const { writeIcs } = await import('../../adapters/calendar/write-ics')
      return reply
        .type('text/calendar; charset=utf-8')
        .header('cache-control', 'no-store')
        .send(writeIcs(events))
    },
  )
}
