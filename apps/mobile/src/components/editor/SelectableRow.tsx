import { SIZES, SPACING } from '@fanoos/design-tokens';
import { getDisplayText } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectIsInRange } from '../../stores/editor/editorSelectors';
import { rangeElementTapped } from '../../stores/editor/editorSlice';
import { selectElement, selectSceneNumber } from '../../stores/openScript/openScriptSelectors';
import { createStyleHook } from '../../theme/theme';
import { ElementFrame } from '../script/ElementFrame';
import { ElementText } from '../script/ElementText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { ElementRowProps } from './ElementRow';

/** An element as the Select tool shows it: a checkbox that is tall enough for a thumb. */
export function SelectableRow({ elementId, geometry }: ElementRowProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('editor');
  const dispatch = useAppDispatch();
  const element = useAppSelector(state => selectElement(state, elementId));
  const sceneNumber = useAppSelector(state => selectSceneNumber(state, elementId));
  const isInRange = useAppSelector(state => selectIsInRange(state, elementId));
  if (!element) return null;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isInRange}
      aria-label={getDisplayText(element) || t(`elementTypes.${element.type}`)}
      onPress={() => dispatch(rangeElementTapped(elementId))}
      style={[styles.row, isInRange && styles.selectedRow]}
    >
      <ElementFrame
        element={element}
        geometry={geometry}
        sceneNumber={sceneNumber}
        spaceBefore={0}
        marginContent={
          <Icon
            name={isInRange ? 'checkmark-circle' : 'ellipse-outline'}
            color={isInRange ? 'accentText' : 'tertiaryText'}
          />
        }
      >
        <ElementText element={element} scale={geometry.scale} />
      </ElementFrame>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.sm,
  },
  selectedRow: { backgroundColor: colors.accentTint },
}));
