import {
  CamelCasePlugin,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from 'kysely'

/** Our rows are flat, so their names can be worked out once for a result and not for each value. */
export class CamelColumns extends CamelCasePlugin {
  override async transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const columns = Object.keys(result.rows[0] ?? {})
    if (!columns.some((column) => column.includes('_'))) return result
    const names = columns.map((column) => this.camelCase(column))
    const rows = result.rows.map((stored) => {
      const row: UnknownRow = {}
      for (let index = 0; index < columns.length; index++)
        row[names[index] as string] = stored[columns[index] as string]
      return row
    })
    return { ...result, rows }
  }
}
