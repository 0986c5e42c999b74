import { SIZES, SPACING } from '@fanoos/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../theme/theme';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** "scroll" pads, spaces and scrolls the children. "fixed" leaves that to them. */
  layout?: 'scroll' | 'fixed';
  /** Lets the content span a tablet instead of staying in a centred column. */
  isWide?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  layout = 'scroll',
  isWide,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const column = !isWide && styles.column;
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.root}
    >
      <View style={[styles.fill, safeArea]}>
        {header}
        {layout === 'scroll' ? (
          <ScrollView
            contentContainerStyle={[styles.content, column]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
        {footer && <View style={[styles.footer, styles.column]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.screenBackground },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: SIZES.contentWidth, alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
