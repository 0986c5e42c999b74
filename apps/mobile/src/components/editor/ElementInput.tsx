import {
  getDirection,
  getDisplayText,
  isUppercaseType,
  type ScriptElement,
} from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useHasOwnKeys } from '../../hooks/usePosture';
import { getScriptFont } from '../../theme/scriptFonts';
import { useTheme } from '../../theme/theme';
import { ElementText } from '../script/ElementText';
import { getElementTextAlign } from '../script/scriptGeometry';
import { paragraphStyles } from '../script/ScriptText';
import { isPlainRun, splitTextRuns, type TextHighlight } from '../script/textRuns';
import { useInputFocus } from './useInputFocus';
import { useInputTyping } from './useInputTyping';

interface ElementInputProps {
  element: ScriptElement;
  scale: number;
  highlights: readonly TextHighlight[];
}

function getAutoCapitalize({ type }: ScriptElement): TextInputProps['autoCapitalize'] {
  if (isUppercaseType(type)) return 'characters';
  return type === 'parenthetical' ? 'none' : 'sentences';
}

function differsFromPlainText(
  element: ScriptElement,
  highlights: readonly TextHighlight[],
): boolean {
  const { text, lang, emphasisRanges } = element;
  const runs = splitTextRuns(text, lang, emphasisRanges, highlights);
  return getDisplayText(element) !== text || runs.some(run => !isPlainRun(run, lang));
}

/**
 * The input always holds the element's text unchanged, because Android doubles letters when text
 * is rewritten or styled during composition. While it has no focus, capitals, emphasis and
 * highlights are drawn over it.
 */
export function ElementInput({ element, scale, highlights }: ElementInputProps): ReactElement {
  const { t } = useTranslation('editor');
  const { colors, scheme } = useTheme();
  const isFocused = useAppSelector(state => state.editor.focusedElementId === element.id);
  const hasOwnKeys = useHasOwnKeys();
  const focusProps = useInputFocus(element, isFocused);
  const typingProps = useInputTyping(element);
  const isCovered = !isFocused && differsFromPlainText(element, highlights);

  return (
    <>
      <TextInput
        {...focusProps}
        {...typingProps}
        aria-label={t('inputLabel', { type: t(`elementTypes.${element.type}`) })}
        accessibilityHint={element.isOmitted ? getDisplayText(element) : undefined}
        value={element.text}
        multiline
        scrollEnabled={false}
        submitBehavior="submit"
        disableFullscreenUI
        showSoftInputOnFocus={!hasOwnKeys}
        autoCapitalize={getAutoCapitalize(element)}
        autoComplete="off"
        textBreakStrategy="simple"
        keyboardAppearance={scheme}
        selectionColor={colors.accentFill}
        style={[
          styles.input,
          paragraphStyles[getDirection(element.lang)],
          paragraphStyles[getElementTextAlign(element)],
          getScriptFont(element.lang, element.text, { scale, isBold: element.type === 'heading' }),
          { color: isCovered ? colors.pageBackground : colors.primaryText },
          isCovered && [StyleSheet.absoluteFill, styles.coveredInput],
        ]}
      />
      {isCovered && (
        <View aria-hidden style={styles.cover}>
          <ElementText element={element} scale={scale} highlights={highlights} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, paddingTop: 0, textAlignVertical: 'top' },
  // iOS sends no touches to a view whose opacity is below 0.01.
  coveredInput: { opacity: 0.02 },
  cover: { pointerEvents: 'none' },
});
