import { AUTH } from '@carpool/contract'
import { isRefusal, missing } from '@carpool/domain'
import type { Router } from '../../http/router'
import type { Services } from '../../services'
import { revokeFeedAfterReset } from '../calendar/revoke-feed'
import { findResetAccount, savePassword, spendResetToken } from './account-store'
import { hashPassword, refuseGuessable } from './passwords'
import { Proofs } from './proofs'
import { createResetLink } from './reset-link'
import { hashToken } from './tokens'

const DEAD_LINK = missing('dead_link', 'That link has expired or been used. Ask for a new one.')

export function resetRoutes(router: Router, services: Services): void {
  const { db, mailer, attempts, sessions, clock, background } = services
  const proofs = new Proofs(services)

  async function mailLink(email: string): Promise<void> {
    const link = await createResetLink(db, email, services.publicUrl(), clock.now())
    if (!link) return
    await mailer?.send({
      to: email,
      subject: 'Reset your Carpool Organizer password',
      text: `Choose a new password here, within an hour:\n\n${link}\n\nIf you did not ask for this, ignore it and your password stays as it is.`,
    })
  }

  router.open(AUTH.askForReset, async ({ email }, { address }) => {
    if (!mailer) return { canMail: false }
    const keys = { resetByAccount: email, resetByAddress: address }
    const allowed = await attempts.limit(
      keys,
      async () => true,
      () => true,
    )
    if (isRefusal(allowed)) return allowed
    // Not awaited, so that the answer takes no longer when the account exists.
    background.add(mailLink(email))
    return { canMail: true }
  })

  router.open(AUTH.resetPassword, async ({ token, password, code }, client) => {
    const account = await findResetAccount(db, hashToken(token), clock.now())
    if (!account) return DEAD_LINK
    const { user } = account
    const refusal =
      (await refuseGuessable(password, 'password', user, services.publicUrl())) ??
      (await proofs.refuseCode(account, code))
    if (refusal) return refusal
    if (!(await spendResetToken(db, hashToken(token)))) return DEAD_LINK
    const passwordHash = await hashPassword(password)
    await savePassword(db, user.id, passwordHash)
    await sessions.endAll(user.id)
    await revokeFeedAfterReset(services, user.id)
    return proofs.admit({ ...account, passwordHash }, client)
  })
}
