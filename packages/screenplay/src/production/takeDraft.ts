import { z } from 'zod';

import type { FrameRate } from '../document/script';
import { parseSequenceNumber } from './digits';
import { TAKE_STATUSES, type ProductionData, type Shot, type Take } from './productionData';
import { listShotTakes } from './takes';
import { hasTimecodeFormat, parseTimecode } from './timecode';

/** The fields of a take that its form edits. */
type TakeFields = Omit<Take, 'id' | 'shotId' | 'createdAt'>;

/** The take form's values as typed. An empty timecode is allowed. */
export const takeDraftSchema = z.object({
  number: z.string(),
  tcIn: z.string(),
  tcOut: z.string(),
  crossesMidnight: z.boolean(),
  status: z.enum(TAKE_STATUSES).nullable(),
  comment: z.string(),
  cameraRoll: z.string(),
  soundRoll: z.string(),
  clipName: z.string(),
  shootDate: z.iso.date(),
});

export type TakeDraft = z.infer<typeof takeDraftSchema>;

type TimecodeError = 'invalidTimecode' | 'frameOutOfRange';

interface TakeDraftErrors {
  number?: 'invalidNumber' | 'duplicateNumber';
  tcIn?: TimecodeError;
  tcOut?: TimecodeError | 'outBeforeIn';
}

export interface TakeValidation {
  /** Null without a status, and when `errors` names any field. */
  fields: TakeFields | null;
  errors: TakeDraftErrors;
  /** True even when `crossesMidnight` makes it valid. */
  isOutBeforeIn: boolean;
}

/** Starts the next take of `shot`, with the rolls last used by its camera and by sound. */
export function createTakeDraft(data: ProductionData, shot: Shot, shootDate: string): TakeDraft {
  const cameraShotIds = new Set(
    data.shots.filter(({ camera }) => camera === shot.camera).map(({ id }) => id),
  );
  return {
    number: String((listShotTakes(data, shot.id).at(-1)?.number ?? 0) + 1),
    tcIn: '',
    tcOut: '',
    crossesMidnight: false,
    status: null,
    comment: '',
    cameraRoll: data.takes.findLast(take => cameraShotIds.has(take.shotId))?.cameraRoll ?? '',
    soundRoll: data.takes.at(-1)?.soundRoll ?? '',
    clipName: '',
    shootDate,
  };
}

export function toTakeDraft({ id, shotId, createdAt, ...fields }: Take): TakeDraft {
  return {
    ...fields,
    number: String(fields.number),
    tcIn: fields.tcIn ?? '',
    tcOut: fields.tcOut ?? '',
  };
}

/** `otherTakes` are the takes of the same shot, without the one being edited. */
export function validateTakeDraft(
  draft: TakeDraft,
  otherTakes: readonly Take[],
  frameRate: FrameRate,
): TakeValidation {
  const number = parseSequenceNumber(draft.number);
  const errors: TakeDraftErrors = {
    number: validateNumber(number, otherTakes),
    tcIn: validateTimecode(draft.tcIn, frameRate),
    tcOut: validateTimecode(draft.tcOut, frameRate),
  };
  const inFrame = parseTimecode(draft.tcIn, frameRate);
  const outFrame = parseTimecode(draft.tcOut, frameRate);
  const isOutBeforeIn = inFrame !== null && outFrame !== null && outFrame < inFrame;
  if (isOutBeforeIn && !draft.crossesMidnight) errors.tcOut = 'outBeforeIn';
  if (number === null || !draft.status || Object.values(errors).some(Boolean)) {
    return { fields: null, errors, isOutBeforeIn };
  }

  const fields = {
    number,
    tcIn: draft.tcIn || null,
    tcOut: draft.tcOut || null,
    crossesMidnight: isOutBeforeIn,
    status: draft.status,
    comment: draft.comment.trim(),
    cameraRoll: draft.cameraRoll.trim(),
    soundRoll: draft.soundRoll.trim(),
    clipName: draft.clipName.trim(),
    shootDate: draft.shootDate,
  };
  return { fields, errors, isOutBeforeIn };
}

function validateNumber(
  number: number | null,
  otherTakes: readonly Take[],
): TakeDraftErrors['number'] {
  if (number === null) return 'invalidNumber';
  return otherTakes.some(take => take.number === number) ? 'duplicateNumber' : undefined;
}

function validateTimecode(text: string, frameRate: FrameRate): TimecodeError | undefined {
  if (text === '' || parseTimecode(text, frameRate) !== null) return undefined;
  return hasTimecodeFormat(text) ? 'frameOutOfRange' : 'invalidTimecode';
}
