import {
  ApiError,
  type NoteRequest,
  type ReviewInvite,
  type ReviewNote,
  type ReviewRequest,
  type ReviewResult,
  type Snapshot,
} from '@fanoos/api-types';

const INVITE_LIFETIME_MS = 30 * 86_400_000;
/** Mail to this domain fails, as it does on the development server. */
const BOUNCING_DOMAIN = '@bounce.test';

/** One invite of InMemoryApi, with its draft, photos and notes. */
export class InMemoryReview {
  invite: ReviewInvite;
  snapshot: Snapshot | null = null;
  photoUris = new Map<string, string>();
  readonly notes: ReviewNote[] = [];

  constructor(
    id: string,
    readonly writerEmail: string,
    { scriptId, email }: ReviewRequest,
  ) {
    const createdAt = new Date().toISOString();
    this.invite = {
      id,
      scriptId,
      email,
      status: 'pending',
      mailStatus: email.endsWith(BOUNCING_DOMAIN) ? 'failed' : 'sent',
      noteCount: 0,
      createdAt,
      expiresAt: new Date(Date.now() + INVITE_LIFETIME_MS).toISOString(),
      closedAt: null,
      remoteDraftId: '',
      draftFingerprint: '',
      photoCount: 0,
      sentAt: createdAt,
    };
  }

  acceptsDraft(writerEmail: string, { scriptId, email }: ReviewRequest): boolean {
    const { invite } = this;
    return (
      this.isOpen() &&
      this.writerEmail === writerEmail &&
      invite.scriptId === scriptId &&
      invite.email === email
    );
  }

  replaceDraft(remoteDraftId: string, { snapshot, draftFingerprint }: ReviewRequest): ReviewResult {
    const photoIds = snapshot.scenes.flatMap(scene => scene.photoIds);
    const sentAt = new Date().toISOString();
    this.snapshot = snapshot;
    this.photoUris = new Map([...this.photoUris].filter(([id]) => photoIds.includes(id)));
    this.invite = {
      ...this.invite,
      remoteDraftId,
      draftFingerprint,
      photoCount: photoIds.length,
      sentAt,
    };
    const missingPhotoIds = photoIds.filter(id => !this.photoUris.has(id));
    return { remoteDraftId, invite: this.invite, missingPhotoIds };
  }

  addNote(request: NoteRequest): ReviewNote {
    if (!this.isOpen()) throw new ApiError('review_ended');
    const sequence = this.notes.length + 1;
    const note = {
      ...request,
      inviteId: this.invite.id,
      sequence,
      createdAt: new Date().toISOString(),
    };
    this.notes.push(note);
    this.invite = { ...this.invite, status: 'verified', noteCount: sequence };
    return note;
  }

  closeInvite(): ReviewInvite {
    const closedAt = this.invite.closedAt ?? new Date().toISOString();
    this.snapshot = null;
    this.photoUris.clear();
    this.invite = { ...this.invite, status: 'closed', closedAt };
    return this.invite;
  }

  private isOpen(): boolean {
    return this.invite.status !== 'closed' && Date.now() < Date.parse(this.invite.expiresAt);
  }
}
