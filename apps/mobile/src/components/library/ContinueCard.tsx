import { RADII, SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInterfaceLanguage } from '../../hooks/useInterfaceLanguage';
import type { ScriptSummary } from '../../services/scripts/scriptSummary';
import { getContinueCaption } from '../../services/widget/widgetContent';
import { createStyleHook } from '../../theme/theme';
import { QUOTE_SCALE, ScriptQuote } from '../script/ScriptQuote';
import { ScriptText } from '../script/ScriptText';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { RaisedPressable } from '../ui/RaisedPressable';

const ARROW_SIZE = 38;

interface ContinueCardProps {
  summary: ScriptSummary;
  onPress: () => void;
}

export function ContinueCard({ summary, onPress }: ContinueCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('library');
  const { title, scene, excerpt } = summary;
  const caption = getContinueCaption(summary, useInterfaceLanguage());
  return (
    <RaisedPressable
      aria-label={t('continue.label', { title })}
      borderRadius={RADII.card}
      faceStyle={styles.face}
      onPress={onPress}
    >
      <AppText variant="metadata" color="accentText">
        {caption}
      </AppText>
      <View style={styles.titleRow}>
        <AppText variant="sheetTitle" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <View style={styles.arrow}>
          <Icon name="arrow-forward" color="onAccentText" />
        </View>
      </View>
      {(scene ?? excerpt) && (
        <ScriptQuote>
          {scene && (
            <ScriptText
              text={scene.text}
              lang={scene.lang}
              isBold
              scale={QUOTE_SCALE}
              color="secondaryText"
              numberOfLines={1}
            />
          )}
          {excerpt && (
            <ScriptText {...excerpt} scale={QUOTE_SCALE} color="secondaryText" numberOfLines={1} />
          )}
        </ScriptQuote>
      )}
    </RaisedPressable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  face: {
    gap: 6,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    backgroundColor: colors.cardBackground,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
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
