import {execFileSync} from 'node:child_process';

import {devDependencies} from '../../package.json';
import {resolveProjectPath} from '../../scripts/paths';
import {readProjectFile} from './readProjectFile';

const IMAGE_RESIZER_DIRECTORY =
  'node_modules/@bam.tech/react-native-image-resizer';

test.each([
  ['RCT-Folly', 'react-native-image-resizer.podspec'],
  ['AssetsLibrary', 'react-native-image-resizer.podspec'],
  ['AssetsLibrary', 'ios/ImageResizer.mm'],
])('the image resizer patch removes %s from %s', (dependency, file) => {
  expect(readProjectFile(IMAGE_RESIZER_DIRECTORY, file)).not.toContain(
    dependency,
  );
});

test('pins the Hermes compiler that React Native uses', () => {
  const {dependencies} = JSON.parse(
    readProjectFile('node_modules/react-native/package.json'),
  );

  expect(devDependencies['hermes-compiler']).toBe(
    dependencies['hermes-compiler'],
  );
});

describe('autolinking', () => {
  let libraries;

  function listLinkedLibraries(platform) {
    return libraries
      .filter(library => library.platforms[platform])
      .map(library => library.name);
  }

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', 'config'],
      {
        cwd: resolveProjectPath(),
      },
    );
    libraries = Object.values(JSON.parse(output).dependencies);
  });

  test.each(['android', 'ios'])('links no icon font on %s', platform => {
    expect(listLinkedLibraries(platform)).not.toContainEqual(
      expect.stringContaining('vector-icons'),
    );
  });

  test('links ML Kit on Android only', () => {
    const scannerName = 'react-native-vision-camera-barcode-scanner';

    expect(listLinkedLibraries('android')).toContain(scannerName);
    expect(listLinkedLibraries('ios')).not.toContain(scannerName);
  });
});
