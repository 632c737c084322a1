import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';
import { version } from './package.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APP_ID = 'app.tautline';
const ACCENT = '#2563EB';
const organization = process.env.SENTRY_ORG;
const project = process.env.SENTRY_PROJECT;

/** The upload fails a release build that has no Sentry project, so it waits for one. */
const sourceMapUpload: Plugins =
  organization && project ? [['@sentry/react-native/expo', { organization, project }]] : [];

/** expo-notifications always asks for push. The end of rest is a local notification. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

export default withoutPush({
  name: 'Tautline',
  slug: 'tautline',
  scheme: 'tautline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      monochromeImage: './assets/images/adaptive-foreground.png',
      backgroundColor: ACCENT,
    },
    // Without it, Android may hold the end-of-rest notification back to save power.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    'expo-router',
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Tautline uses Bluetooth to read the bar’s position from your encoder.',
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-notifications', { icon: './assets/images/notification.png', color: ACCENT }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 200,
        backgroundColor: '#F6F7F5',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#0B0F17' },
      },
    ],
    ...sourceMapUpload,
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
});
