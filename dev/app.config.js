const appConfig = require('../app.config');

// Expo Go and the browser use no native configuration.
module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  icon: undefined,
  android: undefined,
  plugins: undefined,
  web: {favicon: '../assets/img/icon.png'},
};
