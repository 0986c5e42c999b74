import type { FrameRate } from '../document/script';
import type { ProductionData, Shot, Take, TakeStatus } from './productionData';
import { listShotTakes } from './takes';
import { hasTimecodeFormat, parseTimecode, toAsciiDigits } from './timecode';

const TAKE_NUMBER_PATTERN = /^0*[1-9]\d{0,3}$/;

/** The fields of a take that its form edits. */
export type TakeFields = Omit<Take, 'id' | 'shotId' | 'shootDate' | 'createdAt'>;

/** The take form's values as typed. An empty timecode is allowed. */
export interface TakeDraft extends Omit<TakeFields, 'number' | 'tcIn' | 'tcOut' | 'status'> {
  number: string;
  tcIn: string;
  tcOut: string;
  status: TakeStatus | null;
}

type TimecodeError = 'invalidTimecode' | 'frameOutOfRange';

export interface TakeDraftErrors {
  number?: 'invalidNumber' | 'duplicateNumber';
  tcIn?: TimecodeError;
  tcOut?: TimecodeError | 'outBeforeIn';
  status?: 'missingStatus';
}

export interface TakeValidation {
  /** Null when `errors` names any field. */
  fields: TakeFields | null;
  errors: TakeDraftErrors;
}

/** Starts the next take of `shot`, with the rolls last used by its camera and by sound. */
export function createTakeDraft(data: ProductionData, shot: Shot): TakeDraft {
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
  };
}

export function toTakeDraft({ id, shotId, shootDate, createdAt, ...fields }: Take): TakeDraft {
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
  const numberText = toAsciiDigits(draft.number.trim());
  const errors: TakeDraftErrors = {
    number: validateNumber(numberText, otherTakes),
    tcIn: validateTimecode(draft.tcIn, frameRate),
    tcOut: validateTimecode(draft.tcOut, frameRate),
    status: draft.status ? undefined : 'missingStatus',
  };
  const inFrame = parseTimecode(draft.tcIn, frameRate);
  const outFrame = parseTimecode(draft.tcOut, frameRate);
  const isOutBeforeIn = inFrame !== null && outFrame !== null && outFrame < inFrame;
  if (isOutBeforeIn && !draft.crossesMidnight) errors.tcOut = 'outBeforeIn';
  if (!draft.status || Object.values(errors).some(Boolean)) return { fields: null, errors };

  const fields = {
    number: Number(numberText),
    tcIn: draft.tcIn || null,
    tcOut: draft.tcOut || null,
    crossesMidnight: isOutBeforeIn,
    status: draft.status,
    comment: draft.comment.trim(),
    cameraRoll: draft.cameraRoll.trim(),
    soundRoll: draft.soundRoll.trim(),
    clipName: draft.clipName.trim(),
  };
  return { fields, errors };
}

function validateNumber(text: string, otherTakes: readonly Take[]): TakeDraftErrors['number'] {
  if (!TAKE_NUMBER_PATTERN.test(text)) return 'invalidNumber';
  return otherTakes.some(take => take.number === Number(text)) ? 'duplicateNumber' : undefined;
}

function validateTimecode(text: string, frameRate: FrameRate): TimecodeError | undefined {
  if (text === '' || parseTimecode(text, frameRate) !== null) return undefined;
  return hasTimecodeFormat(text) ? 'frameOutOfRange' : 'invalidTimecode';
}
