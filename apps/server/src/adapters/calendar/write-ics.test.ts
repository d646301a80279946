import fc from 'fast-check'
import ical from 'node-ical'
import { expect, test } from 'vitest'
import { writeIcs } from './write-ics'

const titles = fc.string({ unit: fc.constantFrom(...'a,;é日😀'), minLength: 1, size: 'large' })

test('a line never passes 75 bytes or splits a character, and a title is read back as it was', () => {
  fc.assert(
    fc.property(titles, (summary) => {
      const text = writeIcs([{ id: 'ride', start: new Date(0), summary }]).toString()
      for (const line of text.split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThan(76)
      expect(ical.sync.parseICS(text)).toMatchObject({
        vcalendar: { 'WR-CALNAME': 'Carpool' },
        ride: { summary },
      })
    }),
    { seed: 1 },
  )
})
