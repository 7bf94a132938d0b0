const path = require('node:path');

const { cloneDeepWith } = require('es-toolkit');
const { withEntitlementsPlist } = require('expo/config-plugins');

const { expo: baseConfig } = require('../app.json');

/** Makes a path in app.json absolute; other values are cloned unchanged. */
function resolvePath(value) {
  return typeof value === 'string' && value.startsWith('./')
    ? path.join(__dirname, '..', value)
    : undefined;
}

/** The fake provider needs only Apple's button, and the entitlement requires a paid account. */
function removeAppleSignInEntitlement(expoConfig) {
  return withEntitlementsPlist(expoConfig, (plistConfig) => {
    delete plistConfig.modResults['com.apple.developer.applesignin'];
    return plistConfig;
  });
}

const config = cloneDeepWith(baseConfig, resolvePath);

module.exports = {
  ...config,
  name: 'Sitwell Dev',
  platforms: [...config.platforms, 'web'],
  plugins: [...config.plugins, removeAppleSignInEntitlement],
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
};
