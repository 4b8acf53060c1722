const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '50' };

/** The caches of a few workspaces fill Android's default of 6 MB, after which the outbox cannot be stored. */
module.exports = function withLargerStorage(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [...modConfig.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY];
    return modConfig;
  });
};
