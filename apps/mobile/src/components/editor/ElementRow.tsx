import type { PageBreak, ScriptElement } from '@fanoos/screenplay';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../hooks/useAppStore';
import { areListsEqual } from '../../stores/areListsEqual';
import { selectMatches, selectStarColor } from '../../stores/editor/editorSelectors';
import {
  selectElement,
  selectOpenScript,
  selectSceneNumber,
} from '../../stores/openScript/openScriptSelectors';
import { useTheme } from '../../theme/theme';
import { NotePin } from '../review/NotePin';
import { ElementFrame } from '../script/ElementFrame';
import type { ScriptGeometry } from '../script/scriptGeometry';
import type { TextHighlight } from '../script/textRuns';
import { ElementInput } from './ElementInput';

const NO_PAGE_BREAKS: PageBreak[] = [];

export interface ElementRowProps {
  elementId: string;
  geometry: ScriptGeometry;
}

function useMatchHighlights(elementId: string): TextHighlight[] {
  const { colors } = useTheme();
  return useAppSelector(state => {
    const { selection } = state.editor;
    const matches = selectMatches(state).filter(match => match.elementId === elementId);
    return matches.map(({ start, end }) =>
      selection.elementId === elementId && selection.start === start
        ? { start, end, backgroundColor: colors.accentOutline, underlineColor: colors.accentText }
        : { start, end, backgroundColor: colors.accentTint },
    );
  }, areListsEqual);
}

/** Returns the element's last value once it has left the script. */
function useRetainedElement(element: ScriptElement | undefined): ScriptElement | undefined {
  const lastElement = useRef(element);
  useEffect(() => {
    if (element) lastElement.current = element;
  }, [element]);
  return element ?? lastElement.current;
}

/** Subscribes by id, so that a keystroke renders this row alone. */
export const ElementRow = memo(function ElementRow({
  elementId,
  geometry,
}: ElementRowProps): ReactElement | null {
  const row = useAppSelector(
    state => ({
      element: selectElement(state, elementId),
      sceneNumber: selectSceneNumber(state, elementId),
      starColor: selectStarColor(state, elementId),
      isHighlighted: state.editor.highlightedElementId === elementId,
    }),
    shallowEqual,
  );
  const pageBreaks = useAppSelector(
    state => selectOpenScript(state).analysis?.pageBreaks.get(elementId) ?? NO_PAGE_BREAKS,
    areListsEqual,
  );
  const highlights = useMatchHighlights(elementId);
  const element = useRetainedElement(row.element);
  if (!element) return null;

  const isRemoved = row.element === undefined;
  return (
    // Native views that are flattened and unflattened move their children, which blurs an input.
    <View collapsable={false} aria-hidden={isRemoved} style={isRemoved && styles.removedRow}>
      <ElementFrame
        element={element}
        geometry={geometry}
        sceneNumber={row.sceneNumber}
        pageBreaks={pageBreaks}
        starColor={row.starColor}
        marginContent={<NotePin elementId={elementId} direction={geometry.direction} />}
        isHighlighted={row.isHighlighted}
      >
        <ElementInput element={element} scale={geometry.scale} highlights={highlights} />
      </ElementFrame>
    </View>
  );
});

const styles = StyleSheet.create({ removedRow: { height: 1, overflow: 'hidden' } });
