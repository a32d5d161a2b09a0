import BootSplash from 'react-native-bootsplash';

/** @type {import('./types').Services['splash']} */
export const splashService = {
  hideSplash: () => BootSplash.hide({fade: true}),
};
