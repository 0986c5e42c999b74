import { SIZES } from '@fanoos/design-tokens';
import type { Direction } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectPinCounts } from '../../stores/review/noteSelectors';
import { openPinnedNote } from '../../stores/review/noteThunks';
import { useTheme } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const PIN_SIZE = 24;

/** A circle with one corner that points at the text, by the page's direction. */
const PIN_PATHS: Record<Direction, string> = {
  ltr: 'M0 12a12 12 0 1 1 12 12H4a4 4 0 0 1-4-4z',
  rtl: 'M24 12a12 12 0 1 0-12 12h8a4 4 0 0 0 4-4z',
};

interface NotePinProps {
  elementId: string;
  direction: Direction;
}

export function NotePin({ elementId, direction }: NotePinProps): ReactElement | null {
  const { t } = useTranslation('review');
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const count = useAppSelector(state => selectPinCounts(state).get(elementId));
  if (count === undefined) return null;

  return (
    <Touchable
      aria-label={t('noteCount', { count })}
      hitSlop={(SIZES.touchTarget - PIN_SIZE) / 2}
      onPress={() => dispatch(openPinnedNote(elementId))}
      style={styles.pin}
    >
      <Svg width={PIN_SIZE} height={PIN_SIZE} style={StyleSheet.absoluteFill}>
        <Path d={PIN_PATHS[direction]} fill={colors.accentFill} />
      </Svg>
      <AppText variant="tabLabel" color="onAccentText" allowFontScaling={false}>
        {count}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pin: { width: PIN_SIZE, height: PIN_SIZE, alignItems: 'center', justifyContent: 'center' },
});
