import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import createConfig from './app.config';

const RELEASE_VARIABLES = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://semt.example',
  IOS_BUNDLE_ID: 'test.semt.ios',
  ANDROID_PACKAGE: 'test.semt.android',
  ANDROID_GOOGLE_MAPS_API_KEY: 'maps-key',
  BUILD_NUMBER: '42',
};

const listAttributes = (elements) => elements.map(({ $: attributes }) => attributes);

describe('the introspected release configuration', () => {
  let config, ios, manifest, application;

  beforeAll(() => {
    const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      cwd: __dirname,
      env: { ...process.env, ...RELEASE_VARIABLES, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1' },
    });
    config = JSON.parse(output);
    ios = config._internal.modResults.ios;
    manifest = config._internal.modResults.android.manifest.manifest;
    [application] = manifest.application;
  });

  it('takes the identifiers and the build number from the environment', () => {
    expect(config.ios).toMatchObject({ bundleIdentifier: 'test.semt.ios', buildNumber: '42' });
    expect(config.android).toMatchObject({ package: 'test.semt.android', versionCode: 42 });
  });

  it('has the entitlements for pushes, Apple sign-in and universal links', () => {
    expect(ios.entitlements).toEqual({
      'aps-environment': 'development',
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': ['applinks:semt.example'],
    });
  });

  it('verifies app links for the sign-in link and places only', () => {
    const filters = application.activity[0]['intent-filter'].filter(({ $ }) => $?.['android:autoVerify']);

    expect(filters.flatMap(({ data }) => listAttributes(data))).toEqual([
      { 'android:scheme': 'https', 'android:host': 'semt.example', 'android:path': '/auth/link' },
      { 'android:scheme': 'https', 'android:host': 'semt.example', 'android:pathPrefix': '/place/' },
    ]);
  });

  it('explains each iOS permission in its own words, in both languages', () => {
    // expo-dev-client adds the local network text, and removes it from a release build.
    const { NSLocalNetworkUsageDescription, ...infoPlist } = ios.infoPlist;
    const texts = Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')));

    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'tr']);
    expect(texts).toEqual(config.locales.en.ios);
    expect(Object.keys(config.locales.tr.ios).sort()).toEqual(Object.keys(texts).sort());
  });

  it('declares only Android permissions that the app uses', () => {
    const permissions = listAttributes(manifest['uses-permission']).filter((entry) => entry['tools:node'] !== 'remove');

    expect(permissions.map((entry) => entry['android:name']).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each(['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'RECEIVE_BOOT_COMPLETED', 'USE_BIOMETRIC', 'ACCESS_WIFI_STATE'])(
    'blocks %s, which a library would merge in',
    (name) => {
      expect(listAttributes(manifest['uses-permission'])).toContainEqual({
        'android:name': `android.permission.${name}`,
        'tools:node': 'remove',
      });
    },
  );

  it('declares the collected data, and no tracking', () => {
    const { NSPrivacyTracking, NSPrivacyCollectedDataTypes } = config.ios.privacyManifests;
    const typeNames = NSPrivacyCollectedDataTypes.map((entry) =>
      entry.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''),
    );

    expect(NSPrivacyTracking).toBe(false);
    expect(typeNames).toEqual([
      'EmailAddress',
      'Name',
      'PhoneNumber',
      'UserID',
      'DeviceID',
      'PreciseLocation',
      'PhotosorVideos',
      'OtherUserContent',
      'ProductInteraction',
    ]);
  });

  it('requires HTTPS, and declares no other encryption', () => {
    expect(ios.infoPlist).toMatchObject({
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
      ITSAppUsesNonExemptEncryption: false,
    });
  });

  it('registers the icon font on iOS', () => {
    expect(ios.infoPlist.UIAppFonts).toEqual(['Ionicons.ttf']);
  });

  it('writes the Maps key to the manifest, and tells the app that it has one', () => {
    expect(listAttributes(application['meta-data'])).toContainEqual({
      'android:name': 'com.google.android.geo.API_KEY',
      'android:value': 'maps-key',
    });
    expect(config.extra.hasAndroidMapsKey).toBe(true);
  });

  it('refers to five images that exist', () => {
    const imagePaths = new Set(JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g));

    expect([...imagePaths].map((file) => existsSync(path.join(__dirname, file)))).toEqual([
      true,
      true,
      true,
      true,
      true,
    ]);
  });
});

describe('the variables', () => {
  function createConfigWith(variables) {
    const environment = jest.replaceProperty(process, 'env', variables);
    try {
      return createConfig();
    } finally {
      environment.restore();
    }
  }

  it.each([undefined, '', 'http://semt.example', 'semt.example', 'https://semt.example/api'])(
    'fail a release with EXPO_PUBLIC_API_URL=%s',
    (apiUrl) => {
      expect(() => createConfigWith({ ...RELEASE_VARIABLES, EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
        'EXPO_PUBLIC_API_URL must be an HTTPS origin',
      );
    },
  );

  it('fail with a BUILD_NUMBER that is no integer', () => {
    expect(() => createConfigWith({ BUILD_NUMBER: '1.2' })).toThrow(
      'BUILD_NUMBER must be a positive integer, received 1.2',
    );
  });

  it('need only the API address for a release bundle', () => {
    const config = createConfigWith({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://semt.example/' });

    expect(config.extra).toEqual({ hasAndroidMapsKey: false });
  });

  it('allow a development build an HTTP server, which has no app links', () => {
    const config = createConfigWith({ NODE_ENV: 'development', EXPO_PUBLIC_API_URL: 'http://192.168.1.2:3000' });

    expect([config.ios.associatedDomains, config.android.intentFilters]).toEqual([undefined, []]);
  });
});
