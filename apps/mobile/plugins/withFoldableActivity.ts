import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Android restarts an activity on unfolding unless it handles these changes itself. */
const FOLD_CONFIG_CHANGES = ['density', 'screenLayout', 'screenSize', 'smallestScreenSize'];

export const withFoldableActivity: ConfigPlugin = config =>
  withAndroidManifest(config, manifestConfig => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const handledChanges = attributes['android:configChanges']?.split('|') ?? [];
    attributes['android:configChanges'] = [
      ...new Set([...handledChanges, ...FOLD_CONFIG_CHANGES]),
    ].join('|');
    return manifestConfig;
  });
