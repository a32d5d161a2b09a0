import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

// A new array identity would reconfigure the camera session.
const BARCODE_FORMATS = ['qr-code'];

/** Returns a camera output that reads QR codes with ML Kit. */
export function useQrCodeOutput({onCodeScanned, onError}) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) {
        onCodeScanned(barcode.rawValue);
      }
    },
    onError,
  });
}
