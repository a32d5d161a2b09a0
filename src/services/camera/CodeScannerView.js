import {Camera} from 'react-native-vision-camera';

import {useQrCodeOutput} from './useQrCodeOutput';

/**
 * Calls `onCodeScanned` for every frame that contains a QR code.
 *
 * @param {React.ComponentProps<import('../types').CameraService['CodeScannerView']>} props
 */
export function CodeScannerView({isActive, style, onCodeScanned, onError}) {
  const qrCodeOutput = useQrCodeOutput({onCodeScanned, onError});

  return (
    <Camera
      style={style}
      device="back"
      outputs={[qrCodeOutput]}
      isActive={isActive}
      onError={onError}
    />
  );
}
