import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import Share from 'react-native-share';

import {buildFilePath, convertToFileUri} from './filePaths';

/** @type {import('../types').SharingService} */
export const sharingService = {
  // The receiving app reads the file after the sheet closes, so it stays in the cache.
  async sharePdf({fileName, bytes}) {
    const path = buildFilePath(CachesDirectoryPath, fileName);
    await writeFile(path, fromByteArray(new Uint8Array(bytes)), 'base64');
    await Share.open({
      url: convertToFileUri(path),
      type: 'application/pdf',
      failOnCancel: false,
    });
  },
};
