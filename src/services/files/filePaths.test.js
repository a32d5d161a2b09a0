import {buildFilePath, convertToFileUri} from './filePaths';

test.each(['/cache/a.jpg', 'file:///cache/a.jpg'])(
  'converts %s to a URI with one scheme',
  path => {
    expect(convertToFileUri(path)).toBe('file:///cache/a.jpg');
  },
);

test.each([
  ['0b7e-41c2.jpg', '/cache/0b7e-41c2.jpg'],
  ['Invoice 2027/14.pdf', '/cache/Invoice-2027-14.pdf'],
  ['Grill #2: 100% halal?.pdf', '/cache/Grill-2-100-halal-.pdf'],
  ['../manifest.pdf', '/cache/..-manifest.pdf'],
  ['فاتورة.pdf', '/cache/فاتورة.pdf'],
])('resolves file name %s to %s', (fileName, expected) => {
  expect(buildFilePath('/cache', fileName)).toBe(expected);
});
