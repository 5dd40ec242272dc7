const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [['module-resolver', { root: [path.join(__dirname, 'app')], cwd: __dirname }]]
};
