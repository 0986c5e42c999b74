import {
  EMPHASIS_STYLES,
  getDirection,
  isolateText,
  type EmphasisRange,
  type PrintLine,
} from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScriptText } from '../script/ScriptText';

/** Turns the editor's font sizes into the printed ones: 15 into 12, and 17 into 13. */
const PRINT_SCALE = 0.78;
/** The text's box exceeds the line's by this much, so that native text neither wraps nor clips. */
const OVERHANG = 120;
const LEFT_OVERHANGS = { left: 0, center: OVERHANG / 2, right: OVERHANG };
const BOX_HEIGHT = 32;

function joinRuns(line: PrintLine): { text: string; emphasisRanges: EmphasisRange[] } {
  let text = '';
  const emphasisRanges: EmphasisRange[] = [];
  for (const run of line.runs) {
    const start = text.length;
    text += isolateText(run.text, getDirection(line.language));
    for (const style of EMPHASIS_STYLES) {
      if (run[style]) emphasisRanges.push({ style, start, end: text.length });
    }
  }
  return { text, emphasisRanges };
}

export function PrintedLine({ line }: { line: PrintLine }): ReactElement {
  const position = {
    top: line.top + (line.height - BOX_HEIGHT) / 2,
    left: line.left - LEFT_OVERHANGS[line.textAlign],
    width: line.width + OVERHANG,
  };
  return (
    <View style={[styles.box, position]}>
      <ScriptText
        {...joinRuns(line)}
        lang={line.language}
        scale={PRINT_SCALE}
        textAlign={line.textAlign}
        allowFontScaling={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', height: BOX_HEIGHT, justifyContent: 'center' },
});
