import { execSync } from 'node:child_process'
import { Platform } from 'react-native'

test('the built app has the permissions and background modes that a ride needs, room to store, and no backup', () => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  const { ios, android } = JSON.parse(
    execSync('npx expo config --type introspect --json', { env }).toString(),
  )._internal.modResults
  if (Platform.OS === 'ios') {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(
      expect.arrayContaining(['location', 'remote-notification']),
    )
    expect(ios.infoPlist.NSLocationAlwaysAndWhenInUseUsageDescription).toContain(
      'stops when the ride ends',
    )
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false)
    expect(JSON.stringify(ios.infoPlist)).not.toContain('Allow $(PRODUCT_NAME)')
    return
  }
  const { 'uses-permission': permissions, application } = android.manifest.manifest
  const asked = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1))
  expect(asked).toEqual(
    expect.arrayContaining([
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE_LOCATION',
      'WRITE_CALENDAR',
      'SCHEDULE_EXACT_ALARM',
    ]),
  )
  expect(asked.join()).not.toMatch(/STORAGE|SYSTEM_ALERT_WINDOW/)
  expect(application[0].$['android:allowBackup']).toBe('false')
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  })
})
