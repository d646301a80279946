import { type AgendaItem, ridersIn, tripName, wordsFor } from '@carpool/domain'
import { clockAt, dayRange, longDay } from '@/ui/format'
import { doorLine } from '../homes/door-line'
import { crewNames, namesOf, ownRiding, plannedClock } from '../rides/ride-words'

const STYLE = `
  @page { margin: 14mm }
  body { font: 13pt/1.3 system-ui, sans-serif; color: #000; background: #fff; margin: 0 }
  h1 { font-size: 22pt; margin: 0 0 4mm }
  table { width: 100%; border-collapse: collapse }
  tbody { break-inside: avoid }
  th { text-align: left; font-size: 14pt; padding: 3mm 0 1mm; border-top: 1.5pt solid #000 }
  td { vertical-align: top; padding: 1mm 4mm 2mm 0 }
  td:first-child { white-space: nowrap; font-weight: 700; font-variant-numeric: tabular-nums }
  small, p { display: block; font-size: 10pt; color: #333 }`

const escaped = (text: string): string => text.replace(/[&<>]/g, (it) => `&#${it.charCodeAt(0)};`)

const cell = (text: string, note = ''): string =>
  `<td>${escaped(text)}<small>${escaped(note)}</small></td>`

function rowOf(item: AgendaItem): string {
  const { group, occurrence, ride, role, at } = item
  const words = wordsFor(group)
  const trip =
    cell(clockAt(occurrence.at, occurrence.zone)) + cell(tripName(occurrence), group.info.name)
  if (occurrence.cancelledBy !== null) return `<tr>${trip}<td colspan="2">Cancelled</td></tr>`
  const driving = role === 'driving'
  const childIds = driving
    ? ridersIn(occurrence, ride).map(({ childId }) => childId)
    : ownRiding(item)
  const when =
    childIds.length > 0 ? `${driving ? 'Leave' : 'Pickup'} at ${plannedClock(item, at)}` : ''
  const riders = cell(namesOf(item, childIds) || 'Not riding', doorLine(item))
  return `<tr>${trip}${riders}${cell(crewNames(item) || `No ${words.driver} yet`, when)}</tr>`
}

/** A week as one page for the fridge. It names drivers, since anyone in the house may read it, and no address. */
export function printableWeek(days: string[], items: AgendaItem[], today: string): string {
  const title = `Rides, ${dayRange(days[0] ?? today, days.at(-1) ?? today)}`
  const sections = days.map((day) => {
    const rows = items.filter(({ occurrence }) => occurrence.date === day).map(rowOf)
    const body = rows.join('') || '<tr><td colspan="4"><small>No rides</small></td></tr>'
    return `<tbody><tr><th colspan="4">${longDay(day)}</th></tr>${body}</tbody>`
  })
  return `<!doctype html><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style>
    <h1>${title}</h1><table>${sections.join('')}</table>
    <p>Printed on ${longDay(today)}. The app has any later changes.</p>`
}
