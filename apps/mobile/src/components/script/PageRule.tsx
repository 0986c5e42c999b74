import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../theme/theme';
import { AppText } from '../ui/AppText';

const LABEL_HEIGHT = 16;

/** Drawn as SVG because iOS does not dash a border on one side only. */
function DashedLine(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <Svg width="100%" height={1}>
        <Line x2="100%" stroke={colors.accentOutline} strokeWidth={2} strokeDasharray="4 3" />
      </Svg>
    </View>
  );
}

/** Marks the start of a page between two elements. */
export function PageRule({ pageNumber }: { pageNumber: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.rule, styles.spacedRule]}>
      <DashedLine />
      <AppText variant="metadata" color="tertiaryText">
        {t('pageNumber', { number: pageNumber })}
      </AppText>
      <DashedLine />
    </View>
  );
}

/** Marks the start of a page between two lines of one element, with the number in the margin. */
export function InlinePageRule({ pageNumber }: { pageNumber: number }): ReactElement {
  return (
    <View style={[styles.rule, styles.inlineRule]}>
      <AppText variant="metadata" color="tertiaryText" allowFontScaling={false}>
        {pageNumber}
      </AppText>
      <DashedLine />
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', alignItems: 'center' },
  spacedRule: { gap: SPACING.sm, marginTop: SPACING.lg },
  inlineRule: { gap: 2, marginTop: -LABEL_HEIGHT / 2, paddingLeft: SPACING.xs },
  line: { flex: 1 },
});
