const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds, because all reminders are local.
 * Mods run in reverse order of registration, so list this plugin before expo-notifications.
 */
module.exports = function withoutPushEntitlement(config) {
    return withEntitlementsPlist(config, (modConfig) => {
        delete modConfig.modResults['aps-environment'];
        return modConfig;
    });
};
