import { AUTH } from '@carpool/contract'
import { deleteAccount, forbidden, isRefusal, newUser, type Refusal } from '@carpool/domain'
import { JOB } from '../../engine/engine'
import type { Router } from '../../http/router'
import type { Services } from '../../services'
import { findAccount, savePassword } from './account-store'
import { deviceName } from './device-name'
import { hashPassword, refuseGuessable } from './passwords'
import { Proofs } from './proofs'
import { newRecordId } from './tokens'

const EMAIL_TAKEN: Refusal = {
  refused: 'conflict',
  code: 'email_taken',
  message: 'That e-mail already has an account. Sign in instead.',
  field: 'email',
}
export const NO_ACCOUNT = forbidden('no_account', 'This account has been deleted.')

export function authRoutes(router: Router, services: Services): void {
  const { db, engine, sessions, attempts, jobs, publicUrl } = services
  const proofs = new Proofs(services)

  router.open(AUTH.signUp, async ({ password, locale, ...details }, { address, userAgent }) => {
    const guessable = await refuseGuessable(password, 'password', details, publicUrl())
    if (guessable) return guessable
    const isTaken = async (): Promise<boolean> =>
      Boolean(await findAccount(db, { email: details.email }))
    const user = { id: newRecordId(), ...details }
    const created = await attempts.limit(
      { signUpByAddress: address },
      async () => {
        if (await isTaken()) return EMAIL_TAKEN
        const hash = await hashPassword(password)
        return engine
          .perform(
            JOB,
            (world) => world.add('users', newUser({ ...user, locale, createdAt: world.now })),
            (trx) => savePassword(trx, user.id, hash),
          )
          .catch(async (error) => ((await isTaken()) ? EMAIL_TAKEN : Promise.reject(error)))
      },
      () => true,
    )
    if (isRefusal(created)) return created
    return { token: await sessions.start(user.id, await deviceName(userAgent)), user }
  })

  router.open(AUTH.signIn, async ({ email, ...proof }, client) => {
    const account = await proofs.checkBoth({ email }, proof, client.address)
    return isRefusal(account) ? account : proofs.admit(account, client)
  })

  router.signedIn(
    AUTH.me,
    async (_input, { userId }) => (await findAccount(db, { id: userId }))?.user ?? NO_ACCOUNT,
  )

  router.signedIn(AUTH.signOut, async (_input, { userId, deviceId }) => {
    await sessions.end(userId, [deviceId])
    return {}
  })

  router.signedIn(AUTH.changePassword, async ({ password, newPassword, code }, caller) => {
    const account = await proofs.checkPassword({ id: caller.userId }, password, caller.address)
    if (isRefusal(account)) return account
    const refusal =
      (await refuseGuessable(newPassword, 'newPassword', account.user, publicUrl())) ??
      (await proofs.refuseCode(account, code))
    if (refusal) return refusal
    await savePassword(db, caller.userId, await hashPassword(newPassword))
    return { token: await sessions.keepOnly(caller) }
  })

  router.signedIn(AUTH.deleteAccount, async (proof, { actor, userId, address }) => {
    const account = await proofs.checkBoth({ id: userId }, proof, address)
    const outcome = isRefusal(account)
      ? account
      : await engine.perform(actor, (world) => deleteAccount(world, userId))
    return isRefusal(outcome) ? outcome : {}
  })

  jobs.add('end-lapsed-sign-ins', '23 * * * *', () => sessions.endLapsed())
}
