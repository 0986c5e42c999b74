import { PAPER_COLORS, SIZES } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';

const CHARACTER_WIDTH = 7.2;
const PADDING = 4;
const UPRIGHT_HEIGHT = 22;
const ROTATED_HEIGHT = 18;
const MIN_UPRIGHT_WIDTH = 30;
const MAX_WIDTH = SIZES.touchTarget + 2 * PADDING;
const LANE_GAP = 2;

interface CoverageLabelProps {
  code: string;
  color: string;
  laneWidth: number;
}

/** A shot code at the top of its line. It turns on its side in a lane too narrow for it. */
export function CoverageLabel({ code, color, laneWidth }: CoverageLabelProps): ReactElement {
  const textWidth = Math.ceil(code.length * CHARACTER_WIDTH) + 2 * PADDING;
  const width = Math.min(MAX_WIDTH, Math.max(MIN_UPRIGHT_WIDTH, textWidth));
  const shape =
    width + LANE_GAP <= laneWidth
      ? { width: Math.max(width, laneWidth - 2 * PADDING), height: UPRIGHT_HEIGHT }
      : {
          width,
          height: ROTATED_HEIGHT,
          marginBottom: (width - ROTATED_HEIGHT) / 2,
          transform: [{ rotate: '-90deg' }],
        };
  return (
    <View style={[styles.label, shape, { backgroundColor: color }]}>
      <AppText variant="metadata" numberOfLines={1} allowFontScaling={false} style={styles.code}>
        {code}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
  code: { color: PAPER_COLORS.paper },
});
