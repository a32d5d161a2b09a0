module.exports = {
  dependencies: {
    // A dependency of toastify-react-native. The app draws Lucide icons only.
    'react-native-vector-icons': {platforms: {android: null, ios: null}},
    // ML Kit has no arm64 simulator build, so iOS reads QR codes with AVFoundation.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
