import { getDisplayText } from '../../document/display';
import { listScenes, type SceneEntry } from '../../document/scenes';
import type { ScriptDocument } from '../../document/scriptDocument';
import type { PrintDocument } from '../../print/renderPrintHtml';
import { groupBreakdown, type BreakdownGroup } from '../breakdown';
import type { BreakdownCategory, ProductionData } from '../productionData';
import { splitByScene } from './splitByScene';
import type { TableRow } from './tableLayout';
import { buildTableReport, type ReportHeader } from './tableReport';

const CATEGORY_WIDTH = 120;
const SCENES_WIDTH = 160;
const SCENE_NUMBER_WIDTH = 40;

export interface BreakdownLabels extends ReportHeader {
  columns: Record<'category' | 'item' | 'scenes', string>;
  categories: Record<BreakdownCategory, string>;
  categoryColors: Record<BreakdownCategory, string>;
  wholeScript: string;
  /** Names a scene's page and length. */
  describeScene: (scene: SceneEntry) => string;
}

function buildEntryRows(
  groups: readonly BreakdownGroup[],
  labels: BreakdownLabels,
  { listsScenes }: { listsScenes: boolean },
): TableRow[] {
  return groups.flatMap(({ category, entries }) =>
    entries.map(({ label, sceneNumbers }): TableRow => ({
      kind: 'data',
      cells: [
        {
          text: labels.categories[category],
          width: CATEGORY_WIDTH,
          dotColor: labels.categoryColors[category],
        },
        { text: label },
        { text: listsScenes ? sceneNumbers.join(', ') : '', width: SCENES_WIDTH },
      ],
    })),
  );
}

function buildSceneRows(
  scene: SceneEntry,
  data: Pick<ProductionData, 'breakdownItems'>,
  labels: BreakdownLabels,
): TableRow[] {
  const entryRows = buildEntryRows(groupBreakdown(data, [scene]), labels, { listsScenes: false });
  if (entryRows.length === 0) return [];
  const cells = [
    { text: scene.number, width: SCENE_NUMBER_WIDTH, isBold: true },
    { text: getDisplayText(scene.heading), isBold: true },
    { text: labels.describeScene(scene), width: SCENES_WIDTH },
  ];
  return [{ kind: 'section', cells }, ...entryRows];
}

/** Lists the needs of the whole script, then those of each scene that has any. */
export function buildBreakdownReport(
  document: ScriptDocument,
  data: ProductionData,
  labels: BreakdownLabels,
): PrintDocument {
  const scenes = listScenes(document);
  return buildTableReport(document.script, labels, {
    columnTitles: [
      { text: labels.columns.category, width: CATEGORY_WIDTH },
      { text: labels.columns.item },
      { text: labels.columns.scenes, width: SCENES_WIDTH },
    ],
    rows: [
      { kind: 'section', cells: [{ text: labels.wholeScript, isBold: true }] },
      ...buildEntryRows(groupBreakdown(data, scenes), labels, { listsScenes: true }),
      ...splitByScene(data, scenes).flatMap(({ scene, sceneData }) =>
        buildSceneRows(scene, sceneData, labels),
      ),
    ],
  });
}
