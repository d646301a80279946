import { type Dispatcher, request } from 'undici'
import { generateRequestDetails } from 'web-push'
import {
  lifetimeSeconds,
  type NotificationSender,
  type OutgoingAlert,
  type SendResult,
} from './sender'

export class WebPushSender implements NotificationSender {
  constructor(
    private readonly vapidDetails: { subject: string; publicKey: string; privateKey: string },
    private readonly dispatcher: Dispatcher,
  ) {}

  send(messages: OutgoingAlert[]): Promise<SendResult[]> {
    return Promise.all(
      messages.map((message) =>
        this.sendOne(message).catch((): SendResult => ({ status: 'failed' })),
      ),
    )
  }

  private async sendOne(message: OutgoingAlert): Promise<SendResult> {
    const { to, title, body, data, urgent } = message
    const details = generateRequestDetails(JSON.parse(to), JSON.stringify({ title, body, data }), {
      vapidDetails: this.vapidDetails,
      TTL: lifetimeSeconds(message),
      urgency: urgent ? 'high' : 'normal',
    })
    // The endpoint came from a user, so the request goes through our own guarded client.
    const { statusCode, body: answer } = await request(details.endpoint, {
      method: 'POST',
      headers: details.headers,
      body: details.body,
      dispatcher: this.dispatcher,
    })
    await answer.dump()
    if (statusCode === 404 || statusCode === 410) return { status: 'stale' }
    return { status: statusCode < 300 ? 'sent' : 'failed' }
  }
}
