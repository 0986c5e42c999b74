import { RADII, SPACING } from '@fanoos/design-tokens';
import { compareWords, type DiffSegment } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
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
  const hasLargeText = useHasLargeText();
  const panelStyle = [styles.panel, !hasLargeText && styles.halfPanel];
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
    <View style={[styles.panels, !hasLargeText && styles.row]}>
      <View style={panelStyle}>
        <SectionLabel>{formatLabel(t('original'), passage.text)}</SectionLabel>
        {renderText('added')}
      </View>
      <View style={panelStyle}>
        <SectionLabel>
          {proposedText === null ? t('proposed') : formatLabel(t('proposed'), proposedText)}
        </SectionLabel>
        {proposedText === null ? <Skeleton heights={SKELETON_HEIGHTS} /> : renderText('removed')}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panels: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  halfPanel: { flex: 1 },
  panel: {
    gap: SPACING.sm,
    minHeight: PANEL_MIN_HEIGHT,
    padding: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.insetBackground,
  },
}));
