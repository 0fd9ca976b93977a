const { version } = require('../package.json');

// Expo Go and the browser apply no native configuration, so this project needs no plugins.
module.exports = {
  name: 'Ringsum',
  slug: 'ringsum',
  scheme: 'ringsum',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/images/mark.png' },
};
