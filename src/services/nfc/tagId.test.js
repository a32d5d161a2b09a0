import {getTagId} from './tagId';

test.each([
  ['Android', {id: '66554433221104E0', techTypes: ['android.nfc.tech.NfcV']}],
  ['iOS', {id: 'E004112233445566', tech: 'iso15693'}],
])('reads an ISO 15693 UID in printed order on %s', (_platform, tag) => {
  expect(getTagId(tag)).toBe('E004112233445566');
});

test('keeps the byte order of an NFC-A UID on Android', () => {
  const tag = {id: '04A23B1C5D8090', techTypes: ['android.nfc.tech.NfcA']};

  expect(getTagId(tag)).toBe('04A23B1C5D8090');
});

test('normalises case and separators', () => {
  expect(getTagId({id: '04:a2:3b:1c'})).toBe('04A23B1C');
});

test.each([null, {}, {id: ''}])('returns null for tag %p', tag => {
  expect(getTagId(tag)).toBeNull();
});
