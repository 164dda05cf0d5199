const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's 6 MB limit on Android, so that cached reads cannot leave the edit queue without space. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
    return withGradleProperties(config, (modConfig) => {
        modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            modConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            String(sizeMb),
        );
        return modConfig;
    });
};
