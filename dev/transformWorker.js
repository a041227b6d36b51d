const transformWorker = require('metro-transform-worker');

// Metro inlines `Platform.select` to its `native` entry on every platform.
// Without inlining, react-native-web selects the entry at run time.
module.exports = {
  ...transformWorker,
  transform: (config, projectRoot, fileName, data, options) =>
    transformWorker.transform(config, projectRoot, fileName, data, {
      ...options,
      inlinePlatform: false,
    }),
};
