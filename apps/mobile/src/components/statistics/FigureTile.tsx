import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useInterfaceLanguage } from '../../hooks/useInterfaceLanguage';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function FigureTile({ label, value }: { label: string; value: number }): ReactElement {
  const numberFormat = new Intl.NumberFormat(`${useInterfaceLanguage()}-u-nu-latn`);
  return (
    <Card isRaised accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <AppText variant="metadata" color="tertiaryText" align="center">
        {label}
      </AppText>
      <AppText variant="sheetTitle" align="center">
        {numberFormat.format(value)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    gap: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
