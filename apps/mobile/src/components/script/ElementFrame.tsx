import { REVISION_SWATCHES } from '@fanoos/design-tokens';
import type { PageBreak, RevisionColor, ScriptElement } from '@fanoos/screenplay';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getScriptFont } from '../../theme/scriptFonts';
import { createStyleHook, UNMIRRORED } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ElementText } from './ElementText';
import { InlinePageRule, PageRule } from './PageRule';
import {
  computeElementBox,
  getPageWidth,
  getSpaceBefore,
  type ScriptGeometry,
} from './scriptGeometry';

/** The part of a margin, next to the text, that holds a scene number, a star or a pin. */
const MARK_WIDTH = 34;
const HIGHLIGHT_OUTSET = 4;

interface ElementFrameProps {
  element: ScriptElement;
  geometry: ScriptGeometry;
  sceneNumber?: string;
  spaceBefore?: number;
  /** The pages that start at or inside the element. */
  pageBreaks?: readonly PageBreak[];
  /** The colour of the element's revision star, when it has one. */
  starColor?: RevisionColor;
  isHighlighted?: boolean;
  /** Drawn in the end margin, above the star. */
  marginContent?: ReactNode;
  /** The element's text or input. */
  children: ReactNode;
}

/** One row of a script: the element at its indent, with its page rules and margin marks. */
export function ElementFrame({
  element,
  geometry,
  sceneNumber,
  spaceBefore = getSpaceBefore(element.type, geometry.scale),
  pageBreaks = [],
  starColor,
  isHighlighted,
  marginContent,
  children,
}: ElementFrameProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { direction, margin, scale } = geometry;
  const box = computeElementBox(element, geometry);
  const { lineHeight } = getScriptFont(element.lang, element.text, { scale });
  const leftMark = { left: margin - MARK_WIDTH, minHeight: lineHeight };
  const rightMark = { right: margin - MARK_WIDTH, minHeight: lineHeight };
  const highlightInset = margin - HIGHLIGHT_OUTSET;
  const leadingBreak = pageBreaks.find(pageBreak => pageBreak.offset === 0);
  const innerBreaks = pageBreaks.filter(pageBreak => pageBreak.offset > 0);

  return (
    <View style={[styles.row, UNMIRRORED, { width: getPageWidth(geometry) }]}>
      {leadingBreak && <PageRule pageNumber={leadingBreak.pageNumber} />}
      <View style={{ marginTop: spaceBefore }}>
        {isHighlighted && (
          <View style={[styles.highlight, { left: highlightInset, right: highlightInset }]} />
        )}
        {innerBreaks.map(({ pageNumber, offset }) => (
          // The invisible text before the break pushes the rule down to the line where it falls.
          <View key={pageNumber} aria-hidden style={styles.innerBreak}>
            <View style={[box, styles.invisible]}>
              <ElementText
                element={{ ...element, text: element.text.slice(0, offset).trimEnd() }}
                scale={scale}
              />
            </View>
            <InlinePageRule pageNumber={pageNumber} />
          </View>
        ))}
        <View style={box}>{children}</View>
        {sceneNumber !== undefined && (
          <View style={[styles.mark, direction === 'ltr' ? leftMark : rightMark]}>
            <AppText
              aria-label={t('sceneNumber', { number: sceneNumber })}
              variant="metadata"
              color="accentText"
              allowFontScaling={false}
            >
              {sceneNumber}
            </AppText>
          </View>
        )}
        {element.isDualDialogue && (
          <View
            accessible
            aria-label={t('dualDialogue')}
            style={[styles.mark, direction === 'ltr' ? leftMark : rightMark]}
          >
            <Icon name="chatbubbles-outline" size={16} color="accentText" />
          </View>
        )}
        <View style={[styles.mark, direction === 'ltr' ? rightMark : leftMark]}>
          {marginContent}
          {starColor && (
            <AppText
              aria-label={t('revisedLine')}
              variant="numeric"
              allowFontScaling={false}
              style={{ color: REVISION_SWATCHES[starColor].mark }}
            >
              *
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { alignSelf: 'center' },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 6,
    backgroundColor: colors.accentTint,
  },
  innerBreak: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  invisible: { opacity: 0 },
  mark: { position: 'absolute', width: MARK_WIDTH, alignItems: 'center', justifyContent: 'center' },
}));
