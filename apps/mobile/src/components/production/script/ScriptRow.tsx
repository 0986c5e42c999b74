import { getDirection, getDisplayText, type ScriptElement } from '@fanoos/screenplay';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectStarColor } from '../../../stores/editor/editorSelectors';
import {
  selectOpenScript,
  selectSceneNumber,
} from '../../../stores/openScript/openScriptSelectors';
import { selectUncoveredCueIds } from '../../../stores/production/deskSelectors';
import { applyLiningTap } from '../../../stores/production/liningThunks';
import { ElementFrame } from '../../script/ElementFrame';
import { ElementText } from '../../script/ElementText';
import type { ScriptGeometry } from '../../script/scriptGeometry';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { useTagHighlights } from '../breakdown/useTagHighlights';
import type { ReportHeights } from './useElementExtents';

const FLAG_OFFSET = -24;

interface ScriptRowProps {
  element: ScriptElement;
  /** The element's index within its scene. */
  index: number;
  geometry: ScriptGeometry;
  hasMarginMarks: boolean;
  isInStroke: boolean;
  onMeasure: ReportHeights;
}

export const ScriptRow = memo(function ScriptRow({
  element,
  index,
  geometry,
  hasMarginMarks,
  isInStroke,
  onMeasure,
}: ScriptRowProps): ReactElement {
  const { id } = element;
  const { t } = useTranslation(['production', 'editor']);
  const dispatch = useAppDispatch();
  const highlights = useTagHighlights(element);
  const row = useAppSelector(
    state => ({
      sceneNumber: hasMarginMarks ? selectSceneNumber(state, id) : undefined,
      starColor: hasMarginMarks ? selectStarColor(state, id) : undefined,
      pageBreaks: selectOpenScript(state).analysis?.pageBreaks.get(id),
      isUncovered: selectUncoveredCueIds(state).has(id),
      isLining: state.deskView.scriptMode === 'line',
    }),
    shallowEqual,
  );

  return (
    <View onLayout={event => onMeasure(id, { rowHeight: event.nativeEvent.layout.height })}>
      <View aria-hidden={row.isLining}>
        <ElementFrame
          element={element}
          geometry={geometry}
          sceneNumber={row.sceneNumber}
          starColor={row.starColor}
          pageBreaks={row.pageBreaks}
          isHighlighted={isInStroke}
        >
          <View onLayout={event => onMeasure(id, { textHeight: event.nativeEvent.layout.height })}>
            <ElementText element={element} scale={geometry.scale} highlights={highlights} />
            {row.isUncovered && (
              <View
                accessible
                role="img"
                aria-label={t('lining.uncovered')}
                style={[styles.flag, styles[getDirection(element.lang)]]}
              >
                <Icon name="videocam-off" size={16} color="errorText" />
              </View>
            )}
          </View>
        </ElementFrame>
      </View>
      {row.isLining && (
        <Touchable
          aria-label={getDisplayText(element) || t(`editor:elementTypes.${element.type}`)}
          accessibilityHint={row.isUncovered ? t('lining.uncovered') : undefined}
          onPress={() => dispatch(applyLiningTap(index))}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  flag: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  ltr: { left: FLAG_OFFSET },
  rtl: { right: FLAG_OFFSET },
});
