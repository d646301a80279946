import { type Account, AUTH, type Session } from '@carpool/contract'
import { caller } from './api'
import type { Host } from './host'

export const ACCOUNT_KEY = 'account'
const TOKEN = 'token'
const EXPIRED = 'expired-token'
const UNREVOKED = 'unrevoked-tokens'

/** Who is signed in on this device. The background location task uses it with no client around it. */
export class Credentials {
  private cached: string | null = null

  constructor(private readonly host: Host) {}

  async account(): Promise<Account | null> {
    return JSON.parse((await this.host.storage.get(ACCOUNT_KEY)) ?? 'null')
  }

  /** Undefined if it cannot be read just now, as on a locked phone. That is not being signed out. */
  async token(): Promise<string | null | undefined> {
    try {
      this.cached ??= await this.stored()
      return this.cached
    } catch {
      return undefined
    }
  }

  async save({ token, user }: Session): Promise<void> {
    await this.host.secrets.set(TOKEN, token)
    await this.host.storage.set(ACCOUNT_KEY, JSON.stringify(user))
    this.cached = token
  }

  /** Marks this token as dead. Removing it could take the new one that another tab is storing. */
  async expire(): Promise<void> {
    const token = await this.token()
    if (token) await this.host.secrets.set(EXPIRED, token)
    this.cached = null
  }

  /** Forgets the token at once, and keeps it aside until the server has been told. */
  async discard(): Promise<void> {
    this.cached = await this.stored().catch(() => this.cached)
    const token = await this.token()
    if (token)
      await this.host.secrets.set(UNREVOKED, JSON.stringify([...(await this.unrevoked()), token]))
    this.cached = null
    await this.host.secrets.remove(TOKEN)
  }

  async revokeDiscarded(): Promise<void> {
    for (const token of await this.unrevoked()) {
      const result = await caller(this.host, token)(AUTH.signOut, {})
      if (!result.ok && result.failure.kind !== 'signed_out') return
      await this.host.secrets.set(
        UNREVOKED,
        JSON.stringify((await this.unrevoked()).filter((it) => it !== token)),
      )
    }
  }

  private async stored(): Promise<string | null> {
    const { secrets } = this.host
    const [token, expired] = await Promise.all([secrets.get(TOKEN), secrets.get(EXPIRED)])
    return token === expired ? null : token
  }

  private async unrevoked(): Promise<string[]> {
    return JSON.parse((await this.host.secrets.get(UNREVOKED)) ?? '[]')
  }
}
