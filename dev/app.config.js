const {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms,
} = require('../app.config');

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: [...platforms, 'web'],
  web: {favicon: '../assets/img/icon.png'},
};
