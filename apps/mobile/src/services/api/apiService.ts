import type {
  PolishRequest,
  PolishResult,
  ReviewInvite,
  ReviewNote,
  ReviewRequest,
  ReviewResult,
  SignInCodeRequest,
  UserSession,
  VerifyRequest,
} from '@fanoos/api-types';

export interface PhotoUpload {
  inviteId: string;
  photoId: string;
  uri: string;
}

export interface ReviewEventHandlers {
  onNote: (note: ReviewNote) => void;
  /** An invite changed, or events may have been missed. */
  onChange: () => void;
}

/** The server. A request that fails or times out rejects with an ApiError. */
export interface ApiService {
  requestCode: (request: SignInCodeRequest) => Promise<void>;
  verifyCode: (request: VerifyRequest) => Promise<UserSession>;
  revokeToken: (token: string) => Promise<void>;
  deleteAccount: (token: string) => Promise<void>;
  sendReview: (token: string, request: ReviewRequest) => Promise<ReviewResult>;
  uploadPhoto: (token: string, upload: PhotoUpload) => Promise<void>;
  listInvites: (token: string) => Promise<ReviewInvite[]>;
  /** Lists the notes whose sequence is above `since`. */
  listNotes: (token: string, inviteId: string, since: number) => Promise<ReviewNote[]>;
  closeInvite: (token: string, inviteId: string) => Promise<ReviewInvite>;
  polishPassage: (request: PolishRequest) => Promise<PolishResult>;
  /** Reconnects by itself. Returns a function that ends the subscription. */
  subscribeToEvents: (token: string, handlers: ReviewEventHandlers) => () => void;
}
