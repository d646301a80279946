import { AppState } from 'react-native'

const { server, ...networking } = globalThis.outside
for (const [name, value] of Object.entries(networking))
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true })
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync'
AppState.currentState = 'active'

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants')
  const extra = { serverUrl: globalThis.outside.server.url, hasGoogleMaps: false }
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: { scheme: 'carpool', extra } },
  }
})
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker')
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }))
