/** Answers each key once, for as long as the function that it returns is kept. */
export function remembering<Value, Key = string>(
  limit = Number.POSITIVE_INFINITY,
): (key: Key, work: () => Value) => Value {
  const known = new Map<Key, Value>()
  return (key, work) => {
    let value = known.get(key)
    if (value === undefined) {
      if (known.size >= limit) known.clear()
      value = work()
      known.set(key, value)
    }
    return value
  }
}
