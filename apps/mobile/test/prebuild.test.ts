import { execFile } from 'node:child_process';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';

const APP = join(import.meta.dirname, '..');
// A copy, because a prebuild also rewrites package.json.
const COPY = join(APP, '.expo/prebuild');
const built = (path) => readFileSync(join(COPY, path), 'utf8');

beforeAll(async () => {
  rmSync(COPY, { recursive: true, force: true });
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(join(APP, name), join(COPY, name), { recursive: true });
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  await promisify(execFile)(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), 'prebuild', '--no-install'],
    { env, cwd: COPY },
  );
}, 120_000);

test('Android asks for exact alarms and nothing needless, takes invite links, and backs nothing up', () => {
  const manifest = built('android/app/src/main/AndroidManifest.xml');
  const asked = [
    ...manifest.matchAll(
      /<uses-permission android:name="android.permission.(\w+)"(?![^>]*"remove")/g,
    ),
  ];
  expect(asked.map(([, name]) => name).sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
  expect(manifest).toContain('android:scheme="ivfcompanion"');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/no_backup"');
  expect(built('android/app/src/main/res/xml/no_backup.xml')).toContain(
    '<device-transfer><exclude',
  );
  expect(built('android/app/build.gradle')).toContain('org.ivfcompanion.app');
});

test('iOS may send time-sensitive pushes, explains each permission, and backs nothing up', () => {
  const entitlements = built('ios/IVFCompanion/IVFCompanion.entitlements');
  expect(entitlements).toMatch(/usernotifications.time-sensitive<\/key>\s*<true/);
  expect(entitlements).toContain('aps-environment');

  const info = built('ios/IVFCompanion/Info.plist');
  expect(info.match(/NS\w+(?=UsageDescription)/g).sort()).toEqual([
    'NSCamera',
    'NSFaceID',
    'NSPhotoLibrary',
  ]);
  expect(info).not.toContain('Allow $(PRODUCT_NAME)');
  for (const value of ['ivfcompanion', 'remote-notification', 'processing'])
    expect(info).toContain(`<string>${value}</string>`);
  expect(built('ios/IVFCompanion/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
});
