import type { StorageService } from '@/services/types/device';
import type { TokenStorage } from '@/services/types/members';

const SESSION_KEY = 'fakeTokenStorage';
const PENDING_REVOCATIONS_KEY = 'fakePendingRevocations';

/** Keeps the token unencrypted in `storage`, where there is no keychain. */
export function createFakeTokenStorage(storage: StorageService): TokenStorage {
  return {
    read: async () => JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null'),
    write: (credentials) => storage.multiSet([[SESSION_KEY, JSON.stringify(credentials)]]),
    clear: () => storage.multiRemove([SESSION_KEY]),
    readPendingRevocations: async () =>
      JSON.parse((await storage.getItem(PENDING_REVOCATIONS_KEY)) ?? '[]'),
    writePendingRevocations: (tokens) =>
      storage.multiSet([[PENDING_REVOCATIONS_KEY, JSON.stringify(tokens)]]),
  };
}
