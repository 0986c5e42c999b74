import type { Snapshot, SnapshotScene } from '@fanoos/api-types';
import {
  createScript,
  findDualDialogue,
  getDisplayText,
  getPageGeometry,
  paginateScript,
  resolveParagraphStyle,
  type Direction,
  type PageBreak,
  type ParagraphStyle,
  type ScriptDocument,
  type ScriptElement,
} from '@fanoos/screenplay';

export interface Line {
  element: ScriptElement;
  displayText: string;
  style: ParagraphStyle;
  /** The page breaks before and inside the element. */
  pageBreaks: PageBreak[];
  /** Present on a heading. */
  scene: SnapshotScene | undefined;
}

/** One line, or two speeches side by side. */
export interface Row {
  firstLine: Line;
  columns: Line[][];
}

export interface ScriptLayout {
  direction: Direction;
  lines: Line[];
  rows: Row[];
  rowByElementId: Map<string, Row>;
}

function convertSnapshot(snapshot: Snapshot): ScriptDocument {
  const defaultScript = createScript({
    ...snapshot.script,
    id: 'snapshot',
    createdAt: new Date(0),
  });
  return {
    script: { ...defaultScript, pageLayout: snapshot.script.pageLayout },
    elements: snapshot.elements.map(element => ({ revisionMark: null, ...element })),
    scenes: [],
  };
}

function groupRows(lines: Line[], elements: ScriptElement[]): Row[] {
  const rows: Row[] = [];
  let rowEndIndex = 0;
  lines.forEach((firstLine, index) => {
    if (index < rowEndIndex) return;
    const pair = findDualDialogue(elements, index);
    rowEndIndex = pair?.endIndex ?? index + 1;
    const columns = pair
      ? [lines.slice(index, pair.secondIndex), lines.slice(pair.secondIndex, pair.endIndex)]
      : [[firstLine]];
    rows.push({ firstLine, columns });
  });
  return rows;
}

export function layoutSnapshot(snapshot: Snapshot): ScriptLayout {
  const document = convertSnapshot(snapshot);
  const sceneById = new Map(snapshot.scenes.map(scene => [scene.headingElementId, scene]));
  const lineById = new Map<string, Line>();
  for (const element of document.elements) {
    const style = resolveParagraphStyle(document.script.pageLayout.paragraphStyles, element);
    const displayText = getDisplayText(element, style.isUppercase);
    const scene = sceneById.get(element.id);
    lineById.set(element.id, { element, displayText, style, pageBreaks: [], scene });
  }
  for (const pageBreak of paginateScript(document).pageBreaks) {
    lineById.get(pageBreak.elementId)?.pageBreaks.push(pageBreak);
  }

  const lines = [...lineById.values()];
  const rows = groupRows(lines, document.elements);
  const rowByElementId = new Map(
    rows.flatMap(row => row.columns.flat().map(line => [line.element.id, row] as const)),
  );
  return { direction: getPageGeometry(document.script).direction, lines, rows, rowByElementId };
}
