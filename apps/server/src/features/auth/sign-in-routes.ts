import { SIGN_INS } from '@carpool/contract/sign-ins'
import { conflict, isRefusal } from '@carpool/domain'
import type { Router } from '../../http/router'
import type { Services } from '../../services'
import { Proofs } from './proofs'

const GONE = conflict('sign_in_gone', 'That sign-in has ended or changed. Look at the list again.')

export function signInRoutes(router: Router, services: Services): void {
  const { sessions } = services
  const proofs = new Proofs(services)

  router.signedIn(SIGN_INS.list, async (_input, { userId, deviceId }) =>
    (await sessions.of(userId)).map(({ id, name, createdAt, seenAt }) => ({
      id,
      device: name,
      isThisOne: id === deviceId,
      startedAt: createdAt,
      seenAt,
    })),
  )

  // The password is enough, since the device to shut out may be the one that makes the codes.
  router.signedIn(SIGN_INS.end, async ({ which, password }, caller) => {
    const { userId, deviceId, address } = caller
    const account = await proofs.checkPassword({ id: userId }, password, address)
    if (isRefusal(account)) return account
    if (which === 'others') return { token: await sessions.keepOnly(caller) }
    if (!(await sessions.of(userId)).some(({ id }) => id === which)) return GONE
    if (which !== deviceId) await sessions.end(userId, [which])
    return { token: await sessions.renew(caller) }
  })
}
