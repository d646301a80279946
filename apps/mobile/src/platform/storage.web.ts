import type { Storage } from '@carpool/client'
import { createStore, del, get, keys, set } from 'idb-keyval'

function indexedDb(name: string): Storage {
  const store = createStore(name, 'values')
  return {
    get: async (key) => (await get<string>(key, store)) ?? null,
    set: (key, value) => set(key, value, store),
    remove: (key) => del(key, store),
    keys: () => keys<string>(store),
  }
}

export const storage = indexedDb('carpool')

/** A browser has no keychain. The content security policy keeps other people's scripts out. */
export const secrets = indexedDb('carpool-secrets')
