import { BREAKDOWN_COLORS } from '@fanoos/design-tokens';
import {
  formatEighths,
  getCurrentRevision,
  languageSchema,
  type BreakdownLabels,
  type DailyLog,
  type DailyLogLabels,
  type LinedScriptLabels,
  type Pagination,
  type Revision,
  type Script,
} from '@fanoos/screenplay';

import { i18n } from './i18n';
import { describeCamera, formatFullDate } from './productionLabels';
import { getRevisionName } from './revisionName';

const t = i18n.getFixedT(null, 'production');

const EMPTY_VALUE = '–';

function describeRevision(revision: Revision | null | undefined): string {
  return revision ? getRevisionName(revision) : t('reports.noRevision');
}

export function getDailyLogLabels(log: DailyLog): DailyLogLabels {
  const { totals } = log;
  return {
    language: languageSchema.parse(i18n.language),
    name: t('reports.dailyLog'),
    facts: [
      { label: t('day.date'), value: formatFullDate(log.date) },
      { label: t('day.title'), value: String(log.dayNumber) },
      { label: t('day.frameRate'), value: t('day.framesPerSecond', { rate: log.frameRate }) },
      { label: t('reports.revision'), value: describeRevision(log.revision) },
    ],
    columns: t('columns', { returnObjects: true }),
    statuses: t('statuses', { returnObjects: true }),
    preferred: t('takes.preferred'),
    noTakes: t('takes.none'),
    removedScene: i18n.t('scenes:unattached.removedScene'),
    editorNotes: t('log.editorNotes'),
    totalsTitle: t('totals.title'),
    totals: [
      { label: t('totals.scenes'), value: String(totals.sceneCount) },
      { label: t('totals.pages'), value: formatEighths(totals.eighths) },
      { label: t('totals.setups'), value: String(totals.setupCount) },
      { label: t('totals.takes'), value: String(totals.takeCount) },
      { label: t('totals.cameraRolls'), value: totals.cameraRolls.join(', ') || EMPTY_VALUE },
      { label: t('totals.soundRolls'), value: totals.soundRolls.join(', ') || EMPTY_VALUE },
    ],
    describeCamera,
  };
}

export function getLinedScriptLabels(): LinedScriptLabels {
  return { name: t('reports.linedScript'), describeCamera };
}

export function getBreakdownLabels(
  script: Script,
  { pages, sceneExtents }: Pagination,
): BreakdownLabels {
  return {
    language: languageSchema.parse(i18n.language),
    name: t('reports.breakdown'),
    facts: [
      { label: t('totals.scenes'), value: String(sceneExtents.size) },
      { label: t('totals.pages'), value: String(pages.length) },
      { label: t('reports.revision'), value: describeRevision(getCurrentRevision(script)) },
    ],
    columns: {
      category: t('breakdown.category'),
      item: t('breakdown.item'),
      scenes: t('totals.scenes'),
    },
    categories: t('categories', { returnObjects: true }),
    categoryColors: BREAKDOWN_COLORS,
    wholeScript: t('breakdown.wholeScript'),
    describeScene: scene => {
      const extent = sceneExtents.get(scene.id);
      if (!extent) return '';
      const length = formatEighths(extent.eighths);
      return i18n.t('scenes:pageAndLength', { page: extent.pageNumber, length });
    },
  };
}
