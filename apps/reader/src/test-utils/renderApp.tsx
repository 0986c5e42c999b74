import { ApiError, type ReviewNote } from '@fanoos/api-types';
import { cleanup, render, screen } from '@testing-library/react';
import { vi } from 'vitest';

import { App } from '../App';
import { initializeI18n } from '../i18n/i18n';
import type { ReaderApi } from '../services/readerApi';
import { buildSnapshot } from './builders';

export const VALID_CODE = '123456';
const TOKEN = 'reader-token';

export function createFakeApi(snapshot = buildSnapshot()) {
  const notes: ReviewNote[] = [];
  const timestamp = new Date().toISOString();
  return {
    inviteId: 'invite-1',
    requestCode: vi.fn<ReaderApi['requestCode']>(async () => {}),
    verifyCode: vi.fn<ReaderApi['verifyCode']>(async ({ code }) => {
      if (code !== VALID_CODE) throw new ApiError('invalid_code');
      return { token: TOKEN };
    }),
    getScript: vi.fn<ReaderApi['getScript']>(async token => {
      if (token !== TOKEN) throw new ApiError('unauthorized');
      return {
        writerEmail: 'writer@example.com',
        sentAt: timestamp,
        expiresAt: timestamp,
        snapshot,
      };
    }),
    getPhoto: vi.fn<ReaderApi['getPhoto']>(),
    listNotes: vi.fn<ReaderApi['listNotes']>(async () => [...notes]),
    addNote: vi.fn<ReaderApi['addNote']>(async (_token, request) => {
      const note = {
        ...request,
        inviteId: 'invite-1',
        sequence: notes.length + 1,
        createdAt: timestamp,
      };
      notes.push(note);
      return note;
    }),
  };
}

/** Loads the page. A second call is a reload: only the address and localStorage carry over. */
export function renderApp(api = createFakeApi()) {
  cleanup();
  initializeI18n();
  render(<App api={api} />);
  return api;
}

export async function renderScriptPage(api = createFakeApi()) {
  localStorage.setItem(`token:${api.inviteId}`, JSON.stringify(TOKEN));
  renderApp(api);
  await screen.findByRole('article');
  return api;
}
