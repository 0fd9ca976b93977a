import type { ExpoConfig } from 'expo/config';

import englishLocale from './assets/locales/en.json';
import { version } from './package.json';

const VARIANTS = {
  development: { name: 'Ringsum Dev', applicationId: 'de.ringsum.app.development' },
  preview: { name: 'Ringsum Preview', applicationId: 'de.ringsum.app.preview' },
  production: { name: 'Ringsum', applicationId: 'de.ringsum.app' },
};
type Variant = keyof typeof VARIANTS;

const BRAND_COLOR = '#1559E0';
const PERMISSION_TEXTS = englishLocale.ios;

/** Server pages that open in the app when it is installed. */
const APP_LINK_PATH_PREFIXES = ['/share/', '/magic-link'];

/** Libraries declare these. The system's photo picker and calendar dialog need none of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_CALENDAR',
  'android.permission.WRITE_CALENDAR',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

function getVariant(): Variant {
  const variant = process.env.APP_VARIANT ?? 'development';
  if (!Object.hasOwn(VARIANTS, variant)) {
    const expected = Object.keys(VARIANTS).join(', ');
    throw new Error(`APP_VARIANT must be one of ${expected}, received "${variant}".`);
  }
  return variant as Variant;
}

function getBuildNumber(): number {
  const value = process.env.BUILD_NUMBER ?? '1';
  if (!/^[1-9]\d*$/.test(value)) {
    throw new Error(`BUILD_NUMBER must be a positive integer, received "${value}".`);
  }
  return Number(value);
}

/** Returns the API's host name. Only development may lack an https address, and then has no host. */
function getAppLinkHost(variant: Variant): string | undefined {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (apiUrl.startsWith('https://') && URL.canParse(apiUrl)) {
    return new URL(apiUrl).hostname;
  }
  if (variant !== 'development') {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a ${variant} build, received "${apiUrl}".`,
    );
  }
  return undefined;
}

function createPlugins(allowsCleartext: boolean): ExpoConfig['plugins'] {
  return [
    'expo-router',
    'expo-font',
    'expo-image',
    'expo-status-bar',
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 120,
        backgroundColor: '#F7F8FA',
        dark: { backgroundColor: '#12141F' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PERMISSION_TEXTS.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      // Only iOS 16 needs a permission for the dialog that adds an event.
      'expo-calendar',
      {
        calendarPermission: PERMISSION_TEXTS.NSCalendarsUsageDescription,
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          usesCleartextTraffic: allowsCleartext,
          enableMinifyInReleaseBuilds: true,
          enableShrinkResourcesInReleaseBuilds: true,
        },
      },
    ],
  ];
}

export default function createConfig(): ExpoConfig {
  const variant = getVariant();
  const { name, applicationId } = VARIANTS[variant];
  const host = getAppLinkHost(variant);
  const buildNumber = getBuildNumber();
  const allowsCleartext = variant === 'development';

  return {
    name,
    slug: 'ringsum',
    scheme: 'ringsum',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/images/icon.png',
    locales: { en: './assets/locales/en.json', de: './assets/locales/de.json' },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: `${buildNumber}`,
      associatedDomains: host ? [`applinks:${host}`] : [],
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: allowsCleartext,
        },
      },
    },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      allowBackup: false,
      // Without it, Android may deliver a reminder up to an hour late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      intentFilters: host
        ? APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host, pathPrefix },
          }))
        : [],
    },
    plugins: createPlugins(allowsCleartext),
    experiments: { typedRoutes: true },
  };
}
