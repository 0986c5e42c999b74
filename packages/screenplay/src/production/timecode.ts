import type { FrameRate } from '../document/script';
import type { Take } from './productionData';

const TIMECODE_PATTERN = /^([01]\d|2[0-3]):([0-5]\d):([0-5]\d):(\d\d)$/;
const SECONDS_PER_DAY = 24 * 60 * 60;

/** Non-drop timecode counts 24 frames a second at 23.976 and 30 at 29.97. */
export function getTimecodeBase(frameRate: FrameRate): number {
  return Math.round(frameRate);
}

/** Tells whether `text` is HH:MM:SS:FF with a valid time of day, whatever its frame count. */
export function hasTimecodeFormat(text: string): boolean {
  return TIMECODE_PATTERN.test(text);
}

/** Returns the frames since midnight, or null when `text` is not a timecode at `frameRate`. */
export function parseTimecode(text: string, frameRate: FrameRate): number | null {
  const match = TIMECODE_PATTERN.exec(text);
  if (!match) return null;
  const [hours = 0, minutes = 0, seconds = 0, frames = 0] = match.slice(1).map(Number);
  const base = getTimecodeBase(frameRate);
  return frames < base ? ((hours * 60 + minutes) * 60 + seconds) * base + frames : null;
}

export function formatTimecode(frameCount: number, frameRate: FrameRate): string {
  const base = getTimecodeBase(frameRate);
  const seconds = Math.floor(frameCount / base);
  return [
    Math.floor(seconds / 3600),
    Math.floor(seconds / 60) % 60,
    seconds % 60,
    frameCount % base,
  ]
    .map(field => String(field).padStart(2, '0'))
    .join(':');
}

/** Returns a take's length in frames, or null unless it has both timecodes at `frameRate`. */
export function getTakeFrameCount(
  { tcIn, tcOut, crossesMidnight }: Pick<Take, 'tcIn' | 'tcOut' | 'crossesMidnight'>,
  frameRate: FrameRate,
): number | null {
  const inFrame = parseTimecode(tcIn ?? '', frameRate);
  const outFrame = parseTimecode(tcOut ?? '', frameRate);
  if (inFrame === null || outFrame === null) return null;
  return outFrame - inFrame + (crossesMidnight ? SECONDS_PER_DAY * getTimecodeBase(frameRate) : 0);
}

/** Counts the takes with a frame that does not exist at `frameRate`, before a change of rate. */
export function countTakesAboveFrameRate(takes: readonly Take[], frameRate: FrameRate): number {
  return takes.filter(({ tcIn, tcOut }) =>
    [tcIn, tcOut].some(
      timecode => timecode !== null && parseTimecode(timecode, frameRate) === null,
    ),
  ).length;
}
