import {launchImageLibrary} from 'react-native-image-picker';

/** @type {import('./types').Services['gallery']} */
export const galleryService = {
  // The system picker needs no permission, and `uri` is a temporary copy.
  async pickPhoto() {
    const {assets, errorCode, errorMessage} = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(
        `Image picker failed with "${errorCode}": ${errorMessage}`,
      );
    }
    return assets?.[0]?.uri ?? null;
  },
};
