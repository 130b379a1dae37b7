const { withMainActivity } = require('expo/config-plugins');

const ON_NEW_INTENT = `override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }

  `;

const CLEAR_STALE_LINK = `val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      intent.data = null
    }
    `;

/** Each value is inserted before its key. */
const CODE_BY_ANCHOR = {
  'import android.os.Bundle': 'import android.content.Intent\n',
  'override fun onCreate(': ON_NEW_INTENT,
  'super.onCreate(null)': CLEAR_STALE_LINK,
};

/**
 * Makes `Linking.getInitialURL` return the link that the user just tapped, or null. Android
 * recreates an activity with the intent that first started it, and passes the new intent to
 * onNewIntent, where React Native drops it because no JavaScript is listening yet.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAndroidLaunchIntent = (config) =>
  withMainActivity(config, (modConfig) => {
    const { modResults } = modConfig;
    for (const [anchor, code] of Object.entries(CODE_BY_ANCHOR)) {
      if (!modResults.contents.includes(anchor)) {
        throw new Error(`MainActivity.kt lacks the anchor "${anchor}" of the Expo template.`);
      }
      if (!modResults.contents.includes(code.trim())) {
        modResults.contents = modResults.contents.replace(anchor, code + anchor);
      }
    }
    return modConfig;
  });

module.exports = withAndroidLaunchIntent;
