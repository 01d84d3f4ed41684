const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// The default on Android is 6 MB. A shop at the limits of 50,000 items and 100,000 customers needs about 100 MB.
const ASYNC_STORAGE_SIZE_MB = '256';

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      ASYNC_STORAGE_SIZE_MB,
    );
    return gradleConfig;
  });
};
