const MAX_READ_LENGTH = 300
const MAX_NAME_LENGTH = 60

/** Words such as "Safari on iOS", for the list of sign-ins. A device can claim to be anything. */
export async function deviceName(userAgent: string): Promise<string> {
  // React Native sends what each system's own HTTP client does.
  if (userAgent.includes(' CFNetwork/')) return 'The app on iOS'
  if (userAgent.startsWith('okhttp/')) return 'The app on Android'
  const { default: bowser } = await import('bowser')
  const { browser, os } = bowser.parse(userAgent.slice(0, MAX_READ_LENGTH) || '?')
  const name = [browser.name, os.name].filter(Boolean).join(' on ')
  return name.slice(0, MAX_NAME_LENGTH) || 'Unknown device'
}
