const { availableParallelism } = require('node:os');

const { getDefaultConfig } = require('expo/metro-config');

// Expo's CLI calls Promise.withResolvers on every rebuild, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};

/** The Metro configuration that the phone app and the browser preview share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Scripture books are .txt assets, because Metro would inline .json files into the bundle.
  config.resolver.assetExts.push('txt');
  // By default a two-core machine gets one worker.
  config.maxWorkers = availableParallelism();
  return config;
}

module.exports = { createMetroConfig };
