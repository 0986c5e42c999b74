import { RADII, SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';

interface SkeletonProps {
  /** The height of each placeholder block, matching the content that will replace it. */
  heights: number[];
}

export function Skeleton({ heights }: SkeletonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('status.loading')} style={styles.root}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  root: { gap: SPACING.md },
  block: { borderRadius: RADII.row, backgroundColor: colors.controlBackground },
}));
