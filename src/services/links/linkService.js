import {Linking, Platform} from 'react-native';

import {buildDialerUrl, buildDirectionsUrl} from './linkUrls';

/** @type {import('../types').LinkService} */
export const linkService = {
  async openDirections(destination) {
    await Linking.openURL(buildDirectionsUrl(Platform.OS, destination));
  },

  async openDialer(phone) {
    await Linking.openURL(buildDialerUrl(phone));
  },
};
