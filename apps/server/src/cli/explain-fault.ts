import { type Config, OperatorError, readConfig } from '../config'

type Fault = Error & { code?: string; port?: number; path?: string }

const notAFolder = (): string => 'Setting DATA_DIR: that is not a folder.'
const diskFull = (): string => 'The disk is full.'

const EXPLANATIONS: Record<string, (fault: Fault, config: Config) => string> = {
  EADDRINUSE: ({ port }, { METRICS_PORT }) =>
    `Port ${port} is in use. Stop what is using it, or set ${port === METRICS_PORT ? 'METRICS_PORT' : 'PORT'}.`,
  EADDRNOTAVAIL: (_, { HOST }) => `Setting HOST: this machine has no address ${HOST}.`,
  ECONNREFUSED: () => 'Setting DATABASE_URL: nothing answers at that address.',
  ENOTFOUND: () => 'Setting HOST or DATABASE_URL: that host name is not known.',
  EACCES: ({ path, port }) => `This user may not use ${path ?? `port ${port}`}.`,
  EEXIST: notAFolder,
  ENOTDIR: notAFolder,
  ENOSPC: diskFull,
  SQLITE_FULL: diskFull,
  '28P01': () => 'Setting DATABASE_URL: the user or password is wrong.',
  '28000': () => 'Setting DATABASE_URL: that user is not known, or may not connect.',
  '3D000': () => 'Setting DATABASE_URL: that database does not exist.',
  '42501': () => 'Setting DATABASE_URL: that user must own the database.',
}

/** Plain words for a fault that whoever runs the server can put right. */
export function explainFault(fault: Fault): string | undefined {
  if (fault instanceof OperatorError) return fault.message
  return EXPLANATIONS[fault.code ?? '']?.(fault, readConfig())
}
