import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import {
  type Actor,
  changesByScope,
  type Done,
  isRefusal,
  type Refusal,
  type ServerServices,
  World,
} from '../engine'
import {
  applyChanges,
  emptyState,
  type GroupState,
  type Notification,
  type Row,
  type ScopeKey,
  type ScopeState,
  type Table,
} from '../model'
import {
  type CommandInput,
  type CommandName,
  commandNamed,
  type ViewInput,
  type ViewName,
  type ViewOutput,
  viewNamed,
} from '../operations'
import { newUser } from '../people'
import { straightLineMatrix } from '../places'
import { react, runCommand, tendGroup } from '../settle'

/** The rules as the server runs them, on scopes held in memory and a clock that a test sets. */
export class Town {
  readonly archived: { table: Table; row: Row }[] = []
  readonly server: ServerServices = {
    digest: (text) => bytesToHex(sha256(utf8ToBytes(text))),
    hasRoads: false,
    travel: (points, mode) => ({ seconds: straightLineMatrix(points, mode), source: 'estimate' }),
  }
  private readonly scopes = new Map<ScopeKey, ScopeState>()
  private commandCount = 0

  constructor(public now: number) {}

  signUp(displayName: string): string {
    return this.asJob((world) => {
      const id = world.newId()
      const email = `${id}@example.com`
      world.add('users', newUser({ id, email, displayName, locale: 'en-US', createdAt: this.now }))
      return id
    })
  }

  /** Runs a command, and answers with its outcome even if that is a refusal. */
  try<Name extends CommandName>(
    userId: string,
    name: Name,
    input: CommandInput<Name>,
  ): Done | Refusal {
    const command = commandNamed(name)
    const world = this.world({ kind: 'user', userId })
    const outcome = runCommand(world, command, command.input.parse(input))
    if (!isRefusal(outcome)) this.commit(world)
    return outcome
  }

  /** Runs a command that must succeed, and answers with the id of what it made. */
  do<Name extends CommandName>(userId: string, name: Name, input: CommandInput<Name>): string {
    const outcome = this.try(userId, name, input)
    if (isRefusal(outcome)) throw new Error(`${name} was refused: ${outcome.message}`)
    return outcome.id ?? ''
  }

  view<Name extends ViewName>(
    userId: string,
    name: Name,
    input: ViewInput<Name>,
  ): ViewOutput<Name> | Refusal {
    const view = viewNamed(name)
    const world = this.world({ kind: 'user', userId })
    return view.read(world, view.input.parse(input)) as ViewOutput<Name> | Refusal
  }

  asJob<Result>(work: (world: World) => Result): Result {
    const world = this.world()
    const result = work(world)
    react(world)
    this.commit(world)
    return result
  }

  /** Sets the clock, and does what the server's jobs would do then. */
  advanceTo(now: number): void {
    this.now = now
    for (const [key, { id }] of this.scopes) {
      if (key.startsWith('group:')) this.asJob((world) => tendGroup(world, id))
    }
  }

  group(id: string): GroupState {
    return this.world().group(id)
  }

  inbox(userId: string): Notification[] {
    return Object.values(this.world().inbox(userId).notifications)
  }

  world(actor: Actor = { kind: 'job' }): World {
    const context = {
      now: this.now,
      actor,
      commandId: `${this.commandCount++}`,
      server: this.server,
    }
    return new World((key) => this.scopes.get(key) ?? emptyState(key), context)
  }

  private commit(world: World): void {
    for (const { table, archived } of world.changes()) {
      if (archived) this.archived.push({ table, row: archived })
    }
    for (const [key, changes] of changesByScope(world.changes())) {
      this.scopes.set(key, applyChanges(world.stateBefore(key), changes))
    }
  }
}
