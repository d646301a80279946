import { setStringAsync as copyText } from 'expo-clipboard'

export { copyText }

/** Most desktop browsers have no share sheet. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) return copyText(text).then(() => 'copied')
  // It rejects when the sheet is closed unused.
  await navigator.share({ text }).catch(() => {})
  return 'shared'
}

export async function saveFile(download: string, text: string, type: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type }))
  Object.assign(document.createElement('a'), { href, download }).click()
  URL.revokeObjectURL(href)
}
