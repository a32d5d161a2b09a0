const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

// Metro prefers a package's "react-native" field to "main"; Jest does not.
function preferReactNativeField(packageJson) {
  const entryPath = packageJson['react-native'];
  return typeof entryPath === 'string'
    ? {...packageJson, main: entryPath}
    : packageJson;
}

module.exports = function resolveModule(request, options) {
  return resolveWorkletsModule(request, {
    ...options,
    packageFilter: preferReactNativeField,
  });
};
