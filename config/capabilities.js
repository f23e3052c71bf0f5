const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications adds `aps-environment`, which only remote push notifications need. */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** expo-task-manager adds the background mode `fetch`. The app's only task uses `location`. */
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

exports.withoutUnusedCapabilities = (config) => withoutBackgroundFetch(withoutPushEntitlement(config));
