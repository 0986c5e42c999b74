import { z } from 'zod';

const inviteSchema = z.object({
  id: z.string(),
  scriptId: z.string(),
  remoteDraftId: z.string(),
  email: z.string(),
  /** The account that sent the invite, which alone can change it. */
  writerEmail: z.string(),
  status: z.enum(['pending', 'verified', 'closed']),
  mailStatus: z.enum(['queued', 'sent', 'failed']),
  noteCount: z.int(),
  photoCount: z.int(),
  draftFingerprint: z.string(),
  createdAt: z.string(),
  expiresAt: z.string(),
  closedAt: z.string().nullable(),
});

export type Invite = z.infer<typeof inviteSchema>;

const noteSchema = z.object({
  id: z.string(),
  inviteId: z.string(),
  sequence: z.int(),
  elementId: z.string(),
  quote: z.string(),
  body: z.string(),
  createdAt: z.string(),
  seenAt: z.string().nullable(),
  resolvedAt: z.string().nullable(),
});

export type Note = z.infer<typeof noteSchema>;

export const reviewRecordsSchema = z.object({
  invites: z.array(inviteSchema),
  notes: z.array(noteSchema),
  /** Deleted since the last sync. A send that timed out may have left one of them an invite. */
  deletedScriptIds: z.array(z.string()),
});

export type ReviewRecords = z.infer<typeof reviewRecordsSchema>;

/** Returns the sequence up to which no note of the invite is missing. Live events can skip some. */
export function getSyncedSequence(notes: readonly Note[], inviteId: string): number {
  const sequences = new Set(
    notes.filter(note => note.inviteId === inviteId).map(note => note.sequence),
  );
  let sequence = 0;
  while (sequences.has(sequence + 1)) sequence += 1;
  return sequence;
}

export type InviteStatus = Invite['status'] | 'expired';

/** Takes `now` into account, because an invite also expires while the app is offline. */
export function getInviteStatus({ status, closedAt, expiresAt }: Invite, now: Date): InviteStatus {
  const endTime = closedAt === null ? now.getTime() : Date.parse(closedAt);
  return endTime >= Date.parse(expiresAt) ? 'expired' : status;
}
