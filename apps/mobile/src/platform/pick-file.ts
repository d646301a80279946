import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'

export interface PickedFile {
  name: string
  size: number
  text(): Promise<string>
}

/** Any type may be picked, since phones and mail apps label ICS and CSV files in many ways. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync()).assets ?? []
  return (
    asset && { name: asset.name, size: asset.size ?? 0, text: () => new File(asset.uri).text() }
  )
}
