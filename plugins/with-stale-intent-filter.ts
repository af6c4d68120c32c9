import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const ANCHOR_STATEMENT = 'super.onCreate(null)';
const FILTER_STATEMENTS = `val isRelaunch = savedInstanceState != null ||
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    val isShareOrLink = intent.action == android.content.Intent.ACTION_VIEW ||
      intent.action?.startsWith(android.content.Intent.ACTION_SEND) == true
    if (isRelaunch && isShareOrLink) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }
    `;

/** Android relaunches a task with the share or link that started it, which would open again. */
const withStaleIntentFilter: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const source = modConfig.modResults.contents.replace(FILTER_STATEMENTS, '');
    if (!source.includes(ANCHOR_STATEMENT)) {
      throw new Error(`MainActivity does not contain ${ANCHOR_STATEMENT}`);
    }
    modConfig.modResults.contents = source.replace(
      ANCHOR_STATEMENT,
      FILTER_STATEMENTS + ANCHOR_STATEMENT,
    );
    return modConfig;
  });

export default withStaleIntentFilter;
