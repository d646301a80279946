import { tmpdir } from 'node:os'
import { expect, onTestFinished, test } from 'vitest'
import { openDatabase } from './database'

const { TEST_DATABASE_URL } = process.env
const open = (DATABASE_URL) => openDatabase({ DATABASE_URL, DATA_DIR: tmpdir() })

test.runIf(TEST_DATABASE_URL)('PostgreSQL is told to let go of a frozen process', async () => {
  const { pool } = await open(TEST_DATABASE_URL)
  onTestFinished(() => pool.end())
  const { rows } = await pool.query('show idle_in_transaction_session_timeout')
  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '15s' }])
})

test.runIf(TEST_DATABASE_URL)('a PostgreSQL that cannot hold every name is refused', async () => {
  const { pool } = await open(TEST_DATABASE_URL)
  await pool.query("create database latin encoding 'LATIN1' locale 'C' template template0")
  onTestFinished(() => pool.query('drop database latin with (force)').then(() => pool.end()))
  await expect(open(new URL('/latin', TEST_DATABASE_URL).href)).rejects.toThrow('must use UTF8')
})
