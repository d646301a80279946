const texts = new WeakMap<object, string>()

/**
 * `JSON.stringify` for records that hold rows `depth` levels down. A row never changes, so its text is
 * kept, and writing a large group again costs little more than writing what is new in it.
 */
export function jsonByRow(value: unknown, depth: number): string {
  if (typeof value !== 'object' || value === null || Array.isArray(value))
    return JSON.stringify(value)
  if (depth === 0) {
    const text = texts.get(value) ?? JSON.stringify(value)
    texts.set(value, text)
    return text
  }
  const fields = Object.entries(value)
    .filter(([, field]) => field !== undefined)
    .map(([name, field]) => `${JSON.stringify(name)}:${jsonByRow(field, depth - 1)}`)
  return `{${fields.join()}}`
}
