import { CodeGenerator, withMainActivity } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const INSERTIONS = [
  // A restored activity receives its original intent again, although that link has been opened.
  {
    tag: 'discard-restored-intent',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc:
      '    if (savedInstanceState != null) intent = android.content.Intent(android.content.Intent.ACTION_MAIN)',
  },
  // React Native drops an intent that arrives before JavaScript runs, as a widget's does after process death.
  {
    tag: 'store-new-intent',
    anchor: /class MainActivity/,
    offset: 1,
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
];

/** Makes `MainActivity.intent` the latest intent that has not been handled, for the incoming-link module. */
const withLatestIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    for (const insertion of INSERTIONS) {
      const src = mod.modResults.contents;
      mod.modResults.contents = CodeGenerator.mergeContents({ ...insertion, src, comment: '//' }).contents;
    }
    return mod;
  });

export default withLatestIntent;
