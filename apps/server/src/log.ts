import { type DestinationStream, type Logger, pino } from 'pino'
import type { Config } from './config'

/** An error's message may quote a name or an address, so only its kind and its frames are kept. */
function withoutMessage(error: Error & { code?: unknown }): object {
  const frames = error?.stack?.split('\n').filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line))
  return { type: error?.name, code: error?.code, frames: frames?.map((line) => line.trim()) }
}

/** Pino's own stream is not used, since on a full disk it hangs the process. */
export function createLog(
  level: Config['LOG_LEVEL'],
  destination: DestinationStream = process.stdout,
): Logger {
  return pino({ level, base: undefined, serializers: { err: withoutMessage } }, destination)
}
