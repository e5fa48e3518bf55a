import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import type { TokenStorage } from '../../src/services/tokenStorage';

const TOKEN_KEY = 'devSharingToken';

export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    readToken: () => storage.getItem(TOKEN_KEY),
    writeToken: token => storage.setItem(TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(TOKEN_KEY),
  };
}
