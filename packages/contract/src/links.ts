import {
  field,
  fix,
  GUEST_COMMANDS,
  type GuestPage,
  linkToken,
  livePosition,
} from '@carpool/domain'
import { z } from 'zod'
import { endpoint, nothing } from './endpoint'
import { commandId } from './operations'

const guestPage = z.object({
  kind: z.enum(['driver', 'follow']),
  guestId: field.id,
  guestName: z.string(),
  senderName: z.string(),
  group: z.looseObject({ id: field.id }),
  sheet: z.looseObject({}),
}) as unknown as z.ZodType<GuestPage>

/** What someone with a ride link and no account can call. The token is the only key. */
export const LINKS = {
  open: endpoint({
    method: 'POST',
    path: '/api/link/open',
    summary: 'What a ride link shows now',
    input: z.object({ token: linkToken }),
    output: z.object({ page: guestPage, position: livePosition.nullable(), now: field.instant }),
  }),
  command: endpoint({
    method: 'POST',
    path: '/api/link/command',
    summary: "Carry out a driver's command by a driver link. `input` is that command's own",
    input: z.object({
      token: linkToken,
      commandId,
      name: z.enum(GUEST_COMMANDS),
      input: z.looseObject({}),
    }),
    output: nothing,
  }),
  report: endpoint({
    method: 'POST',
    path: '/api/link/position',
    summary: "Report the driver's position by a driver link",
    input: z.object({ token: linkToken, fix, sentAt: field.instant }),
    output: nothing,
  }),
}
