import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { AvailabilityBanner } from './AvailabilityBanner';

interface AccountLayoutProps {
  title: string;
  message: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function AccountLayout({
  title,
  message,
  footer,
  children,
}: AccountLayoutProps): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Screen header={<ScreenHeader title={t('title')} />} footer={footer}>
      <AvailabilityBanner />
      <Card style={styles.card}>
        <View style={styles.texts}>
          <AppText role="heading" variant="sheetTitle">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
        </View>
        {children}
      </Card>
      <AppText variant="caption" color="secondaryText" align="center">
        {t('privacy')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg }, texts: { gap: SPACING.xs } });
