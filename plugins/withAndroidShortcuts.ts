import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withStringsXml,
  XML,
} from 'expo/config-plugins';
import path from 'node:path';

export interface AndroidShortcut {
  /** Lowercase letters and underscores, because it becomes part of a resource name. */
  id: string;
  title: string;
  route: string;
  /** A drawable in modules/shortcuts. */
  drawableName: string;
}

const META_DATA_NAME = 'android.app.shortcuts';
const CAPABILITY_NAME = 'actions.intent.OPEN_APP_FEATURE';
const TRAMPOLINE_CLASS_NAME = 'app.perennial.shortcuts.ShortcutActivity';

const getLabelName = (shortcut: AndroidShortcut) => `shortcut_${shortcut.id}`;

function createShortcutsXml(shortcuts: AndroidShortcut[], packageName: string, scheme: string) {
  const createIntent = (route: string) => ({
    $: {
      'android:action': 'android.intent.action.VIEW',
      'android:data': `${scheme}:/${route}`,
      'android:targetPackage': packageName,
      'android:targetClass': TRAMPOLINE_CLASS_NAME,
    },
  });

  return {
    shortcuts: {
      $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
      capability: {
        $: { 'android:name': CAPABILITY_NAME },
        'shortcut-fulfillment': { parameter: { $: { 'android:name': 'feature' } } },
        // The fallback for a request that names no known feature.
        intent: createIntent('/'),
      },
      shortcut: shortcuts.map((shortcut) => ({
        $: {
          'android:shortcutId': shortcut.id,
          'android:shortcutShortLabel': `@string/${getLabelName(shortcut)}`,
          'android:icon': `@drawable/${shortcut.drawableName}`,
        },
        intent: createIntent(shortcut.route),
        'capability-binding': {
          $: { 'android:key': CAPABILITY_NAME },
          'parameter-binding': {
            $: { 'android:key': 'feature', 'android:value': `@string/${getLabelName(shortcut)}` },
          },
        },
      })),
    },
  };
}

const withShortcutLabels: ConfigPlugin<AndroidShortcut[]> = (config, shortcuts) =>
  withStringsXml(config, (modConfig) => {
    const items = shortcuts.map((shortcut) =>
      AndroidConfig.Resources.buildResourceItem({
        name: getLabelName(shortcut),
        value: shortcut.title,
      }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });

const withShortcutsMetaData: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity: AndroidConfig.Manifest.ManifestActivity & {
      'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[];
    } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter((item) => item.$['android:name'] !== META_DATA_NAME),
      { $: { 'android:name': META_DATA_NAME, 'android:resource': '@xml/shortcuts' } },
    ];
    return modConfig;
  });

/**
 * Declares each shortcut as a static deep link, for the launcher and for App Actions.
 * expo-quick-actions reads its Android launch action once per process, so it would lose an action
 * whenever a widget update or the background task had started the process first.
 */
const withAndroidShortcuts: ConfigPlugin<{ shortcuts: AndroidShortcut[] }> = (
  config,
  { shortcuts },
) => {
  const { scheme } = config;
  const packageName = config.android?.package;
  if (typeof scheme !== 'string' || packageName === undefined) {
    throw new Error(`scheme (${scheme}) and android.package (${packageName}) must be strings`);
  }

  return withDangerousMod(withShortcutsMetaData(withShortcutLabels(config, shortcuts)), [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, 'app/src/main/res/xml/shortcuts.xml'),
        xml: createShortcutsXml(shortcuts, packageName, scheme),
      });
      return modConfig;
    },
  ]);
};

export default withAndroidShortcuts;
