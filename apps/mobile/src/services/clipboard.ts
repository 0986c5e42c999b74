import { getStringAsync, setStringAsync } from 'expo-clipboard';

export interface ClipboardService {
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<unknown>;
}

export const deviceClipboard: ClipboardService = {
  readText: getStringAsync,
  writeText: setStringAsync,
};
