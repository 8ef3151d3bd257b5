import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import type { AndroidShortcut } from './plugins/withAndroidShortcuts';

const IS_DEVELOPMENT = process.env.APP_VARIANT === 'development';
const APP_ID = IS_DEVELOPMENT ? 'app.perennial.mobile.dev' : 'app.perennial.mobile';
const APP_GROUP_ID = `group.${APP_ID}`;
const BUILD_NUMBER = 1;

const LIGHT_BACKGROUND = '#F7F2E7';
const DARK_BACKGROUND = '#111614';

const SHORTCUTS: (AndroidShortcut & { sfSymbol: string })[] = [
  {
    id: 'log_ce',
    title: 'Log CE',
    route: '/activities/new',
    sfSymbol: 'square.and.pencil',
    drawableName: 'shortcut_add',
  },
  {
    id: 'scan_certificate',
    title: 'Scan certificate',
    route: '/capture?source=camera',
    sfSymbol: 'camera',
    drawableName: 'shortcut_camera',
  },
];

const WIDGET = {
  name: 'PerennialWidget',
  title: 'CE progress',
  description: 'Your hours and your next renewal.',
};

const ANDROID_WIDGETS: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: WIDGET.name,
      label: WIDGET.title,
      description: WIDGET.description,
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: 60 * 60 * 1000,
    },
  ],
};

const SHARED_MIME_TYPES = ['application/pdf', 'image/*'];
const SHARE_ACTIVATION_PREDICATE =
  'SUBQUERY(extensionItems, $item, SUBQUERY($item.attachments, $attachment, ' +
  'ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "com.adobe.pdf" OR ' +
  'ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "public.image"' +
  ').@count > 0).@count > 0';

const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];
// Without INTERNET, ML Kit cannot upload its usage metrics. Development needs it to reach Metro.
const DEVELOPMENT_ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const config: ExpoConfig = {
  name: IS_DEVELOPMENT ? 'Perennial Dev' : 'Perennial',
  slug: 'perennial',
  scheme: 'perennial',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
    blockedPermissions: [
      ...UNUSED_ANDROID_PERMISSIONS,
      ...(IS_DEVELOPMENT ? [] : DEVELOPMENT_ANDROID_PERMISSIONS),
    ],
  },
  plugins: [
    // Mods run in reverse order, so this one is first in order to see every other entitlement.
    './plugins/withoutPushEntitlement',
    './plugins/withLatestIntent',
    ['./plugins/withAndroidBackupRules', { excludedDirectories: ['certificates'] }],
    ['./plugins/withAndroidShortcuts', { shortcuts: SHORTCUTS }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-dev-client', { addGeneratedScheme: IS_DEVELOPMENT }],
    'expo-router',
    'expo-background-task',
    'expo-font',
    'expo-image',
    'expo-sqlite',
    ['react-native-edge-to-edge', { android: { enforceNavigationBarContrast: false } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Perennial uses the camera to scan your CE certificates. They are read on this phone.',
        photosPermission:
          'Perennial imports the certificate photos that you choose. They are read on this phone.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#35702A' }],
    [
      'expo-quick-actions',
      {
        iosActions: SHORTCUTS.map(({ id, title, route, sfSymbol }) => ({
          id,
          title,
          icon: `symbol:${sfSymbol}`,
          params: { route },
        })),
      },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: APP_GROUP_ID,
          activationRule: SHARE_ACTIVATION_PREDICATE,
        },
        android: {
          enabled: true,
          singleShareMimeTypes: SHARED_MIME_TYPES,
          multipleShareMimeTypes: SHARED_MIME_TYPES,
        },
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: APP_GROUP_ID,
        widgets: [
          {
            name: WIDGET.name,
            displayName: WIDGET.title,
            description: WIDGET.description,
            ios: {
              supportedFamilies: [
                'systemSmall',
                'systemMedium',
                'accessoryCircular',
                'accessoryRectangular',
                'accessoryInline',
              ],
            },
          },
        ],
      },
    ],
    ['react-native-android-widget', ANDROID_WIDGETS],
    [
      'react-native-cloud-storage',
      { iCloudContainerEnvironment: IS_DEVELOPMENT ? 'Development' : 'Production' },
    ],
  ],
  experiments: {
    typedRoutes: true,
    reactCompiler: true,
    // Siri finds an App Intent only in the app target, which a module under modules/ is not part of.
    inlineModules: { watchedDirectories: ['intents'] },
  },
};

export default config;
