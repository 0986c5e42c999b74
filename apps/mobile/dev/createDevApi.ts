import Constants from 'expo-constants';

import type { ApiService } from '../src/services/api/apiService';
import { createHttpApi } from '../src/services/api/httpApi';

const DEFAULT_API_PORT = '8000';

async function readBrowserFile(uri: string): Promise<ArrayBuffer> {
  return (await fetch(uri)).arrayBuffer();
}

/** The development server runs on Metro's host, unless EXPO_PUBLIC_API_URL names another. */
export function createDeviceApi(): ApiService {
  const hostName = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return createHttpApi(process.env.EXPO_PUBLIC_API_URL ?? `http://${hostName}:${DEFAULT_API_PORT}`);
}

/** Browser tests run their own server, and name its port in the page's `apiPort` parameter. */
export function createPreviewApi(): ApiService {
  const port = new URLSearchParams(location.search).get('apiPort') ?? DEFAULT_API_PORT;
  return createHttpApi(
    process.env.EXPO_PUBLIC_API_URL ?? `http://${location.hostname}:${port}`,
    readBrowserFile,
  );
}

/** Returns a service that passes each call to whichever one `getApi` returns at that moment. */
export function createSwitchableApi(getApi: () => ApiService): ApiService {
  return new Proxy(getApi(), {
    get: (_target, name) => {
      const member: unknown = Reflect.get(getApi(), name);
      return typeof member === 'function' ? member.bind(getApi()) : member;
    },
  });
}
