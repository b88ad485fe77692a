import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const BRAND_COLOR = '#023E8A';
const ANDROID_STORAGE_PROPERTY = 'AsyncStorage_db_size_in_MB';
const cameraPermission = 'Tappet uses the camera to scan asset labels and to photograph work.';
const microphonePermission = 'Tappet uses the microphone to record voice notes on work orders.';
const photosPermission = 'Tappet attaches the photos that you choose to work orders, assets and inspections.';

const config: ExpoConfig = {
  name: 'Tappet',
  slug: 'tappet',
  scheme: 'tappet',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.tappet.mobile', supportsTablet: true },
  android: {
    package: 'app.tappet.mobile',
    // Expo's template requests this for a development overlay.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: BRAND_COLOR },
  plugins: [
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
  extra: { serverUrl: process.env.TAPPET_SERVER_URL },
};

/** Raises AsyncStorage's 6 MB limit on Android, which a plant's history exceeds. */
function withLargeAndroidStorage(baseConfig: ExpoConfig): ExpoConfig {
  return withGradleProperties(baseConfig, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(
        (item) => item.type !== 'property' || item.key !== ANDROID_STORAGE_PROPERTY,
      ),
      { type: 'property', key: ANDROID_STORAGE_PROPERTY, value: '2048' },
    ];
    return gradleConfig;
  });
}

export default withLargeAndroidStorage(config);
