import { type Config, OperatorError, readConfig } from '../config'

type Fault = Error & { code?: string; port?: number; path?: string; syscall?: string }

const notAFolder = ({ path }: Fault, { DATA_DIR }: Config): string =>
  path === DATA_DIR ? 'Setting DATA_DIR: that is not a folder.' : `${path} is not a folder.`
const diskFull = (): string => 'The disk is full.'
const damaged = (_: Fault, { DATA_DIR }: Config): string =>
  `The database is damaged. Move carpool.db* out of ${DATA_DIR}, then give a backup to \`carpool restore\`.`
const notWritable = (_: Fault, { DATA_DIR }: Config): string =>
  `This user may not write to the database in ${DATA_DIR}.`

const EXPLANATIONS: Record<string, (fault: Fault, config: Config) => string> = {
  EADDRINUSE: ({ port }, { METRICS_PORT }) =>
    `Port ${port} is in use. Stop what is using it, or set ${port === METRICS_PORT ? 'METRICS_PORT' : 'PORT'}.`,
  EADDRNOTAVAIL: (_, { HOST }) => `Setting HOST: this machine has no address ${HOST}.`,
  ENOTFOUND: () => 'Setting HOST: that host name is not known.',
  EACCES: ({ path, port }) => `This user may not use ${path ?? `port ${port}`}.`,
  EEXIST: notAFolder,
  ENOTDIR: notAFolder,
  ENOSPC: diskFull,
  SQLITE_FULL: diskFull,
  SQLITE_IOERR: () => 'The disk is full or failing.',
  SQLITE_NOTADB: damaged,
  SQLITE_CORRUPT: damaged,
  SQLITE_CANTOPEN: notWritable,
  SQLITE_READONLY: notWritable,
  '42501': () => 'Setting DATABASE_URL: that user must own the database.',
  '42P07': () =>
    "Setting DATABASE_URL: another program's tables are in the way. Use a new database.",
}

/** Plain words for a fault that whoever runs the server can put right. */
export function explainFault(fault: Fault): string | undefined {
  if (fault instanceof OperatorError) return fault.message
  // SQLite adds detail to its codes, as in SQLITE_IOERR_WRITE.
  const explain = EXPLANATIONS[String(fault.code).split('_', 2).join('_')]
  return explain?.(fault, readConfig()) ?? (fault.syscall && fault.message)
}
