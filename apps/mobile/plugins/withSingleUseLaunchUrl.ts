import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const SUPER_CALL = 'super.onCreate(';
const CLEAR_URL_STATEMENT =
  'if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) intent.data = null';

/** Android relaunches a task with its first intent, which would import an opened file again. */
export const withSingleUseLaunchUrl: ConfigPlugin = config =>
  withMainActivity(config, activityConfig => {
    const { contents } = activityConfig.modResults;
    if (!contents.includes(SUPER_CALL)) throw new Error(`MainActivity has no "${SUPER_CALL}"`);
    if (!contents.includes(CLEAR_URL_STATEMENT)) {
      activityConfig.modResults.contents = contents.replace(
        SUPER_CALL,
        `${CLEAR_URL_STATEMENT}\n    ${SUPER_CALL}`,
      );
    }
    return activityConfig;
  });
