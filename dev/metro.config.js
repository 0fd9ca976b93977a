const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = rootConfig.resolver.blockList;

// A release bundle inlines this variable, and Metro's cache key does not include it.
config.cacheVersion = `api-port-${process.env.EXPO_PUBLIC_API_PORT}`;

module.exports = config;
