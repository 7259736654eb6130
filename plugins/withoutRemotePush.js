const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds. Local notifications do not need it.
 * Plugins apply in reverse order, so this one must be listed before expo-notifications.
 */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
