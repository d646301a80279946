// The package ships no types. These are the calls that we make.
declare module 'web-push' {
  export function generateRequestDetails(
    subscription: { endpoint: string; keys: { p256dh: string; auth: string } },
    payload: string,
    options: {
      vapidDetails: { subject: string; publicKey: string; privateKey: string }
      TTL: number
      urgency: 'high' | 'normal'
    },
  ): { endpoint: string; headers: Record<string, string>; body: Buffer }
}
