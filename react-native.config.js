const { widgets } = require('./src/config/product.json')

// Autolinking takes every installed library, with or without its plugin.
module.exports = {
  dependencies: widgets ? {} : { 'react-native-android-widget': { platforms: { android: null } } },
}
