const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The repository root holds the other workspaces and the hoisted node_modules.
module.exports = mergeConfig(getDefaultConfig(__dirname), { watchFolders: [path.dirname(__dirname)] });
