const TOKEN_KEY = 'sessionToken';

export function createFakeTokenStorage({store}) {
  let isKeychainLocked = false;

  function assertUnlocked() {
    if (isKeychainLocked) {
      throw new Error('The keychain is locked (OSStatus -25308)');
    }
  }

  return {
    tokenStorage: {
      async getToken() {
        assertUnlocked();
        return store.get(TOKEN_KEY) ?? null;
      },
      async setToken(token) {
        assertUnlocked();
        await store.set(TOKEN_KEY, token);
      },
      async clearToken() {
        assertUnlocked();
        await store.delete(TOKEN_KEY);
      },
    },
    controls: {
      setLocked(isLocked) {
        isKeychainLocked = isLocked;
      },
    },
  };
}
