const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {resolveProjectPath} = require('../scripts/paths');

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

function reportEvent({type, error}) {
  if (type === 'bundling_error') {
    console.error(error.message);
  }
}

module.exports = mergeConfig(getDefaultConfig(resolveProjectPath()), {
  reporter: {update: reportEvent},
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    blockList: [/server[\\/]node_modules/, /dev[\\/]\.data/],
    resolveRequest,
  },
  serializer: {getModulesRunBeforeMainModule: () => []},
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
