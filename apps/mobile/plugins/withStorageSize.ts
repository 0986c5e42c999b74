import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** AsyncStorage allows 6 MB on Android by default; one feature with 50 checkpoints takes 43 MB. */
const DATABASE_SIZE_MB = '4096';

export const withStorageSize: ConfigPlugin = config =>
  withGradleProperties(config, gradleConfig => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB,
    );
    return gradleConfig;
  });
