import {NativeModules, Platform} from 'react-native';
import Config from 'react-native-config';
import {getVersion} from 'react-native-device-info';

import {canMountMap, resolveApiUrl} from './buildSettings';

export function readBuildConfig({isDebugBuild}) {
  return {
    apiUrl: resolveApiUrl({
      configuredUrl: Config.API_URL,
      bundleUrl: NativeModules.SourceCode.getConstants().scriptURL,
      isDebugBuild,
    }),
    appVersion: getVersion(),
    isMapAvailable: canMountMap(Platform.OS, Config.GOOGLE_MAPS_API_KEY),
  };
}
