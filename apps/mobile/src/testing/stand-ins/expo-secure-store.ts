export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1

/** A locked iPhone opens only the items that were written to allow it. `failing` opens none. */
export const keychain = {
  locked: false,
  failing: false,
  items: new Map<string, { value: string; access?: number }>(),
}

export async function getItemAsync(key: string): Promise<string | null> {
  const item = keychain.items.get(key)
  if (
    keychain.failing ||
    (item && keychain.locked && item.access !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY)
  ) {
    throw new Error('User interaction is not allowed.')
  }
  return item?.value ?? null
}

export async function setItemAsync(
  key: string,
  value: string,
  options?: { keychainAccessible?: number },
): Promise<void> {
  keychain.items.set(key, { value, access: options?.keychainAccessible })
}

export async function deleteItemAsync(key: string): Promise<void> {
  keychain.items.delete(key)
}
