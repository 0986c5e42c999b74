import { Linking } from 'react-native';
import { z } from 'zod';

/** The URLs that open the app: `fanoos://` links, and files sent by other apps. */
export interface LinkService {
  getInitialUrl: () => Promise<string | null>;
  subscribe: (listener: (url: string) => void) => () => void;
}

export const deviceLinks: LinkService = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe: listener => {
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    return () => subscription.remove();
  },
};

export const CAPTURE_LINK = 'fanoos://capture';

const SCRIPT_LINK_PREFIX = 'fanoos://script/';

export function getScriptLink(scriptId: string): string {
  return SCRIPT_LINK_PREFIX + scriptId;
}

/** Returns the script id of a script link, or null for any other URL. */
export function parseScriptLink(url: string): string | null {
  if (!url.startsWith(SCRIPT_LINK_PREFIX)) return null;
  return z.uuid().safeParse(url.slice(SCRIPT_LINK_PREFIX.length)).data ?? null;
}
