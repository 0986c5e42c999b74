import { DURATIONS, PAPER_COLORS, RADII } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook, useTheme } from '../../theme/theme';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_INSET = 3;

/** The drawing of a switch. The enclosing control carries the role, label and state. */
export function ToggleIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const travel = useTheme().direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travel : 0, { duration: DURATIONS.dialog }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<ToggleIndicator isOn={isOn} />}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_INSET,
    padding: TRACK_INSET,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: { backgroundColor: colors.accentFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: PAPER_COLORS.paper,
    boxShadow: `0 1px 2px ${PAPER_COLORS.edge}`,
  },
}));
