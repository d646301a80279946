import { createECDH } from 'node:crypto'
import type { ExpoSender } from '../../adapters/push/expo-sender'
import type { NotificationSender } from '../../adapters/push/sender'
import { keptValue } from '../../db/meta-store'
import type { Db } from '../../db/schema'
import type { Services } from '../../services'

export interface Senders {
  expo: ExpoSender
  web: NotificationSender
  email: NotificationSender
}

/** Browsers tie their subscriptions to this key pair, so it is made once and kept. */
export async function webPushKeys(db: Db): Promise<{ publicKey: string; privateKey: string }> {
  const make = (): string => {
    const curve = createECDH('prime256v1')
    const publicKey = curve.generateKeys('base64url')
    const privateKey = Buffer.from(curve.getPrivateKey('hex').padStart(64, '0'), 'hex').toString(
      'base64url',
    )
    return JSON.stringify({ publicKey, privateKey })
  }
  return JSON.parse(await keptValue(db, 'web-push-keys', make))
}

/** Loaded with the first alert, which keeps the server's start quick. */
export async function loadSenders({
  config,
  db,
  mailer,
  publicUrl,
  outbound,
}: Services): Promise<Senders> {
  const [{ ExpoSender }, { WebPushSender }, { EmailSender }, { createPublicAgent }] =
    await Promise.all([
      import('../../adapters/push/expo-sender'),
      import('../../adapters/push/web-push-sender'),
      import('../../adapters/push/email-sender'),
      import('../../adapters/outbound/public-agent'),
    ])
  const agent = outbound ?? createPublicAgent()
  // Push services want a way to reach whoever runs the server, and accept only https and mailto.
  const subject = publicUrl().replace(/^http:/, 'https:')
  return {
    expo: new ExpoSender(config.EXPO_ACCESS_TOKEN, agent),
    web: new WebPushSender({ subject, ...(await webPushKeys(db)) }, agent),
    email: new EmailSender(mailer, publicUrl()),
  }
}
