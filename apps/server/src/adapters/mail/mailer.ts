export interface Mailer {
  /** Plain text only, so nothing that people typed can become markup. */
  send(mail: { to: string; subject: string; text: string }): Promise<void>
}

const TIMEOUT_MS = 15_000

export async function createMailer(url: string, from: string): Promise<Mailer> {
  const { createTransport } = await import('nodemailer')
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  })
  return {
    async send({ to, subject, text }): Promise<void> {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text })
    },
  }
}
