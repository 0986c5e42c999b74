import type { ColorName } from '@fanoos/design-tokens';
import {
  getDirection,
  isolateText,
  toTextAlign,
  type EmphasisRange,
  type Language,
  type TextAlign,
} from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import { getScriptFace, getScriptFont } from '../../theme/scriptFonts';
import { UNMIRRORED, useTheme } from '../../theme/theme';
import { getRightToLeftPrefix } from '../../theme/writingSystem';
import { isPlainRun, splitTextRuns, type TextHighlight, type TextRun } from './textRuns';

interface ScriptTextProps {
  text: string;
  lang: Language;
  isBold?: boolean;
  /** A multiple of the 15 pt script size. */
  scale?: number;
  color?: ColorName;
  /** A physical side. The default is the side on which `lang` starts. */
  textAlign?: TextAlign;
  emphasisRanges?: readonly EmphasisRange[];
  highlights?: readonly TextHighlight[];
  numberOfLines?: number;
  allowFontScaling?: boolean;
}

function getRunStyle(run: TextRun, isBold: boolean): TextStyle {
  const isUnderlined = run.underline || run.highlight?.underlineColor !== undefined;
  const underline = isUnderlined ? 'underline' : 'none';
  return {
    ...getScriptFace(run.writingSystem, { isBold: isBold || run.bold, isItalic: run.italic }),
    backgroundColor: run.highlight?.backgroundColor,
    color: run.highlight?.color,
    textDecorationLine: run.highlight?.isStruckOut ? 'line-through' : underline,
    textDecorationColor: run.highlight?.underlineColor,
  };
}

/** Read-only screenplay text in the font and direction of its own language. */
export function ScriptText({
  text,
  lang,
  isBold = false,
  scale,
  color = 'primaryText',
  textAlign = toTextAlign('start', getDirection(lang)),
  emphasisRanges,
  highlights,
  numberOfLines,
  allowFontScaling,
}: ScriptTextProps): ReactElement {
  const { colors } = useTheme();
  const direction = getDirection(lang);
  const font = { ...getScriptFont(lang, text, { scale, isBold }), color: colors[color] };
  return (
    <View style={UNMIRRORED}>
      <Text
        numberOfLines={numberOfLines}
        allowFontScaling={allowFontScaling}
        textBreakStrategy="simple"
        style={[paragraphStyles[direction], paragraphStyles[textAlign], font]}
      >
        {direction === 'rtl' && getRightToLeftPrefix(text)}
        {splitTextRuns(text, lang, emphasisRanges, highlights).map(run =>
          isPlainRun(run, lang) ? (
            isolateText(run.text, direction)
          ) : (
            <Text
              key={run.start}
              role={run.highlight?.onPress && 'link'}
              onPress={run.highlight?.onPress}
              style={getRunStyle(run, isBold)}
            >
              {isolateText(run.text, direction)}
            </Text>
          ),
        )}
      </Text>
    </View>
  );
}

export const paragraphStyles = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
