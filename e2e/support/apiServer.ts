import path from 'node:path';

import { PREVIEW_PORT, ROOT_DIRECTORY } from './previewServer';

export const API_PORT = PREVIEW_PORT + 100;
const API_URL = `http://127.0.0.1:${API_PORT}`;

/** Apart from apps/reader/dist, which a running `npm run dev` rebuilds. */
const READER_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/reader', String(API_PORT));

/** Builds the reader's pages, and serves them from a development server with its own database. */
export const API_SERVER = {
  cwd: ROOT_DIRECTORY,
  command: [
    `npm run build -w @fanoos/reader -- --emptyOutDir --outDir "${READER_DIRECTORY}"`,
    'poetry -C backend run python -m dev',
  ].join(' && '),
  env: {
    FANOOS_API_PORT: String(API_PORT),
    FANOOS_DATABASE: `fanoos_browser_${API_PORT}`,
    POLISH_BASE_URL: '',
    PUBLIC_BASE_URL: API_URL,
    READER_DIRECTORY,
  },
  url: `${API_URL}/health`,
  timeout: 120_000,
};

async function findInLatestMail(recipient: string, pattern: RegExp) {
  const messages = await (await fetch(`${API_URL}/dev/mailbox.json`)).json();
  return messages.find(message => message.recipient === recipient).text.match(pattern)[0];
}

export function readMailedCode(recipient: string): Promise<string> {
  return findInLatestMail(recipient, /^\d{6}$/m);
}

export function readMailedLink(recipient: string): Promise<string> {
  return findInLatestMail(recipient, /^http\S+$/m);
}
