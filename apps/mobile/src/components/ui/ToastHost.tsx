import { DURATIONS, RADII, SIZES, SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Toast, ToastMessage } from '../../services/toast';
import { createStyleHook } from '../../theme/theme';
import { Banner } from './Banner';
import type { IconName } from './Icon';
import type { Tone } from './tones';

const APPEARANCES: Record<Toast['tone'], { icon: IconName; tone: Tone }> = {
  success: { icon: 'checkmark-circle', tone: 'success' },
  info: { icon: 'information-circle', tone: 'accent' },
  error: { icon: 'alert-circle', tone: 'error' },
};

function ToastCard({ message: { toast } }: { message: ToastMessage }): ReactElement | null {
  const styles = useStyles();
  if (!toast) return null;
  const action = toast.action && {
    label: toast.action.label,
    onPress: () => {
      hideMessage();
      toast.action?.onPress();
    },
  };
  return (
    <Pressable accessible={false} onPress={() => hideMessage()} style={styles.frame}>
      <Banner
        {...APPEARANCES[toast.tone]}
        message={toast.message}
        action={action}
        style={styles.card}
      />
    </Pressable>
  );
}

export function ToastHost(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  return (
    <FlashMessage
      position={{ top: insets.top }}
      animated={!isMotionReduced}
      animationDuration={DURATIONS.toast}
      duration={DURATIONS.toastDisplay}
      MessageComponent={ToastCard}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // Only as wide as its text, which usually leaves the header's buttons uncovered.
  frame: { maxWidth: SIZES.dialogWidth, alignSelf: 'center', padding: SPACING.sm },
  card: {
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
    boxShadow: `0 8px 24px -10px ${colors.backdrop}`,
  },
}));
