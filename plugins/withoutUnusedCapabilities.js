const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * expo-widgets always asks for push and Live Activities, and expo-task-manager for background fetch; the
 * app's task uses background processing alone. List this plugin first: the first listed runs last.
 */
module.exports = function withoutUnusedCapabilities(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });
};
