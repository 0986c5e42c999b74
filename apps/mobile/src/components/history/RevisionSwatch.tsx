import { PAPER_COLORS, REVISION_SWATCHES } from '@fanoos/design-tokens';
import type { RevisionColor } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

const TEXT_LINES = 'M6 10h12M6 16h16M9 22h10M6 28h14';
const REVISION_STAR = 'M23.5 7.5v5M21.3 8.75l4.4 2.5M21.3 11.25l4.4-2.5';

/** A small script page on the revision's paper, with a star in its margin. */
export function RevisionSwatch({ color }: { color: RevisionColor }): ReactElement {
  const { paper, mark } = REVISION_SWATCHES[color];
  return (
    <Svg aria-hidden width={30} height={38} strokeLinecap="round">
      <Rect x={0.5} y={0.5} width={29} height={37} rx={4} fill={paper} stroke={PAPER_COLORS.edge} />
      <Path d={TEXT_LINES} stroke={PAPER_COLORS.edge} strokeWidth={1.5} />
      <Path d={REVISION_STAR} stroke={mark} strokeWidth={1.2} />
    </Svg>
  );
}
