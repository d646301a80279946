import { SECOND_FACTOR } from '@carpool/contract/second-factor'
import { isRefusal, type Refusal } from '@carpool/domain'
import type { Router } from '../../http/router'
import type { Services } from '../../services'
import { findAccount } from './account-store'
import { NO_ACCOUNT } from './auth-routes'
import { hashRecoveryCode, newKey, newRecoveryCodes, stepOf } from './one-time-codes'
import { Proofs, WRONG_CODE } from './proofs'
import {
  countRecoveryCodes,
  deleteSecondFactor,
  findPendingKey,
  putKeyInUse,
  savePendingKey,
} from './second-factor-store'

const ALREADY_ON: Refusal = {
  refused: 'conflict',
  code: 'second_factor_on',
  message: 'Two-step sign-in is on already.',
}
const NOT_BEGUN: Refusal = {
  refused: 'conflict',
  code: 'not_begun',
  message: 'That key is no longer waiting. Go back and set it up again.',
}

export function secondFactorRoutes(router: Router, services: Services): void {
  const { db, sessions, clock } = services
  const proofs = new Proofs(services)

  router.signedIn(SECOND_FACTOR.show, async (_input, { userId }) => ({
    isOn: Boolean((await findAccount(db, { id: userId }))?.key),
    recoveryCodesLeft: await countRecoveryCodes(db, userId),
  }))

  router.signedIn(SECOND_FACTOR.begin, async (_input, { userId }) => {
    const account = await findAccount(db, { id: userId })
    if (!account) return NO_ACCOUNT
    const pending = newKey(account.user.email)
    return (await savePendingKey(db, userId, pending.key)) ? pending : ALREADY_ON
  })

  router.signedIn(SECOND_FACTOR.turnOn, async ({ password, code }, caller) => {
    const { userId, address } = caller
    const account = await proofs.checkPassword({ id: userId }, password, address)
    if (isRefusal(account)) return account
    const key = await findPendingKey(db, userId)
    if (key === undefined) return account.key === null ? NOT_BEGUN : ALREADY_ON
    const lastStep = stepOf(code, key, clock.now())
    if (lastStep === undefined) return WRONG_CODE

    const recoveryCodes = newRecoveryCodes()
    const hashes = recoveryCodes.map(hashRecoveryCode)
    if (!(await putKeyInUse(db, { userId, key, lastStep }, hashes))) return NOT_BEGUN
    return { token: await sessions.keepOnly(caller), recoveryCodes }
  })

  router.signedIn(SECOND_FACTOR.turnOff, async (proof, caller) => {
    const account = await proofs.checkBoth({ id: caller.userId }, proof, caller.address)
    if (isRefusal(account)) return account
    await deleteSecondFactor(db, caller.userId)
    return { token: await sessions.keepOnly(caller) }
  })
}
