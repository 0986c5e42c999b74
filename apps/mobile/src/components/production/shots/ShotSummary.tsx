import type { Shot } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeSetup, joinDetails } from '../../../i18n/productionLabels';
import { AppText } from '../../ui/AppText';
import { ShotBadge } from './ShotBadge';

interface ShotSummaryProps {
  shot: Shot;
  /** Follows the camera and the lens. */
  detail?: string;
}

/** A shot's code, description and setup, as children of a row. */
export function ShotSummary({ shot, detail }: ShotSummaryProps): ReactElement {
  const { t } = useTranslation('production');
  const details = joinDetails([describeSetup(shot), detail]);
  return (
    <>
      <ShotBadge shot={shot} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {shot.description.trim() || t('shots.name', { code: shot.code })}
        </AppText>
        {details !== '' && (
          <AppText variant="metadata" color="tertiaryText" numberOfLines={2}>
            {details}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
