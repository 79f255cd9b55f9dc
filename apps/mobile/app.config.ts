import type { ExpoConfig } from 'expo/config';

const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Semt',
  slug: 'semt',
  scheme: 'semt',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  // Without the Firebase project's file, the Android app gets no pushes.
  android: { googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-apple-authentication',
    'expo-font',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Semt uses the camera when you take a photo for your review.',
        photosPermission: 'Semt adds the photos that you choose to your review.',
        microphonePermission: false,
      },
    ],
    'expo-localization',
    'expo-location',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#cd8a42' }],
    'expo-secure-store',
    'expo-splash-screen',
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
};

export default config;
