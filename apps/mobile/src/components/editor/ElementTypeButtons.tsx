import { RADII, SIZES, SPACING } from '@fanoos/design-tokens';
import { ELEMENT_TYPES, setElementType, type ElementType } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { runCommand } from '../../stores/editor/typingThunks';
import { selectCaretElement } from '../../stores/openScript/openScriptSelectors';
import { createStyleHook } from '../../theme/theme';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Ionicons has no parentheses, so that button shows the characters. */
const TYPE_ICONS: Record<ElementType, IconName | null> = {
  heading: 'location-outline',
  action: 'reorder-four-outline',
  character: 'person-outline',
  parenthetical: null,
  dialogue: 'chatbox-outline',
  transition: 'swap-horizontal-outline',
};

export function ElementTypeButtons(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('editor');
  const dispatch = useAppDispatch();
  const currentType = useAppSelector(state => selectCaretElement(state).type);

  return (
    <View role="radiogroup" style={styles.row}>
      {ELEMENT_TYPES.map(type => {
        const isCurrent = type === currentType;
        const color = isCurrent ? 'onAccentText' : 'secondaryText';
        const icon = TYPE_ICONS[type];
        return (
          <Touchable
            key={type}
            role="radio"
            aria-label={t(`elementTypes.${type}`)}
            aria-checked={isCurrent}
            onPress={() =>
              dispatch(runCommand((document, caret) => setElementType(document, caret, type)))
            }
            style={[styles.button, isCurrent && styles.currentButton]}
          >
            <View style={styles.symbol}>
              {icon ? (
                <Icon name={icon} size={18} color={color} />
              ) : (
                <AppText variant="numeric" color={color} allowFontScaling={false}>
                  ()
                </AppText>
              )}
            </View>
            <AppText
              variant="tabLabel"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {t(`elementButtons.${type}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: RADII.input,
  },
  currentButton: { backgroundColor: colors.accentFill },
  symbol: { height: 20, justifyContent: 'center' },
}));
