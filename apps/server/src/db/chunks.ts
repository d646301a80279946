/** Both databases limit how many values one statement may carry. */
export function chunksOf<T>(items: T[], size = 500): T[][] {
  const chunks = []
  for (let first = 0; first < items.length; first += size)
    chunks.push(items.slice(first, first + size))
  return chunks
}
