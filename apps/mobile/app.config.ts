import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import packageJson from './package.json';

const APPLICATION_ID = 'com.kilowage.app';

/** The required-reason APIs that the libraries' own privacy manifests declare. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

/** What the server stores: the account, pay figures and notes. */
const COLLECTED_DATA_TYPES = [
  'NSPrivacyCollectedDataTypeEmailAddress',
  'NSPrivacyCollectedDataTypeUserID',
  'NSPrivacyCollectedDataTypeOtherFinancialInfo',
  'NSPrivacyCollectedDataTypeOtherUserContent',
];

function assertHttpsApiUrl(apiUrl: string | undefined): void {
  if (z.url({ protocol: /^https$/ }).safeParse(apiUrl).success) return;
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an https:// URL in a release build; received "${apiUrl ?? ''}".`,
  );
}

// Expo CLI sets NODE_ENV when it bundles for release, and every profile in eas.json is a release.
if (process.env.NODE_ENV === 'production' || process.env.EAS_BUILD) {
  assertHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL);
}

const config: ExpoConfig = {
  name: 'Kilowage',
  slug: 'kilowage',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
        NSPrivacyCollectedDataType: type,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-background.png',
      foregroundImage: './assets/adaptive-foreground.png',
      // A themed icon uses only the alpha channel of its image.
      monochromeImage: './assets/adaptive-foreground.png',
    },
    // Keystore keys are not restored, so a new device signs in and receives its data through sync.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Declared by androidx.biometric, a dependency of expo-secure-store.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    // Its backup rules also cover device-to-device transfer, which ignores `allowBackup`.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: '#F6F6FA',
        dark: { image: './assets/logo.png', backgroundColor: '#000000' },
      },
    ],
  ],
};

export default config;
