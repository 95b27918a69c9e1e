const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

/**
 * On Android, AsyncStorage refuses writes above 6 MB by default, which a large Library reaches.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAsyncStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => {
    const otherProperties = modConfig.modResults.filter(({ key }) => key !== PROPERTY.key);
    modConfig.modResults = [...otherProperties, PROPERTY];
    return modConfig;
  });
};
