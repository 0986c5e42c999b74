import { LANTERN_MARK } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';

export function LanternMark({ size }: { size: number }): ReactElement {
  return (
    <svg role="img" aria-label="Fanoos" width={size} height={size} viewBox={LANTERN_MARK.viewBox}>
      <path
        d={LANTERN_MARK.path}
        fill="none"
        stroke="var(--accentText)"
        strokeWidth={LANTERN_MARK.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
