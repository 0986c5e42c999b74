import { RADII, SIZES, SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '../../theme/theme';

interface CardProps extends ViewProps {
  /** Gives the card the radius and solid edge of a list row. */
  isRaised?: boolean;
}

export function Card({ isRaised, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isRaised && styles.raised, style]} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  raised: {
    marginBottom: SIZES.raisedEdge,
    borderRadius: RADII.row,
    boxShadow: `0 ${SIZES.raisedEdge}px 0 ${colors.neutralEdge}`,
  },
}));
