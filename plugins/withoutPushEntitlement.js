const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications adds the remote push entitlement, which local notifications do not need.
 * Plugins apply in reverse order, so app.json lists this one before expo-notifications.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
