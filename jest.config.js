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
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      setupFiles: ['<rootDir>/test/support/seed-properties.ts'],
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...sharedConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/native-mocks.ts'],
      moduleNameMapper: {
        ...sharedConfig.moduleNameMapper,
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
    })),
  ],
};
