import type { ExpoConfig } from 'expo/config';

import bundledModels from './src/device/speech/bundledModels.json';

const APP_ID = 'app.dogear.mobile';
const ICON_BACKGROUND_COLOR = '#AE431D';
const LIGHT_BACKGROUND_COLOR = '#F1EADA';
const DARK_BACKGROUND_COLOR = '#191714';

const PERMISSION_TEXTS = {
  en: {
    NSPhotoLibraryUsageDescription:
      'Dogear shows your videos so that you can choose one to transcribe. The video stays on this phone.',
    NSMicrophoneUsageDescription: 'Dogear listens while live captions are on. The sound stays on this phone.',
  },
  de: {
    NSPhotoLibraryUsageDescription:
      'Dogear zeigt deine Videos, damit du eines zum Transkribieren auswählen kannst. Das Video bleibt auf diesem Gerät.',
    NSMicrophoneUsageDescription: 'Dogear hört zu, solange Live-Untertitel laufen. Der Ton bleibt auf diesem Gerät.',
  },
  es: {
    NSPhotoLibraryUsageDescription:
      'Dogear muestra tus vídeos para que elijas uno y transcribirlo. El vídeo se queda en este teléfono.',
    NSMicrophoneUsageDescription:
      'Dogear escucha mientras los subtítulos en directo están activos. El sonido se queda en este teléfono.',
  },
};

/** Libraries declare these for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

/** The Expo CLI sets NODE_ENV to `production` for `expo export` and for the bundle step of a native release build. */
function requireHttpsForRelease(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const isHttps = URL.canParse(apiUrl) && apiUrl.startsWith('https://');
  if (process.env.NODE_ENV === 'production' && !isHttps) {
    throw new Error(`A release bundle needs an https EXPO_PUBLIC_API_URL; got "${apiUrl}". See docs/phone-builds.md.`);
  }
}

/** Google's URL scheme is the client ID with its parts reversed. The plugin needs one even when sign-in is unset. */
function getGoogleUrlScheme(): string {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || 'unconfigured.apps.googleusercontent.com';
  return clientId.split('.').reverse().join('.');
}

const plugins: ExpoConfig['plugins'] = [
  'expo-router',
  'expo-apple-authentication',
  ['react-native-nitro-google-signin', { iosUrlScheme: getGoogleUrlScheme() }],
  ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 120,
      backgroundColor: LIGHT_BACKGROUND_COLOR,
      dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
    },
  ],
  [
    'expo-media-library',
    {
      photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
      savePhotosPermission: false,
      preventAutomaticLimitedAccessAlert: true,
      granularPermissions: ['video'],
    },
  ],
  [
    'expo-audio',
    { microphonePermission: PERMISSION_TEXTS.en.NSMicrophoneUsageDescription, enableBackgroundPlayback: false },
  ],
  [
    'expo-sharing',
    {
      ios: {
        enabled: true,
        appGroupId: `group.${APP_ID}`,
        extensionBundleIdentifier: `${APP_ID}.share`,
        activationRule: {
          supportsText: true,
          supportsWebUrlWithMaxCount: 1,
          supportsMovieWithMaxCount: 1,
          supportsFileWithMaxCount: 1,
        },
      },
      android: { enabled: true, singleShareMimeTypes: ['text/plain', 'audio/*', 'video/*'] },
    },
  ],
  [
    'expo-build-properties',
    {
      // iOS 17 is the first version that decodes Opus in MP4, which WebM files are remuxed to.
      ios: { deploymentTarget: '17.0' },
      android: { extraProguardRules: '-keep class com.rnwhisper.** { *; }' },
    },
  ],
  ['./plugins/withBundledModels.ts', { fileNames: Object.values(bundledModels) }],
  ['./plugins/withAsyncStorageSize.ts', { megabytes: 200 }],
  './plugins/withBackupRules.ts',
  './plugins/withoutRecordingService.ts',
];

export default function createConfig(): ExpoConfig {
  requireHttpsForRelease();
  return {
    name: 'Dogear',
    slug: 'dogear',
    scheme: 'dogear',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: Object.fromEntries(Object.entries(PERMISSION_TEXTS).map(([lang, texts]) => [lang, { ios: texts }])),
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: '1',
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Declares WebM as a movie type, so that the document picker offers such files.
        UTImportedTypeDeclarations: [
          {
            UTTypeIdentifier: 'org.webmproject.webm',
            UTTypeConformsTo: ['public.movie'],
            UTTypeTagSpecification: { 'public.filename-extension': ['webm'], 'public.mime-type': ['video/webm'] },
          },
        ],
      },
    },
    android: {
      package: APP_ID,
      versionCode: 1,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    plugins,
  };
}
