import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import photos from '../../demoData/photos/photos.json';

function createDataUri(jpegBase64) {
  return `data:image/jpeg;base64,${jpegBase64}`;
}

const GATE_URI = createDataUri(photos.gate);
const TRAP_URIS = photos.traps
  .flatMap(({before, after}) => [before, after])
  .map(createDataUri);

function Viewfinder({uri, isActive, isTorchOn, style}) {
  return (
    <View style={[styles.viewfinder, style]}>
      {isActive && (
        <Image testID="viewfinder" source={{uri}} style={styles.scene} />
      )}
      {isActive && isTorchOn && (
        <View style={[StyleSheet.absoluteFill, styles.torchLight]} />
      )}
    </View>
  );
}

/**
 * Each mounted CameraView and each gallery pick takes the next drawn photo: a
 * dirty trap, the same trap cleaned, then another dirty trap.
 *
 * `holdCode(text)` is scanned once, by the active scanner or by the next one
 * that becomes active.
 */
export function createFakeCamera() {
  let nextPhotoIndex = 0;
  let pendingCode = null;
  let codeListener = null;

  function advancePhotoIndex(photoIndex) {
    nextPhotoIndex = (photoIndex + 1) % TRAP_URIS.length;
  }

  function deliverPendingCode() {
    if (codeListener && pendingCode !== null) {
      const text = pendingCode;
      pendingCode = null;
      codeListener(text);
    }
  }

  function setCodeListener(listener) {
    codeListener = listener;
    deliverPendingCode();
  }

  function holdCode(text) {
    pendingCode = text;
    deliverPendingCode();
  }

  async function pickPhoto() {
    const uri = TRAP_URIS[nextPhotoIndex];
    advancePhotoIndex(nextPhotoIndex);
    return uri;
  }

  function CameraView({ref, isActive, isTorchOn, style, onReady}) {
    const [photoIndex] = useState(nextPhotoIndex);
    const uri = TRAP_URIS[photoIndex];
    const reportReady = useEffectEvent(() => onReady());

    useImperativeHandle(ref, () => ({capturePhoto: async () => uri}), [uri]);
    useEffect(() => advancePhotoIndex(photoIndex), [photoIndex]);
    useEffect(() => {
      if (isActive) {
        reportReady();
      }
    }, [isActive]);

    return (
      <Viewfinder
        uri={uri}
        isActive={isActive}
        isTorchOn={isTorchOn}
        style={style}
      />
    );
  }

  function CodeScannerView({isActive, style, onCodeScanned}) {
    useEffect(() => {
      if (!isActive) {
        return undefined;
      }
      setCodeListener(onCodeScanned);
      return () => setCodeListener(null);
    }, [isActive, onCodeScanned]);

    return <Viewfinder uri={GATE_URI} isActive={isActive} style={style} />;
  }

  return {
    camera: {CameraView, CodeScannerView},
    gallery: {pickPhoto},
    controls: {holdCode},
  };
}

const styles = StyleSheet.create({
  viewfinder: {backgroundColor: '#000000', overflow: 'hidden'},
  scene: {position: 'absolute', width: '100%', height: '100%'},
  torchLight: {backgroundColor: '#FFF6DC2E'},
});
