import { SIZES, SPACING } from '@fanoos/design-tokens';
import { getDisplayText, type SearchMatch } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectElement } from '../../stores/openScript/openScriptSelectors';
import { useTheme } from '../../theme/theme';
import { ElementLocation } from '../script/ElementLocation';
import { QUOTE_SCALE } from '../script/ScriptQuote';
import { ScriptText } from '../script/ScriptText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { createMentionExcerpt } from './mentionExcerpt';

interface MentionRowProps {
  mention: SearchMatch;
  isChecked: boolean;
  onToggle: () => void;
}

export function MentionRow({ mention, isChecked, onToggle }: MentionRowProps): ReactElement | null {
  const { colors } = useTheme();
  const element = useAppSelector(state => selectElement(state, mention.elementId));
  if (!element) return null;
  const { text, ...range } = createMentionExcerpt(
    getDisplayText(element),
    mention.start,
    mention.end,
  );

  return (
    <Touchable
      role="checkbox"
      aria-label={text}
      aria-checked={isChecked}
      onPress={onToggle}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isChecked ? 'accentText' : 'tertiaryText'}
      />
      <View style={styles.texts}>
        <ElementLocation elementIndex={mention.elementIndex} type={element.type} />
        <ScriptText
          text={text}
          lang={element.lang}
          scale={QUOTE_SCALE}
          highlights={[
            { ...range, backgroundColor: colors.accentTint, underlineColor: colors.accentText },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    padding: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});
