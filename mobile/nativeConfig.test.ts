import { execFileSync } from 'node:child_process';
import { beforeAll, expect, it } from 'vitest';
import englishTexts from './locales/en.json';
import frenchTexts from './locales/fr.json';

let ios, android;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: import.meta.dirname,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    encoding: 'utf8',
  });
  ({ ios, android } = JSON.parse(output)._internal.modResults);
});

it('describes only the camera and photo permissions on iOS, in both languages', () => {
  const usageKeys = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

  expect(usageKeys).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  expect(ios.infoPlist).toMatchObject(englishTexts.ios);
  expect(Object.keys(frenchTexts.ios)).toEqual(usageKeys);
});

it('associates the iOS app with the domain of the API', () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'webcredentials:api.example.com',
  ]);
});

it('requests only the Android permissions that the app uses', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => [$['android:name'], $['android:maxSdkVersion'] ?? 'any']);

  expect(Object.fromEntries(permissions)).toEqual({
    'android.permission.CAMERA': 'any',
    'android.permission.INTERNET': 'any',
    'android.permission.VIBRATE': 'any',
    'android.permission.WRITE_EXTERNAL_STORAGE': '28',
  });
});

it('keeps the Android activity when a hardware scanner connects', () => {
  const { $: activity } = android.manifest.manifest.application[0].activity[0];

  expect(activity['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['keyboard', 'navigation']),
  );
});

it('raises the size of AsyncStorage on Android', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
});
