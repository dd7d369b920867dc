import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../tokenStorage';

const TOKEN_KEY = 'sessionToken';

/** Background guidance reads the token while the iPhone is locked. A backup restored elsewhere does not carry it. */
const OPTIONS: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
