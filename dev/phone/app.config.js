const { require: requireTypeScript } = require('tsx/cjs/api');

const createAppConfig = requireTypeScript('../../mobile/app.config.ts', __filename).default;

/** The production configuration under another identifier, so that both builds can be installed on one phone. */
module.exports = function createDevAppConfig(context) {
  const config = createAppConfig(context);
  return {
    ...config,
    name: `${config.name} Dev`,
    ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android.package}.dev` },
  };
};
