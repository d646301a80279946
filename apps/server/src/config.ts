import { resolve } from 'node:path'
import { z } from 'zod'

const port = z.coerce.number('must be a port number').int().min(0).max(65_535)
const url = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address like ${example}` })
const webUrl = url(/^https?$/, 'https://example.org')
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const

export const DEFAULT_MAP_STYLE = {
  light: 'https://tiles.openfreemap.org/styles/liberty',
  dark: 'https://tiles.openfreemap.org/styles/dark',
}

const settings = z.object({
  PORT: port.default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => resolve(folder)),
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host/database').optional(),
  PUBLIC_URL: webUrl
    .refine((value) => !URL.canParse(value) || new URL(value).pathname === '/', 'must have no path')
    .transform((value) => new URL(value).origin)
    .optional(),
  CACHE_MB: z.coerce.number('must be a number of megabytes').int().min(1).default(128),
  TRUST_PROXY: z.coerce
    .number('must be the number of proxies in front')
    .int()
    .min(0)
    .max(5)
    .default(0),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.org').optional(),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must be an e-mail address').optional(),
  MAP_STYLE_URL: z.union([z.literal('none'), webUrl]).default(DEFAULT_MAP_STYLE.light),
  MAP_DARK_STYLE_URL: webUrl.optional(),
  VALHALLA_URL: webUrl.optional(),
  PHOTON_URL: webUrl.optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  SENTRY_DSN: webUrl.optional(),
  METRICS_PORT: port.min(1).optional(),
  BACKUP_DAYS: z.coerce.number('must be a number of days').int().min(0).max(3650).default(14),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
})

export type Config = z.output<typeof settings>

/** A fault that whoever runs the server can put right. Its message is all that is printed. */
export class OperatorError extends Error {}

export function readConfig(environment: Record<string, string | undefined> = process.env): Config {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()))
  const parsed = settings
    .refine((all) => !all.SMTP_URL || all.MAIL_FROM, {
      path: ['MAIL_FROM'],
      error: 'is needed with SMTP_URL',
    })
    .safeParse(given)
  if (parsed.success) return parsed.data
  const faults = parsed.error.issues.map(
    ({ path, message }) => `Setting ${String(path[0])}: ${message}`,
  )
  throw new OperatorError(faults.join('\n'))
}

/** The address at which the server can be opened on its own machine. */
export function localUrl({ HOST, PORT }: Config): string {
  const host = HOST === '0.0.0.0' || HOST === '::' ? 'localhost' : HOST
  return `http://${host.includes(':') ? `[${host}]` : host}:${PORT}`
}
