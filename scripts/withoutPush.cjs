// An Expo config plugin. expo-notifications always asks for Apple's push entitlement, which a free
// Apple account cannot sign, and reminders are local and need none.
const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
