import {
  createAuthorization,
  createHttpClient,
  type NoteList,
  type NoteRequest,
  type ReaderCodeRequest,
  type ReaderScript,
  type ReaderSession,
  type ReviewNote,
  type VerifyRequest,
} from '@fanoos/api-types';

/** The routes of one invite. Every method rejects with an ApiError. */
export interface ReaderApi {
  inviteId: string;
  requestCode(request: ReaderCodeRequest): Promise<void>;
  verifyCode(request: VerifyRequest): Promise<ReaderSession>;
  getScript(token: string): Promise<ReaderScript>;
  getPhoto(token: string, photoId: string): Promise<Blob>;
  listNotes(token: string): Promise<ReviewNote[]>;
  addNote(token: string, request: NoteRequest): Promise<ReviewNote>;
}

export function createReaderApi(inviteId: string): ReaderApi {
  const client = createHttpClient(`/r/${inviteId}`);
  return {
    inviteId,
    async requestCode(request) {
      await client.post('/code', request);
    },
    async verifyCode(request) {
      return (await client.post<ReaderSession>('/verify', request)).data;
    },
    async getScript(token) {
      return (await client.get<ReaderScript>('/script', createAuthorization(token))).data;
    },
    async getPhoto(token, photoId) {
      const config = { ...createAuthorization(token), responseType: 'blob' } as const;
      return (await client.get<Blob>(`/photos/${photoId}`, config)).data;
    },
    async listNotes(token) {
      return (await client.get<NoteList>('/notes', createAuthorization(token))).data.notes;
    },
    async addNote(token, request) {
      return (await client.post<ReviewNote>('/notes', request, createAuthorization(token))).data;
    },
  };
}
