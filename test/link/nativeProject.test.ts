import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const copy = mkdtempSync(join(tmpdir(), 'tautline-'));
const read = (path: string) => readFileSync(join(copy, path), 'utf8');

// Prebuild rewrites package.json, so it runs on a copy.
beforeAll(() => {
  for (const path of ['package.json', 'app.config.ts', 'assets/images']) {
    cpSync(path, join(copy, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}, 180_000);
afterAll(() => rmSync(copy, { recursive: true }));

it('Android asks for Bluetooth, and for no microphone, storage or push', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const tags = manifest.match(/<uses-permission[^>]+>/g);
  const nameOf = (tag: string) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"'));
  const asked = tags.filter((tag) => !removed.includes(tag));
  const always = expect.any(String);
  const beforeAndroid12 = expect.stringContaining('maxSdkVersion="30"');

  expect(Object.fromEntries(asked.map((tag) => [nameOf(tag), tag]))).toEqual({
    BLUETOOTH: always,
    BLUETOOTH_ADMIN: always,
    BLUETOOTH_CONNECT: always,
    BLUETOOTH_SCAN: expect.stringContaining('neverForLocation'),
    ACCESS_COARSE_LOCATION: beforeAndroid12,
    ACCESS_FINE_LOCATION: beforeAndroid12,
    INTERNET: always,
    MODIFY_AUDIO_SETTINGS: always,
    SCHEDULE_EXACT_ALARM: always,
    VIBRATE: always,
  });
  // Libraries bring these in their own manifests, so leaving them out would not be enough.
  expect(removed.map(nameOf)).toEqual(
    expect.arrayContaining([
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ]),
  );
});

it('iOS explains its use of Bluetooth, and has no microphone, background mode or push', () => {
  const info = read('ios/Tautline/Info.plist');
  const texts = [...info.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g)];
  expect(Object.fromEntries(texts.map(([, use, text]) => [use, text]))).toEqual({
    BluetoothAlways: 'Tautline uses Bluetooth to read the bar’s position from your encoder.',
    LocalNetwork: expect.stringContaining('Expo Dev Launcher'),
  });
  expect(read('ios/Tautline.xcodeproj/project.pbxproj')).toContain(
    'Strip Local Network Keys for Release',
  );
  expect(info).not.toContain('UIBackgroundModes');
  expect(read('ios/Tautline/Tautline.entitlements')).not.toContain('<key>');
});
