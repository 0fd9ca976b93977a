import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { Credentials, TokenStorage } from './types/members';

const SESSION_KEY = 'session.v1';
const PENDING_REVOCATIONS_KEY = 'pendingRevocations.v1';
/** Keeps the token out of backups that are restored on another device. */
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

async function readJson<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await getItemAsync(key, OPTIONS)) ?? 'null');
}

function writeJson(key: string, value: unknown): Promise<void> {
  return setItemAsync(key, JSON.stringify(value), OPTIONS);
}

export const tokenStorage: TokenStorage = {
  read: () => readJson<Credentials>(SESSION_KEY),
  write: (credentials) => writeJson(SESSION_KEY, credentials),
  clear: () => deleteItemAsync(SESSION_KEY, OPTIONS),
  readPendingRevocations: async () => (await readJson<string[]>(PENDING_REVOCATIONS_KEY)) ?? [],
  writePendingRevocations: (tokens) => writeJson(PENDING_REVOCATIONS_KEY, tokens),
};
