import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const SOURCE_INSERTIONS = [
  {
    // Android hands a recreated activity the intent that first started it. That would import a
    // share again, or reopen the camera after the system killed the app behind it.
    tag: 'perennial-replayed-intent',
    anchor: /override fun onCreate\(savedInstanceState/,
    newSrc: `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) {
      intent = android.content.Intent(this, MainActivity::class.java).setAction(android.content.Intent.ACTION_MAIN)
    }`,
  },
  {
    // A link that restarts a killed process reaches `onNewIntent` before JavaScript listens, and
    // the router reads its initial URL from the activity's intent.
    tag: 'perennial-new-intent',
    anchor: /class MainActivity/,
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
];

/** Makes the main activity's intent the one for the user's latest action. */
const withLatestIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    for (const insertion of SOURCE_INSERTIONS) {
      modConfig.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: modConfig.modResults.contents,
        offset: 1,
        comment: '//',
      }).contents;
    }
    return modConfig;
  });

export default withLatestIntent;
