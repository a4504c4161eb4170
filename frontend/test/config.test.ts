import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import korean from '../locales/ko.json';
import { dependencies } from '../package.json';
import { SERVER_URL } from './support/fake-api';

const inApp = (...parts: string[]) => path.join(__dirname, '..', ...parts);

// What a build would write into the native projects, after every plugin has had its say.
const config = JSON.parse(
  execFileSync(process.execPath, ['../scripts/expo.js', 'config', '--type', 'introspect', '--json'], {
    cwd: inApp(),
    env: { ...process.env, PABAL_SERVER_URL: SERVER_URL },
  }),
);
const { ios, android } = config._internal.modResults;

function sizeOfPng(file: string) {
  const png = readFileSync(inApp(file));
  return [png.readUInt32BE(16), png.readUInt32BE(20)];
}

function permissionsOf(library: string) {
  const manifest = inApp('../node_modules', library, 'android/src/main/AndroidManifest.xml');
  const xml = existsSync(manifest) ? readFileSync(manifest, 'utf8') : '';
  return xml.match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? [];
}

if (Platform.OS === 'ios') {
  test('the app has its identifier, icon and server', () => {
    expect(config.ios.bundleIdentifier).toBe('kr.pabal.app');
    expect(sizeOfPng(config.icon)).toEqual([1024, 1024]);
    expect(config.extra.serverUrl).toBe(SERVER_URL);
  });

  test('it asks only for the camera and photos, and says why in both languages', () => {
    const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(reasons.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of reasons) {
      expect(ios.infoPlist[key]).toMatch(/^Pabal /);
      expect(korean.ios[key]).toMatch(/[가-힣]/);
    }
  });

  test('it claims links to its server', () => {
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:pabal.test']);
  });
} else {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  test('the app has its identifier and icon, and stays out of backups', () => {
    expect(config.android.package).toBe('kr.pabal.app');
    expect(sizeOfPng(config.android.adaptiveIcon.foregroundImage)).toEqual([1024, 1024]);
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('it keeps only the permissions that it uses, counting those that libraries add', () => {
    const kept = new Set(Object.keys(dependencies).flatMap(permissionsOf));
    for (const { $ } of manifest['uses-permission']) {
      if ($['tools:node'] === 'remove') kept.delete($['android:name']);
      else kept.add($['android:name']);
    }
    expect([...kept].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('it claims mailed links to its server', () => {
    const verified = application.activity[0]['intent-filter'].find(({ $ }) => $?.['android:autoVerify']);
    expect(
      verified.data.map(({ $ }) => `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`),
    ).toEqual(expect.arrayContaining([`${SERVER_URL}/invite/`, `${SERVER_URL}/open/`]));
  });
}
