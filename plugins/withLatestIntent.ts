import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const ON_NEW_INTENT_SOURCE = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

/**
 * After Android has ended the process of a task that is still in Recents, a shortcut or a widget
 * delivers its link to `onNewIntent` before JavaScript listens. The router's initial URL is read
 * from the activity's intent, so that intent must be the latest one.
 */
const withLatestIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: ON_NEW_INTENT_SOURCE,
      tag: 'perennial-latest-intent',
      anchor: /class MainActivity/,
      offset: 1,
      comment: '  //',
    }).contents;
    return modConfig;
  });

export default withLatestIntent;
