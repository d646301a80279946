import { type Dispatcher, fetch, type Response } from 'undici'
import { PrivateAddressError } from '../outbound/public-agent'
import { CalendarError, MAX_CALENDAR_BYTES, tooLarge } from './calendar-error'

const MAX_REDIRECTS = 5
const TIME_LIMIT_MS = 10_000
const HEADERS = { accept: 'text/calendar, text/csv, */*', 'user-agent': 'CarpoolOrganizer' }

/** Counts what is unpacked, since a small compressed answer can hold a great deal. */
async function textOf(response: Response): Promise<string> {
  const chunks: Uint8Array[] = []
  let size = 0
  for await (const chunk of response.body ?? []) {
    size += chunk.length
    if (size > MAX_CALENDAR_BYTES) throw tooLarge()
    chunks.push(chunk)
  }
  return Buffer.concat(chunks).toString()
}

async function follow(link: string, dispatcher: Dispatcher, signal: AbortSignal): Promise<string> {
  let url = new URL(link)
  for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
    if (url.protocol !== 'https:')
      throw new CalendarError('That link leads to an address that is not secure (https).')
    const response = await fetch(url, { dispatcher, signal, redirect: 'manual', headers: HEADERS })
    if (response.ok) return textOf(response)
    await response.body?.cancel()
    const location = response.headers.get('location')
    if (!location || response.status >= 400) {
      const advice = response.status < 500 ? 'The link may have been replaced.' : 'It may be down.'
      throw new CalendarError(`The calendar's site answered ${response.status}. ${advice}`)
    }
    url = new URL(location.replace(/^webcals?:/i, 'https:'), url)
  }
  throw new CalendarError('That link redirects too many times.')
}

/** Fetches a link that a user gave, through a dispatcher that refuses private addresses. */
export async function fetchCalendar(
  link: string,
  dispatcher: Dispatcher,
  timeLimitMs = TIME_LIMIT_MS,
): Promise<string> {
  const signal = AbortSignal.timeout(timeLimitMs)
  try {
    return await follow(link, dispatcher, signal)
  } catch (error) {
    if (error instanceof CalendarError) throw error
    const { cause } = error as Error & { cause?: { code?: string } }
    if (cause instanceof PrivateAddressError)
      throw new CalendarError('That link leads to a private network, which is not allowed.')
    if (cause?.code === 'UND_ERR_RES_EXCEEDED_MAX_SIZE') throw tooLarge()
    const what = signal.aborted ? 'took too long to answer' : 'could not be reached'
    throw new CalendarError(`The calendar's site ${what}.`)
  }
}
