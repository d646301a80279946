import { once } from 'node:events'
import { createRequire } from 'node:module'
import { onTestFinished } from 'vitest'

// Neither package ships types.
const load = createRequire(import.meta.url)

interface Mail {
  to: { text: string }
  subject: string
  text: string
}

/** A real SMTP server on loopback, for as long as one test runs. */
export async function startSmtpServer(): Promise<{
  mails: Mail[]
  settings: Record<string, string>
}> {
  const mails: Mail[] = []
  const smtp = new (load('smtp-server').SMTPServer)({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream: unknown, _session: unknown, done: () => void): Promise<void> {
      mails.push(await load('mailparser').simpleParser(stream))
      done()
    },
  })
  const listener = smtp.listen(0, '127.0.0.1')
  await once(listener, 'listening')
  onTestFinished(() => new Promise<void>((resolve) => smtp.close(resolve)))
  return {
    mails,
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      MAIL_FROM: 'carpool@example.com',
    },
  }
}
