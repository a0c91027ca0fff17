import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { PALETTES } from './constants/palette';
import { version } from './package.json';

/** Only this variant may use the network, which it needs in order to reach Metro. */
const isDevelopmentVariant = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopmentVariant ? 'app.dryline.dev' : 'app.dryline';

const DEVELOPMENT_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW'];
const blockedPermissions = ['RECORD_AUDIO', ...(isDevelopmentVariant ? [] : DEVELOPMENT_PERMISSIONS)];

export default {
  name: isDevelopmentVariant ? 'Dryline Dev' : 'Dryline',
  slug: 'dryline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentVariant,
      },
    },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: PALETTES.light.header,
    },
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-sqlite',
    'expo-font',
    'expo-image',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 240, backgroundColor: PALETTES.light.header },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Dryline uses the camera to photograph damage and meter readings for a job’s drying log.',
        photosPermission: 'Dryline opens your photos so that you can add one to a job’s drying log.',
        microphonePermission: false,
      },
    ],
  ],
} satisfies ExpoConfig;
