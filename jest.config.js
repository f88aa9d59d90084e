const ESM_PACKAGES = [
  '@expo',
  '@gorhom',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  'nativewind',
  'phosphor-react-native',
  'react-native',
  'standard-navigation',
  'uuid',
]

process.env.TZ = 'UTC'

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.ts'],
  clearMocks: true,
  // The first test of a file transforms React Native, which is slow on a loaded machine.
  testTimeout: 120_000,
}
