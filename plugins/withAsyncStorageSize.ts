import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/**
 * Android's default limit is 6 MB. 200 plans of 100 cues with the longest texts take about 30 MB,
 * and the history shares the database. This is a ceiling; no space is reserved.
 */
const MAX_DATABASE_SIZE_MB = 128;

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MAX_DATABASE_SIZE_MB),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
