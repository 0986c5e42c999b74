import {
  ApiError,
  createAuthorization,
  createHttpClient,
  REQUEST_TIMEOUT_MS,
  type InviteList,
  type NoteList,
  type PolishResult,
  type ReviewInvite,
  type ReviewResult,
  type UserSession,
} from '@fanoos/api-types';
import { File } from 'expo-file-system';

import type { ApiService } from './apiService';
import { openReviewSocket } from './reviewSocket';

/** The server's limit for a snapshot and for a photo. */
const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
/** About 400 kbit/s. A camera's photo is several megabytes, too much for REQUEST_TIMEOUT_MS. */
const MIN_UPLOAD_BYTES_PER_MS = 50;

/** An oversized upload would time out before the server's refusal arrived. */
function assertUploadSize({ byteLength }: { byteLength: number }): void {
  if (byteLength > MAX_UPLOAD_BYTES) throw new ApiError('payload_too_large');
}

function readDeviceFile(uri: string): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}

export function createHttpApi(baseUrl: string, readFile = readDeviceFile): ApiService {
  const client = createHttpClient(baseUrl);
  return {
    async requestCode(request) {
      await client.post('/auth/code', request);
    },
    async verifyCode(request) {
      return (await client.post<UserSession>('/auth/verify', request)).data;
    },
    async revokeToken(token) {
      await client.post('/auth/sign-out', undefined, createAuthorization(token));
    },
    async deleteAccount(token) {
      await client.delete('/auth/account', createAuthorization(token));
    },
    async sendReview(token, request) {
      assertUploadSize(new TextEncoder().encode(JSON.stringify(request)));
      return (await client.post<ReviewResult>('/reviews', request, createAuthorization(token)))
        .data;
    },
    async uploadPhoto(token, { inviteId, photoId, uri }) {
      const content = await readFile(uri);
      assertUploadSize(content);
      await client.put(`/reviews/${inviteId}/photos/${photoId}`, content, {
        timeout: REQUEST_TIMEOUT_MS + Math.ceil(content.byteLength / MIN_UPLOAD_BYTES_PER_MS),
        headers: {
          ...createAuthorization(token).headers,
          'Content-Type': 'application/octet-stream',
        },
      });
    },
    async listInvites(token) {
      return (await client.get<InviteList>('/reviews', createAuthorization(token))).data.invites;
    },
    async listNotes(token, inviteId, since) {
      const config = { ...createAuthorization(token), params: { since } };
      return (await client.get<NoteList>(`/reviews/${inviteId}/notes`, config)).data.notes;
    },
    async closeInvite(token, inviteId) {
      const path = `/reviews/${inviteId}/close`;
      return (await client.post<ReviewInvite>(path, undefined, createAuthorization(token))).data;
    },
    async polishPassage(request) {
      return (await client.post<PolishResult>('/polish', request)).data;
    },
    subscribeToEvents: (token, handlers) => openReviewSocket(baseUrl, token, handlers),
  };
}

/** Returns null unless `baseUrl` is an HTTPS address, so that no draft or token travels in the clear. */
export function createProductionApi(baseUrl: string | undefined): ApiService | null {
  return baseUrl?.startsWith('https://') ? createHttpApi(baseUrl) : null;
}
