import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const PROJECT_ROOT = join(__dirname, '..');

let config, infoPlist, entitlements, manifest, application;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  ({ infoPlist, entitlements } = ios);
  manifest = android.manifest.manifest;
  application = manifest.application[0];
});

function listPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name']);
}

describe('Android', () => {
  // Gradle later merges in the libraries' manifests; only an explicit block removes their entries.
  test.each([
    ['the microphone', 'android.permission.RECORD_AUDIO'],
    ['activity recognition', 'android.permission.ACTIVITY_RECOGNITION'],
    ['overlays', 'android.permission.SYSTEM_ALERT_WINDOW'],
    ['reading external storage', 'android.permission.READ_EXTERNAL_STORAGE'],
    ['writing external storage', 'android.permission.WRITE_EXTERNAL_STORAGE'],
    ['push messages', 'com.google.android.c2dm.permission.RECEIVE'],
  ])('blocks %s', (_, permission) => {
    expect(listPermissions({ isBlocked: true })).toContain(permission);
  });

  test('declares only the expected permissions', () => {
    expect(listPermissions({ isBlocked: false }).sort()).toEqual([
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
    ]);
  });

  test('has no background audio service', () => {
    expect(application.service ?? []).toEqual([]);
  });

  test('has no Firebase configuration', () => {
    expect(config.android).not.toHaveProperty('googleServicesFile');
  });

  test('turns off cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('references the rules that turn off device-to-device transfer', () => {
    expect(application.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });
});

describe('iOS', () => {
  test('does not ask for the microphone', () => {
    expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  test('has no background audio or other background mode', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('has no push entitlement', () => {
    expect(entitlements).not.toHaveProperty('aps-environment');
  });

  test('has no Firebase configuration', () => {
    expect(config.ios).not.toHaveProperty('googleServicesFile');
  });

  test('excludes stored data from iCloud backup', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('says why the app reads motion', () => {
    expect(infoPlist.NSMotionUsageDescription).toContain('count your stands');
  });
});
