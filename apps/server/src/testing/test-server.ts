import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { Host } from '@carpool/client'
import { groupInput, HOUSEHOLDS, MONDAY_MORNING } from '@carpool/domain/testing'
import { MockAgent } from 'undici'
import { readConfig } from '../config'
import { type RunningServer, startServer } from '../server'
import type { Overrides, Services } from '../services'
import { nodeHost } from './node-host'
import { Person } from './person'
import { SettableClock } from './settable-clock'
import { createTestDatabase } from './test-database-store'

export interface TestOptions extends Overrides {
  now?: number
  settings?: Record<string, string>
}

/** The real server on a throw-away database, with a clock that can be set. */
export class TestServer {
  private readonly people: Person[] = []

  private constructor(
    private running: RunningServer,
    readonly clock: SettableClock,
    private readonly launch: (port: string) => Promise<RunningServer>,
    private readonly cleanUp: () => Promise<void>,
  ) {}

  static async start({
    now = MONDAY_MORNING,
    settings,
    ...overrides
  }: TestOptions = {}): Promise<TestServer> {
    const folder = mkdtempSync(join(tmpdir(), 'carpool-'))
    const database = await createTestDatabase()
    const clock = new SettableClock(now)
    const outbound = new MockAgent()
    outbound.disableNetConnect()
    const defaults = {
      DATA_DIR: folder,
      DATABASE_URL: database.url,
      LOG_LEVEL: 'error',
      MAP_STYLE_URL: 'none',
    }
    const launch = (PORT: string): Promise<RunningServer> =>
      startServer(readConfig({ ...defaults, ...settings, PORT }), { clock, outbound, ...overrides })
    return new TestServer(await launch(settings?.PORT ?? '0'), clock, launch, async () => {
      await database.drop()
      rmSync(folder, { recursive: true })
    })
  }

  get url(): string {
    return this.running.url
  }

  get services(): Services {
    return this.running.services
  }

  /** Another process's worth of server on the same database. Its caller stops it. */
  startPeer(): Promise<RunningServer> {
    return this.launch('0')
  }

  async restart(): Promise<void> {
    await this.running.stop()
    this.running = await this.launch(new URL(this.url).port)
  }

  /** Sets the clock, runs what is due, and tells every open app the time. */
  async advanceTo(instant: number): Promise<void> {
    await this.finishSending()
    this.clock.set(instant)
    await this.runJobs()
    await Promise.all(this.services.hub.all().map((connection) => connection.beat()))
    await this.catchUp()
  }

  async runJobs(): Promise<void> {
    await this.services.travel.idle()
    for (const job of ['fetch-feeds', 'tend', 'forget-positions']) await this.services.jobs.run(job)
    await this.finishSending()
  }

  private async finishSending(): Promise<void> {
    await this.services.jobs.run('deliver')
    await this.services.background.idle()
  }

  async catchUp(): Promise<void> {
    await Promise.all(this.people.map((person) => person.client.resume()))
  }

  /** A phone that nobody is signed in on yet. */
  phoneOf(name: string, host: Host = nodeHost(this.url)): Person {
    const person = new Person(name, host)
    this.people.push(person)
    return person
  }

  signUp(name: string, host?: Host): Promise<Person> {
    return this.phoneOf(name, host).signIn('signUp')
  }

  /** A group that the first parent organises and the others have joined, all welcomed. */
  async carpool(
    size = 2,
    households = HOUSEHOLDS.slice(0, size),
  ): Promise<{ groupId: string; parents: [Person, Person, Person, Person]; childIds: string[] }> {
    const parents = await Promise.all(
      households.map(async (household) => (await this.signUp(household.parent)).setUp(household)),
    )
    const [organiser, ...others] = parents as [Person, ...Person[]]
    const groupId = await organiser.do('createGroup', groupInput(organiser.family.id))
    const code = await organiser.inviteCode(groupId)
    for (const parent of others) {
      await parent.do('joinGroup', { familyId: parent.family.id, code })
      await organiser.do('welcomeFamily', { groupId, familyId: parent.family.id })
    }
    await this.catchUp()
    return {
      groupId,
      parents: parents as [Person, Person, Person, Person],
      childIds: parents.flatMap((it) => it.childIds),
    }
  }

  async stop(): Promise<void> {
    await Promise.all(this.people.map((person) => person.client.stop()))
    await this.running.stop()
    await this.cleanUp()
  }
}
