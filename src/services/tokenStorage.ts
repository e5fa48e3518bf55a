import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** Keeps the bearer token in the iOS Keychain or the Android Keystore. */
export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

const TOKEN_KEY = 'sharingToken';

export const tokenStorage: TokenStorage = {
  readToken: () => getItemAsync(TOKEN_KEY),
  writeToken: token => setItemAsync(TOKEN_KEY, token),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
