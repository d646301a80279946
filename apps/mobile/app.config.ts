import type { ExpoConfig } from 'expo/config'
import { AndroidConfig } from 'expo/config-plugins'

const {
  SERVER_URL = 'http://127.0.0.1:3000',
  APP_ID = 'org.example.carpool',
  GOOGLE_MAPS_KEY,
  GOOGLE_SERVICES_FILE,
  SENTRY_DSN,
  EAS_PROJECT_ID,
  EAS_BUILD_PROFILE,
} = process.env

// The defaults are for development, and a store build with them could never sign anyone in.
if (
  EAS_BUILD_PROFILE === 'production' &&
  !(SERVER_URL.startsWith('https://') && process.env.APP_ID)
)
  throw new Error('A production build needs APP_ID, and a SERVER_URL that starts with https://')

const BLUE = '#1D4ED8'
const WHILE_DRIVING =
  'While you drive a ride, its families see where you are. Sharing stops when the ride ends.'

const config: ExpoConfig = {
  name: 'Carpool Organizer',
  slug: 'carpool-organizer',
  scheme: 'carpool',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BLUE,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', name: 'Carpool Organizer' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BLUE }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: './assets/notification.png', color: BLUE, enableBackgroundRemoteNotifications: true },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: `${WHILE_DRIVING} It can also place your home on the map.`,
        locationAlwaysAndWhenInUsePermission: WHILE_DRIVING,
        locationAlwaysPermission: WHILE_DRIVING,
        motionUsagePermission: 'Carpool Organizer does not use your motion data.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Adds your rides to a calendar, and removes them when they change.',
        remindersPermission: 'Carpool Organizer does not use your reminders.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_KEY }],
    '@react-native-community/datetimepicker',
  ],
  extra: {
    serverUrl: SERVER_URL.replace(/\/$/, ''),
    sentryDsn: SENTRY_DSN,
    hasGoogleMaps: Boolean(GOOGLE_MAPS_KEY),
    eas: { projectId: EAS_PROJECT_ID },
  },
}

// AsyncStorage's own limit on Android is 6 MB, which two or three large groups would fill.
const withRoomToStore = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin([
  { propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '200' },
])

export default withRoomToStore(config)
