import type { SecureStorage } from '../../src/services/secureStorage';

/** A browser has no keychain, so the preview keeps its development session in localStorage. */
export const browserSecureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};
