const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro watches only the npm workspaces, and the fakes are outside them.
config.watchFolders.push(path.join(__dirname, '../fake-device'));

module.exports = config;
