import EncryptedStorage from 'react-native-encrypted-storage';

const TOKEN_KEY = 'sessionToken';
const KEYCHAIN_ITEM_NOT_FOUND_CODE = '-25300';

/** @type {import('./types').TokenStorage} */
export const tokenStorage = {
  async getToken() {
    return (await EncryptedStorage.getItem(TOKEN_KEY)) ?? null;
  },

  async setToken(token) {
    await EncryptedStorage.setItem(TOKEN_KEY, token);
  },

  async clearToken() {
    try {
      await EncryptedStorage.removeItem(TOKEN_KEY);
    } catch (error) {
      if (error.code !== KEYCHAIN_ITEM_NOT_FOUND_CODE) {
        throw error;
      }
    }
  },
};
