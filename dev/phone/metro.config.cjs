const path = require('node:path');
const appConfig = require('../../app/metro.config.js');

// Debug builds request dev/phone/main.bundle, so bundle URLs resolve from the repository root.
module.exports = {
  ...appConfig,
  server: { ...appConfig.server, unstable_serverRoot: path.resolve(__dirname, '../..') },
};
