const appIdentity = require('../../src/constants/appIdentity.json');

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: appIdentity.widgetName,
  displayName: appIdentity.name,
  // AppIntentConfiguration needs iOS 17; the plugin's default is 18.
  deploymentTarget: '17.0',
  entitlements: { 'com.apple.security.application-groups': [appIdentity.iosAppGroup] },
};
