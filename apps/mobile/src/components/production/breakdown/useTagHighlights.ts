import { BREAKDOWN_COLORS, getTint } from '@fanoos/design-tokens';
import {
  extendWordSelection,
  findBreakdownHighlights,
  listWordRanges,
  type ScriptElement,
} from '@fanoos/screenplay';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectBreakdownItems } from '../../../stores/production/deskSelectors';
import { deskViewChanged } from '../../../stores/production/deskViewSlice';
import { useTheme } from '../../../theme/theme';
import type { TextHighlight } from '../../script/textRuns';

/** Highlights the tags of `element`. In tag mode it also makes each word a control. */
export function useTagHighlights(element: ScriptElement): TextHighlight[] {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectBreakdownItems);
  const isTagging = useAppSelector(state => state.deskView.scriptMode === 'tag');
  const selection = useAppSelector(({ deskView: { wordSelection } }) =>
    wordSelection?.elementId === element.id ? wordSelection : null,
  );

  const marks: TextHighlight[] = findBreakdownHighlights(items, element).map(
    ({ category, start, end }) => ({
      start,
      end,
      backgroundColor: getTint(BREAKDOWN_COLORS[category]),
      underlineColor: BREAKDOWN_COLORS[category],
    }),
  );
  if (!isTagging) return marks;

  // Where highlights overlap, the first one applies.
  if (selection) {
    marks.unshift({ ...selection, backgroundColor: colors.accentFill, color: colors.onAccentText });
  }
  const words = listWordRanges(element).map(word => ({
    backgroundColor: 'transparent',
    ...marks.find(mark => mark.start < word.end && word.start < mark.end),
    ...word,
    onPress: () =>
      dispatch(deskViewChanged({ wordSelection: extendWordSelection(selection, word) })),
  }));
  return [...words, ...marks];
}
