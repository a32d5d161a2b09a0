import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import photos from '../../dev/demoData/photos/photos.json';
import {createFakeCamera} from '../../dev/fakes/camera';

const URI_PREFIX = 'data:image/jpeg;base64,';

function renderCamera({CameraView}, onReady = jest.fn()) {
  const cameraRef = createRef();
  render(<CameraView ref={cameraRef} isActive onReady={onReady} />);
  return cameraRef.current;
}

function renderScanner({CodeScannerView}, {isActive = true} = {}) {
  const onCodeScanned = jest.fn();
  render(<CodeScannerView isActive={isActive} onCodeScanned={onCodeScanned} />);
  return onCodeScanned;
}

test('reports that the camera is ready when it is active', () => {
  const onReady = jest.fn();

  renderCamera(createFakeCamera().camera, onReady);

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('captures the photo that the viewfinder shows', async () => {
  const uri = await renderCamera(createFakeCamera().camera).capturePhoto();

  expect(screen.getByTestId('viewfinder')).toHaveProp('source', {uri});
});

test('captures a dirty and then a clean trap when opened twice', async () => {
  const {camera} = createFakeCamera();

  const firstUri = await renderCamera(camera).capturePhoto();
  const secondUri = await renderCamera(camera).capturePhoto();

  expect(firstUri).toBe(URI_PREFIX + photos.traps[0].before);
  expect(secondUri).toBe(URI_PREFIX + photos.traps[0].after);
});

test('picks a JPEG from the gallery', async () => {
  const uri = await createFakeCamera().gallery.pickPhoto();

  const bytes = Buffer.from(uri.slice(URI_PREFIX.length), 'base64');
  expect(bytes.toString('hex', 0, 3)).toBe('ffd8ff');
});

test.each([
  [true, [['100482']]],
  [false, []],
])(
  'scans a held code only while active (isActive: %s)',
  (isActive, expectedCalls) => {
    const {camera, controls} = createFakeCamera();
    const onCodeScanned = renderScanner(camera, {isActive});

    act(() => controls.holdCode('100482'));

    expect(onCodeScanned.mock.calls).toEqual(expectedCalls);
  },
);

test('scans a code that was held before the scanner opened', () => {
  const {camera, controls} = createFakeCamera();
  controls.holdCode('100482');

  const onCodeScanned = renderScanner(camera);

  expect(onCodeScanned.mock.calls).toEqual([['100482']]);
});
