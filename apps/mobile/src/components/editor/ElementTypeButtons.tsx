import { ELEMENT_TYPES, setElementType, type ElementType } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { runCommand } from '../../stores/editor/typingThunks';
import { selectCaretElement } from '../../stores/openScript/openScriptSelectors';
import { createStyleHook } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { BarButton, BarButtonGroup } from './BarButton';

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
    <BarButtonGroup role="radiogroup">
      {ELEMENT_TYPES.map(type => {
        const isCurrent = type === currentType;
        const color = isCurrent ? 'onAccentText' : 'secondaryText';
        const icon = TYPE_ICONS[type];
        return (
          <BarButton
            key={type}
            role="radio"
            aria-label={t(`elementTypes.${type}`)}
            aria-checked={isCurrent}
            onPress={() =>
              dispatch(runCommand((document, caret) => setElementType(document, caret, type)))
            }
            label={t(`elementButtons.${type}`)}
            color={color}
            style={isCurrent && styles.currentButton}
          >
            {icon ? (
              <Icon name={icon} size={18} color={color} />
            ) : (
              <AppText variant="numeric" color={color} allowFontScaling={false}>
                ()
              </AppText>
            )}
          </BarButton>
        );
      })}
    </BarButtonGroup>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  currentButton: { backgroundColor: colors.accentFill },
}));
