const STAND_INS = [
  'expo-location',
  'expo-task-manager',
  'expo-calendar',
  'expo-notifications',
  'expo-secure-store',
  'react-native-maps',
]
const PUBLISHED_AS_MODULES =
  '(jest-)?react-native|@react-native|expo|@expo|immer|@noble|@sentry|lucide-react-native|standard-navigation'

/** The same tests run under each phone's preset, on stand-ins for the native modules. */
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/src/testing/environment.cjs',
  setupFilesAfterEnv: ['<rootDir>/src/testing/set-up.ts'],
  testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${PUBLISHED_AS_MODULES}))`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    [`^(${STAND_INS.join('|')})$`]: '<rootDir>/src/testing/stand-ins/$1',
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest/async-storage-mock',
    '^@react-native-community/netinfo$': '@react-native-community/netinfo/jest/netinfo-mock',
  },
})

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 90_000, maxWorkers: 2 }
