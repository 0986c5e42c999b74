import { Linking } from 'react-native';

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
