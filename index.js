// Hermes has neither crypto.getRandomValues nor Intl.PluralRules.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {createDeviceServices} from './src/services/createDeviceServices';

const services = createDeviceServices({isDebugBuild: __DEV__});

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
