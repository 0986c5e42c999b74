import { LANTERN_MARK } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme/theme';

export function LanternMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={LANTERN_MARK.viewBox}>
      <Path
        d={LANTERN_MARK.path}
        fill="none"
        stroke={colors.accentText}
        strokeWidth={LANTERN_MARK.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
