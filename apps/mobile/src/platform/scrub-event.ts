import type { ErrorEvent, Exception } from '@sentry/react-native'

/** A page's address can stand in a frame, and can hold a code or a token. A script's name cannot. */
const scriptName = (path = ''): string | undefined =>
  path.match(/[\w.-]+\.(?:m?js|bundle|jsbundle|tsx?)\b/)?.[0]

function scrubException({ type, stacktrace, mechanism }: Exception): Exception {
  const frames = stacktrace?.frames?.map(({ filename, function: name, lineno, colno, in_app }) => ({
    filename: `app:///${scriptName(filename) ?? 'page'}`,
    function: name,
    lineno,
    colno,
    in_app,
  }))
  return {
    type,
    value: 'Message withheld',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames },
  }
}

/**
 * Keeps only where the code failed. Any message, breadcrumb or context might hold a position, an
 * address or a child's name, so what is sent is listed, and all else is left behind.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk, exception } = event
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    exception: { values: exception?.values?.map(scrubException) },
  }
}
