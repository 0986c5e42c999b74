import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ProgressDialogProps {
  title: string;
  /** The step in progress. */
  message: string;
  onCancel?: () => void;
}

export function ProgressDialog({ title, message, onCancel }: ProgressDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Dialog>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuetext={message}
        style={styles.row}
      >
        <ActivityIndicator aria-hidden size="large" color={colors.accentFill} />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {message}
          </AppText>
        </View>
      </View>
      {onCancel && <Button variant="secondary" label={t('actions.cancel')} onPress={onCancel} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1 },
});
