import { RADII, SPACING } from '@fanoos/design-tokens';
import { compareWords, type DiffSegment } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Passage } from '../../stores/polish/polishThunks';
import { createStyleHook } from '../../theme/theme';
import { DiffText } from '../script/DiffText';
import { QUOTE_SCALE } from '../script/ScriptQuote';
import { SectionLabel } from '../ui/SectionLabel';
import { Skeleton } from '../ui/Skeleton';

const SKELETON_HEIGHTS = [12, 12, 12];
const PANEL_MIN_HEIGHT = 120;

interface PassageComparisonProps {
  passage: Passage;
  /** Null while it is loading. */
  proposedText: string | null;
}

export function PassageComparison({ passage, proposedText }: PassageComparisonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('polish');
  const segments = compareWords(passage.text, proposedText ?? passage.text);

  const formatLabel = (title: string, text: string): string =>
    `${title} · ${t('wordCount', { count: text.split(/\s+/).length })}`;

  const renderText = (hiddenKind: DiffSegment['kind']): ReactElement => (
    <DiffText
      segments={segments.filter(({ kind }) => kind !== hiddenKind)}
      lang={passage.language}
      scale={QUOTE_SCALE}
    />
  );

  return (
    <View style={styles.row}>
      <View style={styles.panel}>
        <SectionLabel>{formatLabel(t('original'), passage.text)}</SectionLabel>
        {renderText('added')}
      </View>
      <View style={styles.panel}>
        <SectionLabel>
          {proposedText === null ? t('proposed') : formatLabel(t('proposed'), proposedText)}
        </SectionLabel>
        {proposedText === null ? <Skeleton heights={SKELETON_HEIGHTS} /> : renderText('removed')}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  panel: {
    flex: 1,
    gap: SPACING.sm,
    minHeight: PANEL_MIN_HEIGHT,
    padding: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.insetBackground,
  },
}));
