const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const DATABASE_SIZE_MB = 200;

/** Raises Android's AsyncStorage database limit from its 6 MB default. */
module.exports = function withAsyncStorageSize(expoConfig) {
  return withGradleProperties(expoConfig, (config) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return config;
  });
};
