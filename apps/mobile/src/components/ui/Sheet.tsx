import { DURATIONS, RADII, SIZES, SPACING } from '@fanoos/design-tokens';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTablet } from '../../hooks/useIsTablet';
import { createStyleHook } from '../../theme/theme';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const ANIMATION = { duration: DURATIONS.entrance };

interface SheetProps {
  title?: string;
  onClose: () => void;
  /** Leaves the screen behind readable. */
  isBackdropClear?: boolean;
  children: ReactNode;
}

/** Replaces the library's handle, whose accessibility label is in English. */
function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** A bottom sheet on a phone and a centred dialog on a tablet, open for as long as it is mounted. */
export function Sheet({ title, onClose, isBackdropClear, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();

  const heading = title !== undefined && (
    <AppText role="heading" variant="sheetTitle">
      {title}
    </AppText>
  );

  if (isTablet) {
    return (
      <Dialog onDismiss={onClose} isBackdropClear={isBackdropClear}>
        {heading && (
          <View style={styles.dialogHeader}>
            {heading}
            {/* Screen readers have the backdrop's button. */}
            <View aria-hidden style={styles.closeButton}>
              <IconButton
                isPlain
                icon="close"
                color="secondaryText"
                label={t('actions.dismiss')}
                onPress={onClose}
              />
            </View>
          </View>
        )}
        {children}
      </Dialog>
    );
  }

  const safeArea = {
    paddingBottom: insets.bottom + SPACING.lg,
    paddingHorizontal: Math.max(insets.left, insets.right) + SPACING.lg + SPACING.xs,
  };
  return (
    <Overlay onDismiss={onClose} isBackdropClear={isBackdropClear}>
      <BottomSheet
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animationConfigs={ANIMATION}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top + SIZES.touchTarget}
        onClose={onClose}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={styles.sheet}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View role="dialog" style={[styles.content, safeArea]}>
            {heading}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sheet: {
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    backgroundColor: colors.cardBackground,
    boxShadow: `0 -6px 24px -10px ${colors.backdrop}`,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginTop: SPACING.sm,
    marginBottom: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  dialogHeader: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    marginVertical: -6,
    marginEnd: -SPACING.md,
    paddingEnd: SIZES.touchTarget,
  },
  closeButton: { position: 'absolute', top: 0, end: 0 },
  content: { gap: SPACING.lg },
}));
