import { readFileSync } from 'node:fs';
import path from 'node:path';
import appConfig from '../app.json';

const readProjectFile = relativePath =>
  readFileSync(path.join(__dirname, '..', relativePath), 'utf8');

const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const gradleScript = readProjectFile('android/app/build.gradle');
const infoPlist = readProjectFile('ios/Manjira/Info.plist').replace(/\s/g, '');

test('both projects have the version that Settings shows', () => {
  const { version } = appConfig.expo;

  expect(gradleScript).toContain(`versionName "${version}"`);
  expect(infoPlist).toContain(`VersionString</key><string>${version}<`);
});

test('both projects register the manjira scheme', () => {
  expect(manifest).toContain('android:scheme="manjira"');
  expect(infoPlist).toContain('URLSchemes</key><array><string>manjira<');
});

test('iOS allows background audio', () => {
  expect(infoPlist).toContain('UIBackgroundModes</key><array><string>audio<');
});

test('Android requests only the permissions that streaming needs', () => {
  const permissions = [...manifest.matchAll(/permission\.(\w+)"\/>/g)];

  expect(permissions.map(([, name]) => name)).toEqual([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'WAKE_LOCK',
  ]);
});

test('an Android release refuses cleartext HTTP', () => {
  expect(manifest).toContain('android:usesCleartextTraffic="false"');
});

test('an Android release is not signed with the debug key', () => {
  expect(gradleScript).toMatch(
    /release \{\s+signingConfig signingConfigs\.release/,
  );
});

test('MainActivity discards saved state', () => {
  expect(
    readProjectFile('android/app/src/main/java/app/manjira/MainActivity.kt'),
  ).toContain('super.onCreate(null)');
});
