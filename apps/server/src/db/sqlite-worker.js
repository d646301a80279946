// The far side of `SqliteThread`. It is JavaScript because a worker is started without a compiler.
import { parentPort, workerData } from 'node:worker_threads'
import Sqlite from 'better-sqlite3'
import { LRUCache } from 'lru-cache'

const { file, maxStatements } = workerData
let database
const prepared = new LRUCache({ max: maxStatements, memoMethod: (sql) => database.prepare(sql) })

function run({ sql, parameters }) {
  database ??= new Sqlite(file, { fileMustExist: true })
  const statement = prepared.memo(sql)
  if (statement.reader) return { rows: statement.all(parameters) }
  return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) }
}

function answer(statements) {
  try {
    return { result: statements.map(run).at(-1) }
  } catch ({ message, code }) {
    return { fault: { message, code } }
  }
}

parentPort.on('message', (statements) => {
  if (statements === 'close') database?.close()
  const outcome = statements === 'close' ? {} : answer(statements)
  parentPort.postMessage({ ...outcome, inTransaction: database?.inTransaction ?? false })
})
