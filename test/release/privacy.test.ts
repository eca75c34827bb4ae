import { execSync } from 'node:child_process';

// What the native projects are generated from, with every config plugin applied.
const config = JSON.parse(
  execSync('npm run --silent expo -- config --type introspect --json', { encoding: 'utf8' }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application[0];

const permissions = (removed: boolean) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

test('Android asks for nothing itself, and strips what libraries would add', () => {
  expect(permissions(false)).toEqual([]);
  expect(permissions(true)).toEqual(
    expect.arrayContaining([
      'INTERNET',
      'RECORD_AUDIO',
      'ACCESS_FINE_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
    ]),
  );
  expect(permissions(true)).not.toContain('CAMERA');
});

test('Android starts at the version whose camera needs no storage permission', () => {
  expect(
    android.gradleProperties.findLast(({ key }) => key === 'android.minSdkVersion').value,
  ).toBe('29');
});

test('Android keeps the journal out of cloud backup', () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

test('iOS explains the camera and the library, and asks for nothing else', () => {
  const purposes = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(purposes)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Gylebook /),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Gylebook /),
  });
});

test('neither platform takes over-the-air updates', () => {
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
  });
});
