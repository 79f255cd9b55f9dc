import type { ExpoConfig } from 'expo/config';

import blockedPermissionsBySource from './native-config/blocked-permissions.json';
import permissionTexts from './native-config/permission-texts.json';
import privacyManifests from './native-config/privacy-manifest.json';

const ICON_BACKGROUND_COLOR = '#322042';
const ACCENT_COLOR = '#cd8a42';
const HTTPS_ORIGIN_PATTERN = /^https:\/\/([a-z0-9.-]+)(:\d+)?\/?$/i;

/** An empty value counts as not set. */
function getVariable(name: string): string | undefined {
  return process.env[name] || undefined;
}

/** Returns the host whose links open the app. A development build may use an HTTP server, and then has none. */
function getLinkHost(): string | undefined {
  const apiUrl = getVariable('EXPO_PUBLIC_API_URL');
  const host = apiUrl?.match(HTTPS_ORIGIN_PATTERN)?.[1];
  // Expo sets NODE_ENV when it bundles a release, from Xcode and Gradle too.
  if (!host && getVariable('NODE_ENV') === 'production') {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS origin such as https://semt.example, received ${apiUrl}`);
  }
  return host;
}

function getBuildNumber(): number {
  const buildNumber = getVariable('BUILD_NUMBER') ?? '1';
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(`BUILD_NUMBER must be a positive integer, received ${buildNumber}`);
  }
  return Number(buildNumber);
}

function createIosConfig(linkHost: string | undefined): ExpoConfig['ios'] {
  return {
    bundleIdentifier: getVariable('IOS_BUNDLE_ID'),
    appleTeamId: getVariable('APPLE_TEAM_ID'),
    buildNumber: String(getBuildNumber()),
    usesAppleSignIn: true,
    // The server's association file lists the paths.
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...permissionTexts.en,
      // HTTP is allowed only on the local network, for a development build.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests,
  };
}

function createAndroidConfig(linkHost: string | undefined): ExpoConfig['android'] {
  const linkFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [
      { scheme: 'https', host: linkHost, path: '/auth/link' },
      { scheme: 'https', host: linkHost, pathPrefix: '/place/' },
    ],
  };
  return {
    package: getVariable('ANDROID_PACKAGE'),
    versionCode: getBuildNumber(),
    // Without the Firebase project's file, the Android app gets no pushes.
    googleServicesFile: getVariable('GOOGLE_SERVICES_FILE'),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    intentFilters: linkHost ? [linkFilter] : [],
    // WRITE_EXTERNAL_STORAGE stays: before Android 10, expo-image-picker opens no camera without it.
    blockedPermissions: Object.values(blockedPermissionsBySource).flat(),
    // The account's data is on the server, and its session cannot be restored on another phone.
    allowBackup: false,
  };
}

export default function createConfig(): ExpoConfig {
  const linkHost = getLinkHost();
  const androidGoogleMapsApiKey = getVariable('ANDROID_GOOGLE_MAPS_API_KEY');
  return {
    name: 'Semt',
    slug: 'semt',
    scheme: 'semt',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: ACCENT_COLOR,
    locales: { en: { ios: permissionTexts.en }, tr: { ios: permissionTexts.tr } },
    ios: createIosConfig(linkHost),
    android: createAndroidConfig(linkHost),
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-apple-authentication',
      'expo-font',
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
      // The motion text stays: the library links CoreMotion, so Apple refuses an upload without it.
      ['expo-location', { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: ICON_BACKGROUND_COLOR },
      ],
      // Registers the font at launch on iOS, so that the first frame has its icons.
      '@react-native-vector-icons/ionicons',
      ['react-native-maps', { androidGoogleMapsApiKey }],
    ],
    extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
}
