import { RADII, SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from './AppText';
import { Touchable } from './Touchable';

const TRACK_HEIGHT = 40;
const TRACK_INSET = 3;
/** Extends a segment to the 44 pt touch target. */
const SEGMENT_HIT_SLOP = { top: 5, bottom: 5 };

interface SegmentedControlProps<Value extends string | number> {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Tabs switch the view below; radios choose a value. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.label}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            hitSlop={SEGMENT_HIT_SLOP}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'accentText' : 'secondaryText'}
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    minHeight: TRACK_HEIGHT,
    padding: TRACK_INSET,
    borderRadius: RADII.input,
    backgroundColor: colors.controlBackground,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.input - TRACK_INSET,
  },
  selectedSegment: {
    backgroundColor: colors.pageBackground,
    boxShadow: `0 1px 2px ${colors.neutralEdge}`,
  },
}));
