import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { Credentials, TokenStorage } from './types/members';

const STORAGE_KEY = 'session.v1';
/** Keeps the token out of backups that are restored on another device. */
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  async read() {
    const json = await getItemAsync(STORAGE_KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as Credentials);
  },
  write: (credentials) => setItemAsync(STORAGE_KEY, JSON.stringify(credentials), OPTIONS),
  clear: () => deleteItemAsync(STORAGE_KEY, OPTIONS),
};
