import { DURATIONS, RADII, SIZES, SPACING } from '@fanoos/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../theme/theme';
import { Overlay } from './Overlay';

interface DialogProps {
  onDismiss?: () => void;
  isBackdropClear?: boolean;
  children: ReactNode;
}

/** A centred card. Over a clear backdrop it sits at the foot, away from what it refers to. */
export function Dialog({ onDismiss, isBackdropClear, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = { marginTop: insets.top, marginBottom: insets.bottom };
  return (
    <Overlay onDismiss={onDismiss} isBackdropClear={isBackdropClear}>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.root}>
        <View style={[styles.frame, isBackdropClear && styles.footFrame, safeArea]}>
          <Animated.View
            role="dialog"
            entering={FadeIn.duration(DURATIONS.dialog)}
            style={styles.card}
          >
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  root: { flex: 1 },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  footFrame: { justifyContent: 'flex-end' },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.dialogWidth,
    borderRadius: RADII.dialog,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
    boxShadow: `0 12px 32px -12px ${colors.backdrop}`,
  },
  content: { gap: SPACING.lg, padding: SPACING.xl - SPACING.xs },
}));
