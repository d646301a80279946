import type { KeyValueStore, Storage } from '@carpool/client'
import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'
import { Platform } from 'react-native'
import { turns } from './turns'

/**
 * Android cannot read back a value of over 2 MB, which a large group is, and a character takes up
 * to 3 bytes. It writes all the parts or none. iOS promises no such thing, and needs no parts.
 */
const PART_LENGTH = Platform.OS === 'android' ? 500_000 : Number.POSITIVE_INFINITY

function partsOf(value: string): string[] {
  if (value.length <= PART_LENGTH) return [value]
  const cutsACharacter = Number(value.codePointAt(PART_LENGTH - 1)) > 0xffff
  const end = cutsACharacter ? PART_LENGTH - 1 : PART_LENGTH
  return [value.slice(0, end), ...partsOf(value.slice(end))]
}

const partKey = (key: string, index: number): string => `${key}#${index}`
const wholeKey = (part: string): string => part.slice(0, part.lastIndexOf('#'))

async function storedPartKeys(key: string): Promise<string[]> {
  const stored = (await AsyncStorage.getAllKeys()).filter((part) => wholeKey(part) === key)
  return stored.map((_, index) => partKey(key, index))
}

async function get(key: string): Promise<string | null> {
  const keys = await storedPartKeys(key)
  if (keys.length === 0) return null
  return (await Promise.all(keys.map((part) => AsyncStorage.getItem(part)))).join('')
}

async function set(key: string, value: string): Promise<void> {
  const parts = partsOf(value)
  const length = Math.max(parts.length, (await storedPartKeys(key)).length)
  await AsyncStorage.multiSet(
    Array.from({ length }, (_, index) => [partKey(key, index), parts[index] ?? '']),
  )
}

async function remove(key: string): Promise<void> {
  const keys = await storedPartKeys(key)
  if (keys.length > 0) await AsyncStorage.multiRemove(keys)
}

const inTurn = turns()

export const storage: Storage = {
  get: (key) => inTurn(() => get(key)),
  set: (key, value) => inTurn(() => set(key, value)),
  remove: (key) => inTurn(() => remove(key)),
  keys: () => inTurn(async () => [...new Set((await AsyncStorage.getAllKeys()).map(wholeKey))]),
}

// With the default, a locked iPhone could not read the token to send the car's position.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secrets: KeyValueStore = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
}
