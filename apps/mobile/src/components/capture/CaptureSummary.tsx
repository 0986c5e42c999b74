import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatRelativeTime } from '../../i18n/dates';
import type { Capture } from '../../stores/capture/capturesSlice';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';

/** The start of a capture's text, its age, and whether it has been used. */
export function CaptureSummary({ capture, now }: { capture: Capture; now: Date }): ReactElement {
  const { t } = useTranslation('capture');
  const isUsed = capture.usedAt !== null;
  return (
    <View style={styles.root}>
      <AppText numberOfLines={4} color={isUsed ? 'secondaryText' : 'primaryText'}>
        {capture.text}
      </AppText>
      <View style={styles.details}>
        <AppText variant="metadata" color="tertiaryText">
          {formatRelativeTime(new Date(capture.createdAt), now)}
        </AppText>
        {isUsed && <Badge tone="success" label={t('used')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: SPACING.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
