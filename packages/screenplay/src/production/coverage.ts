import type { ScriptElement } from '../document/element';
import { isSpeechBody } from '../pagination/speeches';
import type { CoverageLine, ProductionData, Shot } from './productionData';
import { upsertRecord } from './records';

/** A coverage line laid over the elements of its scene. Indexes refer to those elements. */
export interface CoverageSpan {
  line: CoverageLine;
  shot: Shot;
  /** Each line has its own lane, in the order in which the lines were drawn. */
  lane: number;
  firstIndex: number;
  lastIndex: number;
}

/** Returns the ids of the elements between two indexes, in either order, both included. */
export function sliceElementIds(
  sceneElements: readonly ScriptElement[],
  anchorIndex: number,
  focusIndex: number,
): string[] {
  return sceneElements
    .slice(Math.min(anchorIndex, focusIndex), Math.max(anchorIndex, focusIndex) + 1)
    .map(element => element.id);
}

/** Returns the first colour of `palette` that the fewest lines of the scene have. */
export function getNextCoverageColor(
  data: Pick<ProductionData, 'coverageLines'>,
  sceneId: string,
  palette: readonly [string, ...string[]],
): string {
  const sceneLines = data.coverageLines.filter(line => line.sceneId === sceneId);
  const useCounts = palette.map(color => sceneLines.filter(line => line.color === color).length);
  return palette[useCounts.indexOf(Math.min(...useCounts))] ?? palette[0];
}

export function saveCoverageLine(data: ProductionData, line: CoverageLine): ProductionData {
  return { ...data, coverageLines: upsertRecord(data.coverageLines, line) };
}

/** Undoes the deletion of `line` from `index`, which decides its lane, unless its shot is gone. */
export function restoreCoverageLine(
  data: ProductionData,
  line: CoverageLine,
  index: number,
): ProductionData {
  if (!data.shots.some(shot => shot.id === line.shotId)) return data;
  const otherLines = data.coverageLines.filter(({ id }) => id !== line.id);
  return { ...data, coverageLines: otherLines.toSpliced(index, 0, line) };
}

/** The line's shot and its takes stay. */
export function deleteCoverageLine(data: ProductionData, lineId: string): ProductionData {
  return { ...data, coverageLines: data.coverageLines.filter(line => line.id !== lineId) };
}

/** Moves the ends of `line`. Off-camera stretches that it no longer covers are dropped. */
export function resizeCoverageLine(line: CoverageLine, elementIds: string[]): CoverageLine {
  const offCameraElementIds = line.offCameraElementIds.filter(id => elementIds.includes(id));
  return { ...line, elementIds, offCameraElementIds };
}

/** Like `sliceElementIds`, but an end inside a speech extends to the whole speech. */
export function sliceWholeSpeechIds(
  sceneElements: readonly ScriptElement[],
  anchorIndex: number,
  focusIndex: number,
): string[] {
  let firstIndex = Math.min(anchorIndex, focusIndex);
  let lastIndex = Math.max(anchorIndex, focusIndex);
  while (isSpeechBody(sceneElements[firstIndex])) firstIndex -= 1;
  while (isSpeechBody(sceneElements[lastIndex + 1])) lastIndex += 1;
  return sliceElementIds(sceneElements, firstIndex, lastIndex);
}

/** Marks those of `toggledIds` that `line` covers as off camera, or as on camera if all were off. */
export function toggleOffCamera(line: CoverageLine, toggledIds: readonly string[]): CoverageLine {
  const elementIds = toggledIds.filter(id => line.elementIds.includes(id));
  const otherIds = line.offCameraElementIds.filter(id => !elementIds.includes(id));
  const isOffCamera = elementIds.every(id => line.offCameraElementIds.includes(id));
  return { ...line, offCameraElementIds: isOffCamera ? otherIds : [...otherIds, ...elementIds] };
}

/**
 * Lays out the lines of the scene whose elements, from its heading on, are `sceneElements`. A line
 * runs from the first to the last of its elements that remain; with none it is left out.
 */
export function listCoverageSpans(
  data: Pick<ProductionData, 'coverageLines' | 'shots'>,
  sceneElements: readonly ScriptElement[],
): CoverageSpan[] {
  const sceneId = sceneElements[0]?.id;
  const spans: CoverageSpan[] = [];
  for (const line of data.coverageLines) {
    if (line.sceneId !== sceneId) continue;
    const elementIds = new Set(line.elementIds);
    const firstIndex = sceneElements.findIndex(element => elementIds.has(element.id));
    const lastIndex = sceneElements.findLastIndex(element => elementIds.has(element.id));
    const shot = data.shots.find(({ id }) => id === line.shotId);
    if (shot && firstIndex !== -1)
      spans.push({ line, shot, lane: spans.length, firstIndex, lastIndex });
  }
  return spans;
}

/**
 * Returns the cue ids of the speeches with dialogue that no line covers on camera. Dialogue written
 * after a line was drawn was not shot, so it is uncovered even where the line passes it.
 */
export function findUncoveredCueIds(
  spans: readonly CoverageSpan[],
  sceneElements: readonly ScriptElement[],
): Set<string> {
  const onCameraIds = new Set(
    spans.flatMap(({ line }) =>
      line.elementIds.filter(id => !line.offCameraElementIds.includes(id)),
    ),
  );
  const uncoveredCueIds = new Set<string>();
  let cueId: string | null = null;
  for (const { id, type } of sceneElements) {
    if (type === 'character') cueId = id;
    if (type === 'dialogue' && cueId && !onCameraIds.has(id)) uncoveredCueIds.add(cueId);
  }
  return uncoveredCueIds;
}
