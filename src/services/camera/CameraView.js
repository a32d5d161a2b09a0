import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';

import {convertToFileUri} from '../files/filePaths';

/** @param {React.ComponentProps<import('../types').CameraService['CameraView']>} props */
export function CameraView({
  ref,
  isActive,
  isTorchOn,
  style,
  onReady,
  onError,
}) {
  const cameraRef = useRef(null);
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const {filePath} = await photoOutput.capturePhotoToFile({}, {});
        return convertToFileUri(filePath);
      },
    }),
    [photoOutput],
  );

  // The `torchMode` prop reports a missing torch through `onError`, although the
  // camera still works.
  useEffect(() => {
    if (isRunning) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => {});
    }
  }, [isRunning, isTorchOn]);

  function handleStarted() {
    setIsRunning(true);
    onReady();
  }

  return (
    <Camera
      ref={cameraRef}
      style={style}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
