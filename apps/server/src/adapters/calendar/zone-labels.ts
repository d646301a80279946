import { type Day, HOUR_MS, instantOf } from '@carpool/domain'

/** The zones that each label may mean. People write "EST" all year round, and mean the local clock. */
const ALL_YEAR: Record<string, string> = {
  'ast|atlantic': 'America/Halifax America/Puerto_Rico',
  'es?t|eastern': 'America/New_York',
  'cs?t|central': 'America/Chicago',
  'ms?t|mountain': 'America/Denver America/Phoenix',
  'ps?t|pacific': 'America/Los_Angeles',
  'aks?t': 'America/Anchorage',
  hst: 'Pacific/Honolulu',
  gmt: 'Europe/London UTC',
  ist: 'Europe/Dublin Asia/Jerusalem Asia/Kolkata',
  'cet|mez': 'Europe/Berlin',
  eet: 'Europe/Athens',
  awst: 'Australia/Perth',
  acst: 'Australia/Adelaide Australia/Darwin',
  'aes?t': 'Australia/Sydney Australia/Brisbane',
  'nzs?t': 'Pacific/Auckland',
}
const EXACT: Record<string, string> = {
  utc: 'UTC',
  adt: 'America/Halifax',
  edt: 'America/New_York',
  cdt: 'America/Chicago',
  mdt: 'America/Denver',
  pdt: 'America/Los_Angeles',
  akdt: 'America/Anchorage',
  bst: 'Europe/London',
  'cest|mesz': 'Europe/Berlin',
  eest: 'Europe/Athens',
  acdt: 'Australia/Adelaide',
  aedt: 'Australia/Sydney',
  nzdt: 'Pacific/Auckland',
}
/** Farther off than this, a label more likely means another zone: "CST" is also China's. */
const FARTHEST_MS = 6 * HOUR_MS

const NAMES = Object.keys({ ...ALL_YEAR, ...EXACT }).join('|')
/** An offset such as "GMT-5" is no label. */
const LABEL = new RegExp(
  `(?<=\\d.{0,7}|noon) \\(?(${NAMES})(?: (?:standard )?time)?\\b\\)?(?![+-]\\d\\d?(?::00)?\\)?$)`,
  'gi',
)

export const withoutZoneLabels = (time: string): string => time.replace(LABEL, '')

function zonesNamed(label: string, own: string, day: Day): string[] {
  const lookUp = (table: Record<string, string>): string[] =>
    Object.entries(table).flatMap(([names, zones]) =>
      new RegExp(`^(${names})$`, 'i').test(label) ? zones.split(' ') : [],
    )
  const noon = (zone: string, date = day): number =>
    instantOf(date, '12:00', zone) - Date.parse(date)
  const winterNoon = (zone: string): number =>
    Math.max(...['01', '07'].map((month) => noon(zone, `${day.slice(0, 4)}-${month}-01`)))

  const allYear = lookUp(ALL_YEAR)
  if (allYear.some((zone) => winterNoon(zone) === winterNoon(own))) return [own]
  return [...allYear, ...lookUp(EXACT)].filter(
    (zone) => zone === 'UTC' || Math.abs(noon(zone) - noon(own)) <= FARTHEST_MS,
  )
}

/** The zone of times such as "2:30 PM EST", unless it is in doubt. With no label it is the group's own. */
export function zoneOf(times: string[], own: string, day: Day): string | undefined {
  const labels = times.flatMap((time) => [...time.matchAll(LABEL)]).map(([, label = '']) => label)
  if (labels.length === 0) return own
  const zones = labels.flatMap((label) => zonesNamed(label, own, day))
  const noons = new Set(zones.map((zone) => instantOf(day, '12:00', zone)))
  return noons.size === 1 ? zones[0] : undefined
}
