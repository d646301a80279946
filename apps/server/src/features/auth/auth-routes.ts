import { type Account, AUTH } from '@carpool/contract'
import {
  deleteAccount,
  forbidden,
  invalid,
  isRefusal,
  newUser,
  type Refusal,
} from '@carpool/domain'
import { JOB } from '../../engine/engine'
import type { Router } from '../../http/router'
import type { Services } from '../../services'
import { findAccount, savePassword } from './account-store'
import { hashPassword, passwordMatches, refuseCommon } from './passwords'
import { newRecordId } from './tokens'

const EMAIL_TAKEN: Refusal = {
  refused: 'conflict',
  code: 'email_taken',
  message: 'That e-mail already has an account. Sign in instead.',
  field: 'email',
}
const WRONG_SIGN_IN: Refusal = {
  refused: 'unknown',
  code: 'wrong_sign_in',
  message: "That e-mail and password don't match.",
}
const WRONG_PASSWORD = invalid('password', "That isn't your current password.")

export function authRoutes(
  router: Router,
  { db, engine, sessions, attempts, jobs }: Services,
): void {
  function checkPassword(
    by: { email: string } | { id: string },
    password: string,
    address: string,
  ): Promise<Account | Refusal> {
    const who = 'email' in by ? by.email : by.id
    const keys = {
      passwordByAccountAndAddress: `${who} ${address}`,
      passwordByAccount: who,
      passwordByAddress: address,
    }
    return attempts.limit(keys, async () => {
      const account = await findAccount(db, by)
      const matches = await passwordMatches(account?.passwordHash, password)
      if (account && matches) return account.user
      return 'email' in by ? WRONG_SIGN_IN : WRONG_PASSWORD
    })
  }

  router.open(AUTH.signUp, async ({ password, locale, ...details }, { address }) => {
    const common = await refuseCommon(password, 'password')
    if (common) return common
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
    return isRefusal(created) ? created : { token: await sessions.start(user.id), user }
  })

  router.open(AUTH.signIn, async ({ email, password }, { address }) => {
    const user = await checkPassword({ email }, password, address)
    return isRefusal(user) ? user : { token: await sessions.start(user.id), user }
  })

  router.signedIn(AUTH.me, async (_input, { userId }) => {
    const account = await findAccount(db, { id: userId })
    return account?.user ?? forbidden('no_account', 'This account has been deleted.')
  })

  router.signedIn(AUTH.signOut, async (_input, { userId, deviceId }) => {
    await sessions.end(userId, [deviceId])
    return {}
  })

  router.signedIn(
    AUTH.changePassword,
    async ({ password, newPassword }, { userId, deviceId, address }) => {
      const user = await checkPassword({ id: userId }, password, address)
      const refusal = isRefusal(user) ? user : await refuseCommon(newPassword, 'newPassword')
      if (refusal) return refusal
      await savePassword(db, userId, await hashPassword(newPassword))
      await sessions.endAll(userId, deviceId)
      return {}
    },
  )

  router.signedIn(AUTH.deleteAccount, async ({ password }, { actor, userId, address }) => {
    const user = await checkPassword({ id: userId }, password, address)
    const outcome = isRefusal(user)
      ? user
      : await engine.perform(actor, (world) => deleteAccount(world, userId))
    return isRefusal(outcome) ? outcome : {}
  })

  jobs.add('end-idle-sign-ins', '23 3 * * *', () => sessions.endIdle())
}
