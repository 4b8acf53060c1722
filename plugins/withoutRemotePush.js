const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications adds the remote push entitlement, and Foyer uses only local notifications. */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
