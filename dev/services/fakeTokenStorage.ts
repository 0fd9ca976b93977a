import type { StorageService } from '../../services/types/device';
import type { TokenStorage } from '../../services/types/members';

const STORAGE_KEY = 'fakeTokenStorage';

/** Keeps the token unencrypted in `storage`, where there is no keychain. */
export function createFakeTokenStorage(storage: StorageService): TokenStorage {
  return {
    read: async () => JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null'),
    write: (credentials) => storage.multiSet([[STORAGE_KEY, JSON.stringify(credentials)]]),
    clear: () => storage.multiRemove([STORAGE_KEY]),
  };
}
