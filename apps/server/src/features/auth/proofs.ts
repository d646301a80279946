import { CODE_NEEDED, type Session } from '@carpool/contract'
import { invalid, isRefusal, type Refusal } from '@carpool/domain'
import type { Client } from '../../http/router'
import type { Services } from '../../services'
import { findAccount, type StoredAccount } from './account-store'
import { deviceName } from './device-name'
import { hashRecoveryCode, isRecoveryCode, stepOf } from './one-time-codes'
import { passwordMatches } from './passwords'
import { spendRecoveryCode, spendStep } from './second-factor-store'
import { hashToken } from './tokens'

const WRONG_SIGN_IN: Refusal = {
  refused: 'unknown',
  code: 'wrong_sign_in',
  message: "That e-mail and password don't match.",
}
const WRONG_PASSWORD = invalid('password', "That isn't your current password.")
const NO_CODE: Refusal = {
  refused: 'unknown',
  code: CODE_NEEDED,
  message: 'Enter the code from your authenticator app, or a recovery code.',
  field: 'code',
}
export const WRONG_CODE = invalid('code', "That code isn't right. Enter the one showing now.")
const SPENT_CODE = invalid('code', 'That code has been used. Wait for the next one.')
const WRONG_RECOVERY_CODE = invalid('code', "That recovery code isn't right, or has been used.")

/** Every check of who someone is. Each way into an account goes through these. */
export class Proofs {
  constructor(
    private readonly services: Pick<Services, 'db' | 'attempts' | 'clock' | 'sessions'>,
  ) {}

  checkPassword(
    by: { email: string } | { id: string },
    password: string,
    address: string,
  ): Promise<StoredAccount | Refusal> {
    const { db, attempts } = this.services
    const who = 'email' in by ? by.email : by.id
    const keys = {
      passwordByAccountAndAddress: `${who} ${address}`,
      passwordByAccount: who,
      passwordByAddress: address,
    }
    return attempts.limit(keys, async () => {
      const account = await findAccount(db, by)
      const matches = await passwordMatches(account?.passwordHash, password)
      if (account && matches) return account
      return 'email' in by ? WRONG_SIGN_IN : WRONG_PASSWORD
    })
  }

  /** Spends a code, if the account has a second factor. It comes last, so that none is wasted. */
  async refuseCode({ user, key }: StoredAccount, code = ''): Promise<Refusal | undefined> {
    const { db, attempts, clock } = this.services
    if (key === null) return undefined
    if (code === '') return NO_CODE
    // These cannot be guessed, so they are not limited, and a guesser cannot lock the owner out.
    if (isRecoveryCode(code)) {
      const isSpent = await spendRecoveryCode(db, user.id, hashRecoveryCode(code))
      return isSpent ? undefined : WRONG_RECOVERY_CODE
    }
    // A new key starts afresh, since guesses at the old one say nothing about it.
    return attempts.limit({ secondFactorByAccount: `${user.id} ${hashToken(key)}` }, async () => {
      const step = stepOf(code, key, clock.now())
      if (step === undefined) return WRONG_CODE
      return (await spendStep(db, user.id, step)) ? undefined : SPENT_CODE
    })
  }

  async checkBoth(
    by: { email: string } | { id: string },
    { password, code }: { password: string; code?: string },
    address: string,
  ): Promise<StoredAccount | Refusal> {
    const account = await this.checkPassword(by, password, address)
    return isRefusal(account) ? account : ((await this.refuseCode(account, code)) ?? account)
  }

  /** Signs in someone who has passed the checks for `account` as it was then. */
  async admit(account: StoredAccount, { userAgent }: Client): Promise<Session | Refusal> {
    const { db, sessions } = this.services
    const { user } = account
    const token = await sessions.start(user.id, await deviceName(userAgent))
    // A change made during the checks has ended every sign-in but this one, which was not yet there.
    const latest = await findAccount(db, { id: user.id })
    if (latest?.passwordHash === account.passwordHash && latest.key === account.key)
      return { token, user }
    const late = await sessions.identify(token)
    if (late) await sessions.end(user.id, [late.deviceId])
    return WRONG_SIGN_IN
  }
}
