import type { DailyLog, DailyLogScene, DailyLogShot, DailyLogTake } from '../dailyLog';
import { isCircledTake } from '../takes';

const LINE_END = '\r\n';

interface TakeRow {
  log: DailyLog;
  scene: DailyLogScene;
  shot: DailyLogShot;
  take: DailyLogTake;
}

/** Maps each column's name to its cell, in column order. */
type Columns = Record<string, (row: TakeRow) => string>;

interface AleExport {
  content: string;
  /** Avid needs both timecodes, so takes without them are left out. */
  omittedTakeCount: number;
}

const ALE_COLUMNS: Columns = {
  Name: ({ shot, take }) => take.clipName || `${shot.code}-${take.number}${shot.camera}`,
  Tracks: () => 'VA1A2',
  Start: ({ take }) => take.tcIn ?? '',
  End: ({ take }) => take.tcOut ?? '',
  // Avid requires a source name, so a take without a roll gets one from its date.
  Tape: ({ take }) => take.cameraRoll || take.shootDate.replaceAll('-', ''),
  Scene: ({ shot }) => shot.code,
  Take: ({ take }) => String(take.number),
  Camera: ({ shot }) => shot.camera,
  Camroll: ({ take }) => take.cameraRoll,
  Soundroll: ({ take }) => take.soundRoll,
  'Shoot Date': ({ take }) => take.shootDate,
  Circled: ({ take }) => (isCircledTake(take) ? 'Y' : 'N'),
  DESCRIPT: ({ shot }) => shot.description,
  COMMENTS: ({ take }) => take.comment,
};

const RESOLVE_COLUMNS: Columns = {
  'File Name': ({ take }) => take.clipName,
  'Reel Name': ({ take }) => take.cameraRoll,
  'Start TC': ({ take }) => take.tcIn ?? '',
  'End TC': ({ take }) => take.tcOut ?? '',
  Scene: ({ scene }) => scene.number,
  Shot: ({ shot }) => shot.code,
  Take: ({ take }) => String(take.number),
  'Good Take': ({ take }) => (isCircledTake(take) ? '1' : ''),
  'Camera #': ({ shot }) => shot.camera,
  'Sound Roll #': ({ take }) => take.soundRoll,
  'Shoot Day': ({ log }) => String(log.dayNumber),
  'Date Recorded': ({ take }) => take.shootDate,
  'Lens Notes': ({ shot }) => shot.lens,
  Description: ({ shot }) => shot.description,
  Comments: ({ take }) => take.comment,
};

/** Writes the day's takes as an Avid Log Exchange file. */
export function exportAle(log: DailyLog): AleExport {
  const rows = listTakeRows(log);
  const timedRows = rows.filter(row => row.take.duration !== null);
  const lines = [
    ['Heading'],
    ['FIELD_DELIM', 'TABS'],
    ['VIDEO_FORMAT', '1080'],
    ['AUDIO_FORMAT', '48khz'],
    ['FPS', String(log.frameRate)],
    [],
    ['Column'],
    Object.keys(ALE_COLUMNS),
    [],
    ['Data'],
    ...timedRows.map(row => getCells(ALE_COLUMNS, row).map(escapeAleCell)),
  ];
  return { content: joinLines(lines, '\t'), omittedTakeCount: rows.length - timedRows.length };
}

/** Writes the day's takes as DaVinci Resolve clip metadata, quoted as in RFC 4180. */
export function exportResolveCsv(log: DailyLog): string {
  const rows = listTakeRows(log).map(row => getCells(RESOLVE_COLUMNS, row).map(escapeCsvCell));
  return joinLines([Object.keys(RESOLVE_COLUMNS), ...rows], ',');
}

function listTakeRows(log: DailyLog): TakeRow[] {
  return log.scenes.flatMap(scene =>
    scene.shots.flatMap(shot => shot.takes.map(take => ({ log, scene, shot, take }))),
  );
}

function getCells(columns: Columns, row: TakeRow): string[] {
  return Object.values(columns).map(getCell => getCell(row));
}

function joinLines(lines: readonly string[][], delimiter: string): string {
  return lines.map(cells => cells.join(delimiter) + LINE_END).join('');
}

/** ALE has no quoting, so its delimiters become spaces. */
function escapeAleCell(text: string): string {
  return text.replace(/[\t\r\n]+/g, ' ');
}

/** A leading apostrophe keeps a spreadsheet from evaluating the cell as a formula. */
function escapeCsvCell(text: string): string {
  const inertText = /^\s*[=+@-]/.test(text) ? `'${text}` : text;
  return /[",\r\n]/.test(inertText) ? `"${inertText.replaceAll('"', '""')}"` : inertText;
}
