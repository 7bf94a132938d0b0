const { cloneDeepWith } = require('es-toolkit');

const { expo: baseConfig } = require('../app.json');

/** Makes a path in app.json relative to this directory; other values are cloned unchanged. */
function rebasePath(value) {
  return typeof value === 'string' && value.startsWith('./') ? `.${value}` : undefined;
}

const config = cloneDeepWith(baseConfig, rebasePath);

module.exports = {
  ...config,
  name: 'Sitwell Dev',
  platforms: [...config.platforms, 'web'],
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
};
