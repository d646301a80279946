import type { Mailer } from '../mail/mailer'
import type { NotificationSender, OutgoingAlert, SendResult } from './sender'

export class EmailSender implements NotificationSender {
  constructor(
    private readonly mailer: Mailer | undefined,
    private readonly publicUrl: string,
  ) {}

  async send(messages: OutgoingAlert[]): Promise<SendResult[]> {
    const results: SendResult[] = []
    for (const { to, title, body, data } of messages) {
      const text = `${body}\n\n${this.publicUrl}${data.url}\n\nYou can turn these e-mails off in Settings, under Alerts.`
      const sent = await this.mailer?.send({ to, subject: title, text }).then(
        () => true,
        () => false,
      )
      results.push({ status: sent ? 'sent' : 'failed' })
    }
    return results
  }
}
