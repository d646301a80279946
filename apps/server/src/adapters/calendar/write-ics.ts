import ical, { type ICalEventData } from 'ical-generator'

const END = 'END:VCALENDAR'
const LONG_LINE = /^.{76,}/gm
/** A line's worth of UTF-8 bytes that has more after it, and that ends between two characters. */
const FULL_LINE = /.{71,74}(?=[^\x80-\xbf])/g

/**
 * The calendar's own `toString` folds long lines by encoding each character alone, which is nine
 * tenths of its time. ical-generator 11 mends that, but needs Node 22.
 */
export function writeIcs(events: ICalEventData[]): Buffer {
  const calendar = ical({ name: 'Carpool', prodId: '//Carpool Organizer//EN', ttl: 3600 })
  const head = calendar.toString().replace(END, '')
  const body = events.map((event) => calendar.createEvent(event).toString()).join('')
  const bytes = Buffer.from(head + body + END).toString('latin1')
  const folded = bytes.replace(LONG_LINE, (line) => line.replace(FULL_LINE, '$&\r\n '))
  return Buffer.from(folded, 'latin1')
}
