import {isScannedCode, useObjectOutput} from 'react-native-vision-camera';

// A new array identity would reconfigure the camera session.
const OBJECT_TYPES = ['qr'];

/** Returns a camera output that reads QR codes with AVFoundation. */
export function useQrCodeOutput({onCodeScanned}) {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) {
        onCodeScanned(text);
      }
    },
  });
}
