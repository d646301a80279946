import { printAsync } from 'expo-print'

export async function printPage(html: string): Promise<void> {
  // On iOS it rejects when the print sheet is closed unused.
  await printAsync({ html }).catch((error) => {
    if (error?.code !== 'ERR_PRINT_INCOMPLETE') throw error
  })
}
