// A zone with daylight saving time and a non-zero offset, so that date bugs fail on every machine.
process.env.TZ = 'America/Chicago';

/** Packages that publish only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'nativewind',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation',
  'd3-',
  'internmap',
  'uuid',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...sharedConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
    })),
  ],
};
