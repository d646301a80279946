import { LINKS } from '@carpool/contract'
import {
  type Actor,
  commandNamed,
  guestPageOf,
  hashLinkToken,
  idsOf,
  isRefusal,
  openLink,
  positionOnPage,
  runCommand,
} from '@carpool/domain'
import type { Router } from '../../http/router'
import type { Services } from '../../services'

const actorOf = (token: string): Actor => ({ kind: 'link', tokenHash: hashLinkToken(token) })

export function linkRoutes(router: Router, { engine, live, clock }: Services): void {
  router.open(LINKS.open, async ({ token }) => {
    const opened = await engine.read(actorOf(token), (world) => {
      const subject = openLink(world)
      if (isRefusal(subject)) return subject
      const page = guestPageOf(subject)
      return isRefusal(page) ? page : { ...subject, page }
    })
    if (isRefusal(opened)) return opened
    const { page, link, occurrence, ride } = opened
    // A link never sees more of the car than its sender could.
    const position = await live.positionFor(link.senderId, idsOf(occurrence, ride))
    return { page, position: position && positionOnPage(page, position), now: clock.now() }
  })

  router.open(LINKS.command, async ({ token, commandId, name, input }) => {
    const command = commandNamed(name)
    const parsed = command.input.parse(input)
    const outcome = await engine.write({
      actor: actorOf(token),
      commandId,
      receipt: true,
      rule: (world) => runCommand(world, command, parsed),
    })
    return isRefusal(outcome) ? outcome : {}
  })

  router.open(LINKS.report, async ({ token, ...report }) => {
    const subject = await engine.read(actorOf(token), openLink)
    if (isRefusal(subject)) return subject
    const { link, occurrence, ride } = subject
    return (await live.report(link.guestId, { ...idsOf(occurrence, ride), ...report })) ?? {}
  })
}
