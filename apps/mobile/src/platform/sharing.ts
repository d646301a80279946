import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

export { setStringAsync as copyText } from 'expo-clipboard'

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message })
  return 'shared'
}

export async function saveFile(name: string, text: string, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(text)
  await shareAsync(file.uri, { mimeType })
}
