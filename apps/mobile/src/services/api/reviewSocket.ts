import type { ReviewInvite, ReviewNote } from '@fanoos/api-types';
import { io, type Socket } from 'socket.io-client';

import type { ReviewEventHandlers } from './apiService';

const REFUSAL_RETRY_MS = 30_000;

interface ServerEvents {
  invite: (invite: ReviewInvite) => void;
  note: (note: ReviewNote) => void;
}

/** Returns a function that closes the socket. */
export function openReviewSocket(
  baseUrl: string,
  token: string,
  { onNote, onChange }: ReviewEventHandlers,
): () => void {
  const socket: Socket<ServerEvents> = io(baseUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  socket.on('note', onNote);
  socket.on('invite', onChange);
  socket.on('connect', onChange);
  socket.on('connect_error', () => {
    // socket.io retries a network failure by itself, but not a refusal by the server.
    if (socket.active) return;
    retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_MS);
    onChange();
  });

  return () => {
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}
