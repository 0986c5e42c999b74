import { RADII, SPACING } from '@fanoos/design-tokens';
import { toTextAlign } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInterfaceLanguage } from '../../hooks/useInterfaceLanguage';
import type { ScriptSummary } from '../../services/scripts/scriptSummary';
import { getContinueCaption } from '../../services/widget/widgetContent';
import { createStyleHook, useTheme } from '../../theme/theme';
import { QUOTE_SCALE, ScriptQuote } from '../script/ScriptQuote';
import { ScriptText } from '../script/ScriptText';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { RaisedPressable } from '../ui/RaisedPressable';

const ARROW_SIZE = 38;

const QUOTE_TEXT_PROPS = { scale: QUOTE_SCALE, color: 'secondaryText', numberOfLines: 1 } as const;
const PAGE_TEXT_PROPS = { numberOfLines: 3 };

interface ContinueCardProps {
  summary: ScriptSummary;
  /** Sets the script's lines on a piece of page beside the title, instead of quoting them below. */
  isWide: boolean;
  onPress: () => void;
}

export function ContinueCard({ summary, isWide, onPress }: ContinueCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('library');
  const { title, scene, excerpt } = summary;
  const caption = getContinueCaption(summary, useInterfaceLanguage());
  // A quote stays beside its bar, whatever the script's direction.
  const textAlign = toTextAlign('start', useTheme().direction);
  const textProps = isWide ? PAGE_TEXT_PROPS : { ...QUOTE_TEXT_PROPS, textAlign };

  const lines = (scene ?? excerpt) && (
    <>
      {scene && <ScriptText text={scene.text} lang={scene.lang} isBold {...textProps} />}
      {excerpt && <ScriptText {...excerpt} {...textProps} />}
    </>
  );

  return (
    <RaisedPressable
      aria-label={t('continue.label', { title })}
      borderRadius={RADII.card}
      faceStyle={[styles.face, isWide && styles.wideFace]}
      onPress={onPress}
    >
      <View style={[styles.row, isWide && styles.wideRow]}>
        <View style={styles.titles}>
          <AppText variant="metadata" color="accentText">
            {caption}
          </AppText>
          <AppText variant={isWide ? 'screenTitle' : 'sheetTitle'} numberOfLines={2}>
            {title}
          </AppText>
        </View>
        {isWide && lines && <View style={styles.page}>{lines}</View>}
        <View style={styles.arrow}>
          <Icon name="arrow-forward" color="onAccentText" />
        </View>
      </View>
      {!isWide && lines && <ScriptQuote>{lines}</ScriptQuote>}
    </RaisedPressable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  face: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    backgroundColor: colors.cardBackground,
  },
  wideFace: { paddingHorizontal: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  wideRow: { alignItems: 'center', gap: SPACING.xl },
  titles: { flex: 2, gap: SPACING.sm },
  page: {
    flex: 3,
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.pageBackground,
  },
  arrow: {
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentFill,
    boxShadow: `0 3px 0 ${colors.accentEdge}`,
  },
}));
