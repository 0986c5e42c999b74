import type { Script } from '../../document/script';
import type { PrintDocument } from '../../print/renderPrintHtml';
import type { DailyLog, DailyLogScene, DailyLogShot, DailyLogTake } from '../dailyLog';
import type { Shot, TakeStatus } from '../productionData';
import { isCircledTake } from '../takes';
import type { TableCell, TableRow } from './tableLayout';
import { buildTableReport, type ReportFact, type ReportHeader } from './tableReport';

const CODE_WIDTH = 40;
const CAMERA_WIDTH = 60;
const LENS_WIDTH = 80;

/** Widths are in points. The comment takes the rest. */
const TAKE_COLUMNS = [
  { name: 'take', width: CODE_WIDTH },
  { name: 'cameraRoll', width: 42 },
  { name: 'clipName', width: 56 },
  { name: 'soundRoll', width: 42 },
  { name: 'tcIn', width: 61 },
  { name: 'tcOut', width: 61 },
  { name: 'duration', width: 61 },
  { name: 'status', width: 61 },
  { name: 'comment', width: undefined },
] as const;

type TakeColumn = (typeof TAKE_COLUMNS)[number]['name'];

export interface DailyLogLabels extends ReportHeader {
  columns: Record<TakeColumn, string>;
  statuses: Record<TakeStatus, string>;
  preferred: string;
  noTakes: string;
  removedScene: string;
  editorNotes: string;
  totalsTitle: string;
  totals: ReportFact[];
  describeCamera: (shot: Shot) => string;
}

function buildTakeRow(take: DailyLogTake, labels: DailyLogLabels): TableRow {
  const status = labels.statuses[take.status];
  const cells: Record<TakeColumn, TableCell> = {
    take: { text: String(take.number), isCircled: isCircledTake(take), isStarred: take.preferred },
    cameraRoll: { text: take.cameraRoll },
    clipName: { text: take.clipName },
    soundRoll: { text: take.soundRoll },
    tcIn: { text: take.tcIn ?? '' },
    tcOut: { text: take.tcOut ?? '' },
    duration: { text: take.duration ?? '' },
    status: { text: take.preferred ? `${status}\n${labels.preferred}` : status },
    comment: { text: take.comment },
  };
  return {
    kind: 'data',
    cells: TAKE_COLUMNS.map(({ name, width }) => ({
      ...cells[name],
      width,
      isBold: take.preferred,
    })),
  };
}

function buildShotRows(shot: DailyLogShot, labels: DailyLogLabels): TableRow[] {
  const cells = [
    { text: shot.code, width: CODE_WIDTH, isBold: true },
    { text: labels.describeCamera(shot), width: CAMERA_WIDTH },
    { text: shot.lens, width: LENS_WIDTH },
    { text: shot.description },
  ];
  const takeRows = shot.takes.map(take => buildTakeRow(take, labels));
  if (takeRows.length === 0) {
    takeRows.push({
      kind: 'data',
      cells: [{ text: '', width: CODE_WIDTH }, { text: labels.noTakes }],
    });
  }
  return [{ kind: 'subsection', cells }, ...takeRows];
}

function buildSceneRows(scene: DailyLogScene, labels: DailyLogLabels): TableRow[] {
  const cells = [
    { text: scene.number, width: CODE_WIDTH, isBold: true },
    { text: scene.heading ?? labels.removedScene, isBold: true },
  ];
  return [{ kind: 'section', cells }, ...scene.shots.flatMap(shot => buildShotRows(shot, labels))];
}

function buildFooterSection(title: string, dataRows: TableCell[][]): TableRow[] {
  return [
    { kind: 'section', cells: [{ text: title, isBold: true }] },
    ...dataRows.map((cells): TableRow => ({ kind: 'data', cells })),
  ];
}

export function buildDailyLogReport(
  script: Script,
  log: DailyLog,
  labels: DailyLogLabels,
): PrintDocument {
  const notes = log.editorNotes.trim();
  const totalRows = labels.totals.map(({ label, value }) => [
    { text: label, width: CODE_WIDTH + CAMERA_WIDTH + LENS_WIDTH },
    { text: value, isBold: true },
  ]);
  const report = buildTableReport(script, labels, {
    columnTitles: TAKE_COLUMNS.map(({ name, width }) => ({ text: labels.columns[name], width })),
    rows: [
      ...log.scenes.flatMap(scene => buildSceneRows(scene, labels)),
      ...(notes === '' ? [] : buildFooterSection(labels.editorNotes, [[{ text: notes }]])),
      ...buildFooterSection(labels.totalsTitle, totalRows),
    ],
  });
  return { ...report, title: `${log.date} ${report.title}` };
}
