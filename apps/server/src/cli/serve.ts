import { type Config, OperatorError } from '../config'
import { type RunningServer, startServer } from '../server'

const SHUTDOWN_LIMIT_MS = 15_000

const START_FAULTS: Record<string, (config: Config) => string> = {
  EADDRINUSE: ({ PORT }) => `Port ${PORT} is in use. Stop what is using it, or set PORT.`,
  EADDRNOTAVAIL: ({ HOST }) => `Setting HOST: this machine has no address ${HOST}.`,
  ECONNREFUSED: () => 'Setting DATABASE_URL: nothing answers at that address.',
  ENOTFOUND: () => 'Setting HOST or DATABASE_URL: that host name is not known.',
  EACCES: ({ DATA_DIR, PORT }) =>
    `This user may not write to ${DATA_DIR}, or may not use port ${PORT}.`,
  '28P01': () => 'Setting DATABASE_URL: the user or password is wrong.',
  '3D000': () => 'Setting DATABASE_URL: that database does not exist.',
}

export function stopOnSignal(stop: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS)
      stop().then(() => process.exit(0))
    })
  }
}

export async function serve(config: Config): Promise<void> {
  const server: RunningServer = await startServer(config).catch((error) => {
    const explain = START_FAULTS[error.code]
    throw explain ? new OperatorError(explain(config)) : error
  })
  stopOnSignal(server.stop)
  console.log(`Carpool Organizer is running. Open ${config.PUBLIC_URL ?? server.url}`)
}
