import {
  CarpoolClient,
  type Host,
  type Result,
  selectAlerts,
  selectFamilies,
  selectGroups,
} from '@carpool/client'
import { AUTH } from '@carpool/contract'
import type {
  CommandInput,
  CommandName,
  FamilyState,
  GroupState,
  Notification,
  Point,
  RideIds,
} from '@carpool/domain'
import { familyInput, type Household } from '@carpool/domain/testing'

export const PASSWORD = 'walnut ferry lantern'

export function succeeded<Value>(result: Result<Value>): Value {
  if (!result.ok) throw new Error(`${result.failure.code}: ${result.failure.message}`)
  return result.value
}

export const emailOf = (name: string): string =>
  `${name.toLowerCase().replace(/\W+/g, '.')}@example.com`

/** An adult with a phone: the real client, talking to a real server. */
export class Person {
  client: CarpoolClient
  id = ''
  token = ''
  readonly email: string

  constructor(
    readonly name: string,
    readonly host: Host,
  ) {
    this.client = new CarpoolClient(host)
    this.email = emailOf(name)
  }

  get family(): FamilyState {
    return selectFamilies(this.client.store.getState())[0] as FamilyState
  }

  get childIds(): string[] {
    return Object.keys(this.family.children)
  }

  get groups(): GroupState[] {
    return selectGroups(this.client.store.getState())
  }

  get group(): GroupState {
    return this.groups[0] as GroupState
  }

  get inbox(): Notification[] {
    return selectAlerts(this.client.store.getState()).reverse()
  }

  async signIn(how: 'signUp' | 'signIn' = 'signIn'): Promise<this> {
    const details = { email: this.email, password: PASSWORD, displayName: this.name }
    const session = succeeded(await this.client.call(AUTH[how] as typeof AUTH.signUp, details))
    this.id = session.user.id
    this.token = session.token
    await this.client.enter(session)
    return this
  }

  async setUp(household: Household): Promise<this> {
    await this.do('createFamily', familyInput(household))
    return this
  }

  /** Sends a command that must succeed, and answers with the id of what it made. */
  async do<Name extends CommandName>(name: Name, input: CommandInput<Name>): Promise<string> {
    return succeeded(await this.client.send(name, input)).id ?? ''
  }

  async inviteCode(groupId = this.group.id): Promise<string> {
    return succeeded(await this.client.view('groupInvite', { groupId }))?.code ?? ''
  }

  reportAt(
    ride: RideIds,
    { lat, lng }: Point,
    { accuracyMetres = 8, heading = null as number | null } = {},
  ): Promise<Result<unknown>> {
    const now = this.client.now()
    return this.client.reportFix(
      { ...ride, sentAt: now, fix: { lat, lng, accuracyMetres, heading, takenAt: now } },
      'http',
    )
  }

  /** Kills the app, and opens it again on the same phone. */
  async reopen(): Promise<void> {
    await this.client.stop()
    this.client = new CarpoolClient(this.host)
    await this.client.start()
  }
}
