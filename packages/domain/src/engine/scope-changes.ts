import { type RowChange, type ScopeKey, scopesHolding } from '../model'
import type { Change } from './world'

/** A command's changes as each scope sees them. A row that two scopes hold is in both lists. */
export function changesByScope(changes: Change[]): Map<ScopeKey, RowChange[]> {
  const byScope = new Map<ScopeKey, RowChange[]>()
  for (const { table, id, before, after } of changes) {
    const row = after ?? before
    for (const key of row ? scopesHolding(table, row) : []) {
      const list = byScope.get(key) ?? []
      list.push({ table, id, row: after })
      byScope.set(key, list)
    }
  }
  return byScope
}
