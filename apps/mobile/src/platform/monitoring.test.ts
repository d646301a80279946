import * as Sentry from '@sentry/react-native'
import { waitFor } from '@testing-library/react-native'
import { reportError, startMonitoring } from './monitoring'

const PRIVATE = ['40.71234', '2 Birch Road', 'secret-token', 'Isha']

test('with no DSN, Sentry is never started', async () => {
  startMonitoring(undefined)
  reportError(new Error('Unheard'))
  await Promise.resolve()
  expect(Sentry.getClient()).toBeUndefined()
})

test("no coordinate, address, token or child's name leaves in an event", async () => {
  const sent = []
  const transport = () => ({
    send: async (envelope) => void sent.push(JSON.stringify(envelope)),
    flush: async () => true,
  })
  startMonitoring('https://key@sentry.example/1', { transport })
  await waitFor(() => expect(Sentry.getClient()).toBeDefined())

  const words = PRIVATE.join(' ')
  Sentry.addBreadcrumb({ message: words })
  Sentry.setExtra('ride', words)
  Sentry.setUser({ username: words })
  const error = new TypeError(words, { cause: new Error(words) })
  error.stack += '\n    at open (https://carpool.example/reset-password#secret-token:1:1)'
  reportError(error)

  await waitFor(() => expect(sent.join()).toContain('TypeError'))
  expect(sent.join()).toContain('lineno')
  for (const secret of PRIVATE) expect(sent.join()).not.toContain(secret)
  await Sentry.close()
})
