import {Linking, Platform} from 'react-native';
import NfcManager, {
  NfcAdapter,
  NfcError,
  NfcTech,
} from 'react-native-nfc-manager';

import {getTagId} from './tagId';
import {createTagReader} from './tagReader';

const TECHNOLOGIES = [NfcTech.NfcA, NfcTech.NfcV, NfcTech.IsoDep, NfcTech.Ndef];

// Without reader mode, Android pauses the activity to deliver a tag, which the
// app cannot tell from moving to the background.
const ANDROID_READER_MODE = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A +
    NfcAdapter.FLAG_READER_NFC_B +
    NfcAdapter.FLAG_READER_NFC_V +
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
};

/** @returns {import('../types').NfcService} */
export function createNfcService() {
  return {
    async getAvailability() {
      if (!(await NfcManager.isSupported())) {
        return 'unsupported';
      }
      return (await NfcManager.isEnabled()) ? 'available' : 'disabled';
    },

    readTag: createTagReader({
      requestTag,
      cancelRequest: () => NfcManager.cancelTechnologyRequest(),
    }),

    async openSettings() {
      await (Platform.OS === 'android'
        ? NfcManager.goToNfcSetting()
        : Linking.openSettings());
    },
  };
}

async function requestTag(prompt) {
  try {
    await NfcManager.start();
    await NfcManager.requestTechnology(TECHNOLOGIES, {
      alertMessage: prompt,
      ...ANDROID_READER_MODE,
    });
    const tagId = getTagId(await NfcManager.getTag({readNdef: false}));
    return tagId === null ? {status: 'unreadable'} : {status: 'read', tagId};
  } catch (error) {
    if (error instanceof NfcError.UserCancel) {
      return {status: 'cancelled'};
    }
    return {
      status: error instanceof NfcError.Timeout ? 'timeout' : 'unreadable',
    };
  }
}
