/**
 * An expected "no", in words that a parent understands. `forbidden` is about who asks,
 * `conflict` about the state of things, and `invalid` about what was sent.
 */
export interface Refusal {
  refused: 'invalid' | 'unknown' | 'forbidden' | 'missing' | 'conflict' | 'throttled'
  code: string
  message: string
  /** The input that it concerns, as a dotted path. */
  field?: string
}

export function isRefusal(value: unknown): value is Refusal {
  return typeof value === 'object' && value !== null && 'refused' in value
}

export function invalid(field: string, message: string): Refusal {
  return { refused: 'invalid', code: 'invalid', message, field }
}

export function forbidden(code: string, message: string): Refusal {
  return { refused: 'forbidden', code, message }
}

export function missing(code: string, message: string): Refusal {
  return { refused: 'missing', code, message }
}

export function conflict(code: string, message: string): Refusal {
  return { refused: 'conflict', code, message }
}

/** Refuses when `count` things would be more than `limit`. */
export function overLimit(count: number, limit: number, things: string): Refusal | undefined {
  return count > limit ? conflict('limit', `There can be at most ${limit} ${things}.`) : undefined
}
