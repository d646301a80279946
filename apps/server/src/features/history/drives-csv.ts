import type { GroupState, HistoryEntry } from '@carpool/domain'
import { stringify } from 'csv-stringify/sync'

const COLUMNS = ['Date', 'Time', 'Trip', 'Family', 'Drives', 'Riders carried', 'Fair share']

export const CSV_HEADER = stringify([COLUMNS], { bom: true })

const cells = (...texts: unknown[]): string =>
  stringify([texts], { escape_formulas: true, eof: false })

/** Writes a line for each family that drove or owed a trip. Text that lines share is quoted once. */
export function csvLinesFor(group: GroupState): (entry: HistoryEntry) => string {
  const names = new Map(
    Object.values(group.groupFamilies).map(({ familyId, name }) => [familyId, cells(name)]),
  )
  return ({ date, time, title, drives, shares }) => {
    const trip = cells(date, time, title)
    const familyIds = new Set([...drives.map(({ familyId }) => familyId), ...Object.keys(shares)])
    const lines = [...familyIds].map((familyId) => {
      const own = drives.filter((drive) => drive.familyId === familyId)
      const carried = own.reduce((sum, drive) => sum + drive.ridersCarried, 0)
      const share = Math.round((shares[familyId] ?? 0) * 1e6) / 1e6
      return `${trip},${names.get(familyId) ?? ''},${own.length},${carried},${share}\n`
    })
    return lines.join('')
  }
}
