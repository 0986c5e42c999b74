import type { Shot } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeSetup, joinDetails } from '../../../i18n/productionLabels';
import { AppText } from '../../ui/AppText';
import { ShotBadge } from './ShotBadge';

interface ShotSummaryProps {
  shot: Shot;
  /** Follows the camera and the lens, and wraps as a whole. */
  detail?: string;
  numberOfLines?: number;
}

/** A shot's code, description and setup, as children of a row. */
export function ShotSummary({ shot, detail, numberOfLines }: ShotSummaryProps): ReactElement {
  const { t } = useTranslation('production');
  const details = joinDetails([describeSetup(shot), detail?.replaceAll(' ', '\u00A0')]);
  return (
    <>
      <ShotBadge shot={shot} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={numberOfLines}>
          {shot.description.trim() || t('shots.name', { code: shot.code })}
        </AppText>
        {details !== '' && (
          <AppText variant="metadata" color="tertiaryText" numberOfLines={numberOfLines}>
            {details}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
