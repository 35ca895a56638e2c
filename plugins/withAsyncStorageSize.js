const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises AsyncStorage's total size limit on Android, which defaults to 6 MB, to 1 GB. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      "1024",
    );
    return gradleConfig;
  });
};
