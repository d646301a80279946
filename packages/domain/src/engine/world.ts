import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import { dequal } from 'dequal/lite'
import { type Draft, Immer } from 'immer'
import {
  type FamilyState,
  type GroupState,
  holdersOf,
  type InboxState,
  type KeyState,
  type Row,
  type Rows,
  type ScopeKey,
  type ScopeKind,
  type ScopeState,
  scopeKey,
  scopesHolding,
  specOf,
  type Table,
  tablesIn,
  type UserState,
  writeRow,
} from '../model'
import { type Actor, actorKey, type Context, NotAtHand, type ServerServices } from './context'

const { produce } = new Immer({ autoFreeze: false })

export interface Change<T extends Table = Table> {
  table: T
  id: string
  before: Row<T> | null
  after: Row<T> | null
  /** The row as it was stored away, if it left its scope but stays in the database. */
  archived?: Row<T>
}

/** Deletes archived rows, which no scope holds. */
export interface Purge {
  table: Table
  where: Record<string, string>
}

/**
 * What a rule reads and writes: a private working copy of the scopes that it touches, and a record
 * of its changes. A state that it returns stays current as rows change; a row is a fixed value.
 */
export class World {
  readonly now: number
  readonly actor: Actor
  readonly purges: Purge[] = []
  /** The tables that it has written to, even if only to put a row back as it was. */
  readonly tablesWritten: Table[] = []
  private readonly opened = new Map<ScopeKey, { original: ScopeState; copy: ScopeState }>()
  /** A row that is put back as it was leaves this again. */
  private readonly log = new Map<string, Change>()
  private readonly waiting: { key: ScopeKey; step(): void }[] = []
  /** The same states by their own ids, which is much quicker than making a key to look for. */
  private readonly byId = {
    user: new Map<string, ScopeState>(),
    inbox: new Map<string, ScopeState>(),
    family: new Map<string, ScopeState>(),
    group: new Map<string, ScopeState>(),
    key: new Map<string, ScopeState>(),
  }
  private idCount = 0

  constructor(
    private readonly source: (key: ScopeKey) => ScopeState | undefined,
    private readonly context: Context,
  ) {
    this.now = context.now
    this.actor = context.actor
  }

  /** False while a device predicts what the server will do. */
  get isServer(): boolean {
    return this.context.server !== undefined
  }

  /** The person acting, if it is a person. */
  get userId(): string | null {
    return this.actor.kind === 'user' ? this.actor.userId : null
  }

  get server(): ServerServices {
    if (!this.context.server) throw new NotAtHand([])
    return this.context.server
  }

  /** The same on the device and the server, and beyond anyone's choosing. */
  newId(): string {
    const seed = `${actorKey(this.actor)}:${this.context.commandId}:${this.idCount++}`
    return bytesToHex(sha256(utf8ToBytes(seed))).slice(0, 20)
  }

  findUser(id: string): UserState | undefined {
    return this.find('user', id) as UserState | undefined
  }
  findFamily(id: string): FamilyState | undefined {
    return this.find('family', id) as FamilyState | undefined
  }
  findGroup(id: string): GroupState | undefined {
    return this.find('group', id) as GroupState | undefined
  }
  user(id: string): UserState {
    return existing(this.findUser(id), 'user')
  }
  family(id: string): FamilyState {
    return existing(this.findFamily(id), 'family')
  }
  group(id: string): GroupState {
    return existing(this.findGroup(id), 'group')
  }
  inbox(userId: string): InboxState {
    return this.stateOf('inbox', userId) as InboxState
  }
  key(key: string): KeyState {
    return this.state(scopeKey('key', key)) as KeyState
  }

  /** Whether a scope can be read here. The server can read them all. */
  holds(kind: ScopeKind, id: string): boolean {
    return this.isServer || this.source(scopeKey(kind, id)) !== undefined
  }

  /** Asks for many scopes at once, ahead of a loop that would ask for them one by one. */
  need(kind: ScopeKind, ids: string[]): void {
    const absent = ids.map((id) => scopeKey(kind, id)).filter((key) => !this.source(key))
    if (absent.length > 0) throw new NotAtHand(absent)
  }

  /** For a step that needs one scope, and that no other depends on. The rule need not run again for it. */
  whenAtHand(kind: ScopeKind, id: string, step: () => void): void {
    const key = scopeKey(kind, id)
    if (this.source(key)) step()
    else this.waiting.push({ key, step })
  }

  /** The scopes to load before `finish`. */
  awaited(): ScopeKey[] {
    return [...new Set(this.waiting.map(({ key }) => key))]
  }

  finish(): void {
    for (const { step } of this.waiting.splice(0)) step()
  }

