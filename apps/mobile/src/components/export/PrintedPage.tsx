import { COLORS, PAPER_COLORS } from '@fanoos/design-tokens';
import { PAPER_DIMENSIONS, WATERMARK, type PaperSize, type PrintLine } from '@fanoos/screenplay';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ThemeContext, UNMIRRORED, type Theme } from '../../theme/theme';
import { PrintedLine } from './PrintedLine';

/** Paper is white and its coordinates are physical under every interface theme and direction. */
const PAPER_THEME: Theme = { scheme: 'light', colors: COLORS.light, direction: 'ltr' };

interface PrintedPageProps {
  lines: PrintLine[];
  paper: PaperSize;
  hasWatermark: boolean;
  width: number;
}

export function getPageHeight(paper: PaperSize, width: number): number {
  return Math.round((width * PAPER_DIMENSIONS[paper].height) / PAPER_DIMENSIONS[paper].width);
}

/** One page of the PDF, drawn at full size from the same lines and scaled to `width`. */
export const PrintedPage = memo(function PrintedPage({
  lines,
  paper,
  hasWatermark,
  width,
}: PrintedPageProps): ReactElement {
  const paperSize = PAPER_DIMENSIONS[paper];
  const transform = [{ scale: width / paperSize.width }];
  return (
    <View
      aria-hidden
      style={[styles.frame, UNMIRRORED, { width, height: getPageHeight(paper, width) }]}
    >
      <View style={styles.clip}>
        <View style={[styles.paper, paperSize, { transform }]}>
          <ThemeContext value={PAPER_THEME}>
            {lines.map((line, index) => (
              <PrintedLine key={index} line={line} />
            ))}
          </ThemeContext>
          {hasWatermark && (
            <Svg width={WATERMARK.size} height={WATERMARK.size} viewBox={WATERMARK.viewBox}>
              <Path
                d={WATERMARK.path}
                transform={WATERMARK.transform}
                fill={PAPER_COLORS.ink}
                fillOpacity={WATERMARK.opacity}
              />
            </Svg>
          )}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { backgroundColor: PAPER_COLORS.paper, boxShadow: `0 3px 10px ${PAPER_COLORS.edge}` },
  clip: { flex: 1, overflow: 'hidden' },
  paper: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    transformOrigin: 'top left',
  },
});
