/** The Android manifest and Info.plist that the config and its plugins produce. */
import { execSync } from 'node:child_process';

function introspectConfig(variant) {
  const output = execSync('npx expo config --type introspect --json', {
    env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1' },
  });
  const { android, ios } = JSON.parse(output)._internal.modResults;
  const { manifest } = android.manifest;
  const listPermissions = (isRemoved) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  return {
    requested: listPermissions(false),
    blocked: listPermissions(true),
    application: manifest.application[0].$,
    infoPlist: ios.infoPlist,
  };
}

describe('the release build', () => {
  let config;
  beforeAll(() => {
    config = introspectConfig('');
  });

  test('blocks the network and the microphone, whichever library asks', () => {
    expect(config.blocked).toEqual(
      expect.arrayContaining(['INTERNET', 'ACCESS_NETWORK_STATE', 'RECORD_AUDIO']),
    );
  });

  test('requests only vibration, and the storage access that the picker needs on older Android versions', () => {
    expect(config.requested).toEqual(['READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
  });

  test('turns off Android’s cloud backup', () => {
    expect(config.application['android:allowBackup']).toBe('false');
  });

  test('allows no arbitrary loads on iOS', () => {
    expect(config.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('has only camera and photo prompts on iOS, and each says why', () => {
    const prompts = Object.entries(config.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(prompts)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('drying log'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('drying log'),
    });
  });
});

test('the development variant can reach Metro', () => {
  expect(introspectConfig('development').requested).toContain('INTERNET');
});
