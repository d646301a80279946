import type { AddressInfo } from 'node:net'
import { type Config, localUrl } from './config'
import { openDatabase } from './db/database'
import { migrate } from './db/migrate'
import { WEB_FOLDER } from './dist-paths'
import { FEATURES } from './features'
import { keepBackup } from './features/backup/backup-job'
import { createApp } from './http/create-app'
import { Router } from './http/router'
import { serveWebApp } from './http/web-app'
import { createServices, type Overrides, type Services } from './services'

export interface RunningServer {
  url: string
  services: Services
  /** Finishes what is under way, then lets go of everything. */
  stop(): Promise<void>
}

export async function startServer(
  config: Config,
  overrides: Overrides = {},
): Promise<RunningServer> {
  const database = await openDatabase(config)
  await migrate(database, (next) => keepBackup(config, `before-${next}`, Date.now()))
  let url = localUrl(config)
  const services = await createServices(config, database, overrides, () => config.PUBLIC_URL ?? url)

  const app = await createApp(config, services.log)
  const router = new Router(app, (token) => services.sessions.identify(token))
  for (const feature of FEATURES) feature(router, services)
  await serveWebApp(app, WEB_FOLDER)
  await app.listen({ host: config.HOST, port: config.PORT, listenTextResolver: () => 'listening' })
  url = localUrl({ ...config, PORT: (app.server.address() as AddressInfo).port })
  services.jobs.start()

  async function stop(): Promise<void> {
    await services.jobs.stop()
    await app.close()
    await services.travel.stop()
    await services.background.idle()
    await services.engine.idle()
    await services.bus.close()
    services.routing.close()
    for (const db of new Set([services.reader, database.db])) await db.destroy()
  }
  return { url, services, stop }
}
