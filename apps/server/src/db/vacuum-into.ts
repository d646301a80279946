import { SqliteThread, statement } from './sqlite-thread'

/** Copies a SQLite file that may be in use, while a server goes on serving. */
export async function vacuumInto(from: string, to: string): Promise<void> {
  const thread = new SqliteThread(from)
  await thread.run([statement('vacuum into ?', to)]).finally(() => thread.close())
}
