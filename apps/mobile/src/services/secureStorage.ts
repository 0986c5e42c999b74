import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** The Keychain on iOS, and storage encrypted by the Keystore on Android. */
export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export const deviceSecureStorage: SecureStorage = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};
