import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

const APP_ID = 'app.gylebook';
const IMAGES = './assets/images';

/** A development build needs the network to reach Metro. No other build has it. */
const development = process.env.APP_VARIANT === 'development';

/** Permissions that the template or a library would add, and that Gylebook has no use for. */
const UNUSED_PERMISSIONS = [
  'RECORD_AUDIO',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'VIBRATE',
  ...(development ? [] : ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW']),
];

const config: ExpoConfig = {
  name: 'Gylebook',
  slug: 'gylebook',
  scheme: 'gylebook',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${IMAGES}/icon.png`,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: `${IMAGES}/icon-adaptive.png`,
      monochromeImage: `${IMAGES}/icon-monochrome.png`,
      backgroundColor: '#17609C',
    },
  },
  web: { output: 'single' },
  plugins: [
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Gylebook uses the camera to add photos to your batches. It sends them nowhere.',
        photosPermission:
          'Gylebook adds the photos that you choose to your batches. It sends them nowhere.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: `${IMAGES}/splash.png`,
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0C1218' },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

// Before Android 10, taking a photo needs the broad storage permission.
export default withGradleProperties(config, (gradle) => {
  gradle.modResults.push({ type: 'property', key: 'android.minSdkVersion', value: '29' });
  return gradle;
});
