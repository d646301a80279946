import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'
import { storage } from './storage'

const ANDROID_ROW_BYTES = 2 * 2 ** 20
const large = `${'語'.repeat(999_999)}${'🚗'.repeat(400_000)}`

const onTheDisk = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value ?? '')

beforeEach(() => AsyncStorage.clear())

test('a large group is kept in rows that Android can read back, and in one piece on iOS', async () => {
  await storage.set('scope:group#1', large)

  const rows = await onTheDisk()
  if (Platform.OS === 'ios') expect(rows).toHaveLength(1)
  else for (const row of rows) expect(Buffer.byteLength(row)).toBeLessThan(ANDROID_ROW_BYTES)
  expect(rows.every((row) => row.isWellFormed())).toBe(true)
  expect((await storage.get('scope:group#1')) === large).toBe(true)
  expect(await storage.keys()).toEqual(['scope:group#1'])
})

test('a shorter value leaves nothing of the one before it', async () => {
  await storage.set('scope', large)
  await storage.set('scope', 'short')

  expect(await storage.get('scope')).toBe('short')
  expect((await onTheDisk()).join('')).toBe('short')
})

test('a removal takes a value that is still being written, and no other', async () => {
  await Promise.all([
    storage.set('scope', large),
    storage.set('scope2', 'kept'),
    storage.remove('scope'),
  ])

  expect(await storage.get('scope')).toBeNull()
  expect(await onTheDisk()).toEqual(['kept'])
})
