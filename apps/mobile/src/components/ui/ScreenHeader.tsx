import { SIZES, SPACING } from '@fanoos/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE_LIMIT } from './AppText';
import { IconButton } from './IconButton';

export function BackButton({ isClose }: { isClose?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isClose ? 'close' : 'chevron-back'}
      label={isClose ? t('actions.close') : t('actions.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

interface ScreenHeaderProps {
  title?: string;
  /** Shows a close button instead of a back button. */
  isModal?: boolean;
  /** One icon button at the end. */
  action?: ReactNode;
}

/** The header of a nested screen. */
export function ScreenHeader({ title, isModal, action }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <BackButton isClose={isModal} />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="rowTitle"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  action: { minWidth: SIZES.touchTarget },
});
