/** `flatMap`, for rules that run on every trip. V8's own takes ten times as long on short lists. */
export function gather<Item, Part>(
  items: readonly Item[],
  partsOf: (item: Item) => readonly Part[],
): Part[] {
  const parts: Part[] = []
  for (const item of items) for (const part of partsOf(item)) parts.push(part)
  return parts
}
