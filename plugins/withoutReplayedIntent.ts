import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const DISCARD_INTENT_SOURCE = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) {
      intent = android.content.Intent(this, MainActivity::class.java).setAction(android.content.Intent.ACTION_MAIN)
    }`;

/**
 * Android hands a recreated activity the intent that first started it. That would import a share
 * again, or reopen the camera after the system killed the app behind it.
 */
const withoutReplayedIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: DISCARD_INTENT_SOURCE,
      tag: 'perennial-replayed-intent',
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withoutReplayedIntent;
