import { SPACING } from '@fanoos/design-tokens';
import { getCurrentRevision, type SceneEntry } from '@fanoos/screenplay';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { joinDetails } from '../../i18n/productionLabels';
import { getRevisionName } from '../../i18n/revisionName';
import { selectScript } from '../../stores/openScript/openScriptSelectors';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from '../ui/AppText';
import { BackButton } from '../ui/ScreenHeader';
import { SceneStrip } from './SceneStrip';

interface DeskHeaderProps {
  scene: SceneEntry;
  /** Moves the scenes to a second row. */
  isCompact: boolean;
  controls: ReactNode;
}

export function DeskHeader({ scene, isCompact, controls }: DeskHeaderProps): ReactElement {
  const { t } = useTranslation('production');
  const script = useAppSelector(selectScript);
  const revision = getCurrentRevision(script);
  return (
    <>
      <View style={styles.row}>
        <BackButton />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={isCompact ? 'rowTitle' : 'sheetTitle'}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {t('title')}
          </AppText>
          <AppText variant="metadata" color="tertiaryText" numberOfLines={1}>
            {joinDetails([script.title, revision && getRevisionName(revision)])}
          </AppText>
        </View>
        {!isCompact && <SceneStrip isEndAligned scene={scene} />}
        {controls}
      </View>
      {isCompact && (
        <View style={styles.row}>
          <SceneStrip scene={scene} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 3 },
});
