import { readFileSync, statSync } from 'node:fs'
import { dateOrder, field } from '@carpool/domain'
import { z } from 'zod'
import { CalendarError, MAX_CALENDAR_BYTES, tooLarge } from '../adapters/calendar/calendar-error'
import { openQuestion, readCalendar } from '../adapters/calendar/read-calendar'
import { OperatorError } from '../config'

const flags = z
  .object({ from: field.day, to: field.day, zone: field.zone, dates: dateOrder.optional() })
  .refine(({ from, to }) => from < to, { path: ['to'], error: 'It must be after --from.' })

export async function calendarRead(file: string, options: unknown): Promise<void> {
  const { data, error } = flags.safeParse(options)
  if (!data) {
    const faults = error.issues.map(({ path, message }) => `--${path.join()}: ${message}`)
    throw new OperatorError(`${faults[0]} For example: --from 2027-03-01 --zone Europe/London`)
  }
  const stats = statSync(file, { throwIfNoEntry: false })
  if (!stats || stats.isDirectory()) throw new OperatorError(`There is no file called ${file}.`)
  if (stats.size > MAX_CALENDAR_BYTES) throw new OperatorError(tooLarge().message)

  const text = readFileSync(file, 'utf8')
  const calendar = await readCalendar(text, data, { dateOrder: data.dates }).catch((fault) => {
    throw fault instanceof CalendarError ? new OperatorError(fault.message) : fault
  })
  const question = openQuestion(calendar)
  if (question) {
    const fix = calendar.sheet?.dateOrder
      ? 'Name that column "Date".'
      : 'Add --dates day-first or --dates month-first.'
    throw new OperatorError(`${question} ${fix}`)
  }
  for (const problem of calendar.problems) console.error(problem)
  if (calendar.events.length === 0 && calendar.problems.length > 0) process.exitCode = 1
  const events = calendar.events
    .filter(({ cancelled }) => !cancelled)
    .map(({ uid, cancelled, ...shown }) => shown)
  console.log(JSON.stringify(events, null, 2))
}
