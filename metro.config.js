const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Keeps the Python environment and the generated pictures out of Metro's file watcher.
const ignoredDirectoryPatterns = ['server', 'screenshots'].map((name) => {
  const escapedPath = path.join(__dirname, name).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/]|$)`);
});
config.resolver.blockList = [config.resolver.blockList, ignoredDirectoryPatterns].flat();

module.exports = config;