  /** Adds a row that must be new. */
  add<T extends Table>(table: T, row: Row<T>): void {
    if (this.current(table, row)) throw new Error(`A row of ${table} exists already`)
    this.write(table, row, row)
  }

  /** Adds or replaces a row. One that is the same already is left alone. */
  put<T extends Table>(table: T, row: Row<T>): void {
    if (!dequal(this.current(table, row), row)) this.write(table, row, row)
  }

  /** Changes the row as it now stands, even if `row` is an older copy, and returns the result. */
  edit<T extends Table>(
    table: T,
    row: Row<T>,
    change: Partial<Row<T>> | ((draft: Draft<Row<T>>) => void),
  ): Row<T> {
    const current = existing(this.current(table, row), `row of ${table}`)
    const fields =
      typeof change === 'function'
        ? produce(current, (draft: Draft<Row<T>>) => void change(draft))
        : change
    const names = Object.keys(fields) as (keyof Row<T>)[]
    if (names.every((name) => dequal(current[name], fields[name]))) return current
    const next = { ...current, ...fields }
    this.write(table, row, next)
    return next
  }

  remove<T extends Table>(table: T, row: Row<T>): void {
    if (this.current(table, row)) this.write(table, row, null)
  }

  /** Removes a scope with every row in it. The database drops what it had archived. */
  removeScope(kind: ScopeKind, id: string, except: Table[] = []): void {
    const state = this.state(scopeKey(kind, id))
    for (const table of tablesIn(kind).filter((it) => !except.includes(it))) {
      const rows = specOf(table).root ? [state.info] : Object.values(state[table] ?? {})
      for (const row of rows) if (row) this.remove(table, row)
    }
  }

  /** Makes a scope's `rows` into `wanted`, touching only those that differ. */
  replace<T extends Table>(table: T, rows: Rows<T>, wanted: Row<T>[]): void {
    const ids = new Set(wanted.map(({ id }) => id))
    for (const row of Object.values(rows)) if (!ids.has(row.id)) this.remove(table, row)
    for (const row of wanted) this.put(table, row)
  }

  /** Takes a row out of its scope, and leaves it in the database as history. */
  archive<T extends Table>(table: T, row: Row<T>): void {
    const archived = existing(this.current(table, row), `row of ${table}`)
    this.write(table, row, null, archived)
  }

  changes(): Change[] {
    return [...this.log.values()]
  }

  changed<T extends Table>(table: T): Change<T>[] {
    if (!this.tablesWritten.includes(table)) return []
    return this.changes().filter((change) => change.table === table) as Change<T>[]
  }

  /** A scope as it stood before this command. */
  stateBefore(key: ScopeKey): ScopeState {
    return this.open(key).original
  }

  state(key: ScopeKey): ScopeState {
    return this.open(key).copy
  }

  private open(key: ScopeKey): { original: ScopeState; copy: ScopeState } {
    const opened = this.opened.get(key)
    if (opened) return opened
    const original = this.source(key)
    if (!original) throw new NotAtHand([key])
    const scope = { original, copy: { ...original } }
    this.opened.set(key, scope)
    return scope
  }

  private find(kind: ScopeKind, id: string): ScopeState | undefined {
    const state = this.stateOf(kind, id)
    return state.info ? state : undefined
  }

  private stateOf(kind: ScopeKind, id: string): ScopeState {
    let state = this.byId[kind].get(id)
    if (!state) {
      state = this.state(scopeKey(kind, id))
      this.byId[kind].set(id, state)
    }
    return state
  }

  private current<T extends Table>(table: T, row: Row<T>): Row<T> | undefined {
    const { kind, id } = existing(holdersOf(table, row)[0], 'scope')
    const state = this.stateOf(kind, id)
    return ((specOf(table).root ? state.info : state[table]?.[row.id]) ?? undefined) as Row<T>
  }

  private write<T extends Table>(
    table: T,
    row: Row<T>,
    after: Row<T> | null,
    archived?: Row<T>,
  ): void {
    const key = `${table}/${row.id}`
    const earlier = this.log.get(key)
    const before = earlier ? earlier.before : (this.current(table, row) ?? null)
    for (const scope of scopesHolding(table, row)) {
      const { copy, original } = this.open(scope)
      writeRow(copy, original, { table, id: row.id, row: after })
    }
    if (!this.tablesWritten.includes(table)) this.tablesWritten.push(table)
    if (!archived && dequal(before, after)) this.log.delete(key)
    else this.log.set(key, { table, id: row.id, before, after, archived })
  }
}

function existing<T>(value: T | undefined, what: string): T {
  if (value === undefined) throw new Error(`Expected a ${what}`)
  return value
}
