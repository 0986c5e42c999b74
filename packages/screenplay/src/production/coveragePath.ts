import type { CoverageLine } from './productionData';

/** The height of half a wave, as a multiple of its amplitude. */
const HALF_WAVE_RATIO = 2;

/** Where an element, or one printed line of it, lies on a screen or a page. */
export interface ElementExtent {
  elementId: string;
  top: number;
  bottom: number;
}

export interface CoverageStretch {
  top: number;
  bottom: number;
  isOffCamera: boolean;
}

/** Divides the part of `line` beside `extents` into straight and wavy stretches with no gaps. */
export function listCoverageStretches(
  line: Pick<CoverageLine, 'offCameraElementIds'>,
  extents: readonly ElementExtent[],
): CoverageStretch[] {
  const offCameraIds = new Set(line.offCameraElementIds);
  const stretches: CoverageStretch[] = [];
  for (const { elementId, top, bottom } of extents) {
    const isOffCamera = offCameraIds.has(elementId);
    const previous = stretches.at(-1);
    // The second speech of a dual dialogue starts level with the first.
    if (previous && bottom <= previous.bottom) continue;
    if (previous?.isOffCamera === isOffCamera) {
      previous.bottom = bottom;
      continue;
    }
    // The space between two stretches goes to the straight one.
    if (previous && isOffCamera) previous.bottom = top;
    stretches.push({ top: previous?.bottom ?? top, bottom, isOffCamera });
  }
  return stretches;
}

/** Returns relative SVG path commands that draw `stretch` down from the current point. */
export function buildStretchPath(stretch: CoverageStretch, amplitude: number): string {
  const height = stretch.bottom - stretch.top;
  if (!stretch.isOffCamera) return `v${height}`;
  const halfWaveCount = Math.max(2, Math.round(height / (HALF_WAVE_RATIO * amplitude)));
  const step = height / halfWaveCount;
  return Array.from({ length: halfWaveCount }, (_, index) => {
    // A quadratic curve reaches half as far as its control point.
    const controlX = (index % 2 === 0 ? 2 : -2) * amplitude;
    return `q${controlX} ${(step / 2).toFixed(2)} 0 ${step.toFixed(2)}`;
  }).join('');
}
