import { SIZES, SPACING } from '@fanoos/design-tokens';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface FormCardProps {
  title: string;
  /** Icon buttons after the title. */
  commands?: ReactNode;
  /** Stays in view, above the keyboard, while the fields scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A form inside a tab. It is as tall as its fields, and shrinks while the keyboard is open. */
export function FormCard({ title, commands, footer, children }: FormCardProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const fieldsRef = useRef<View>(null);
  const hasFocus = useRef(false);

  // iOS does not keep a focused field in view when its scroll view shrinks.
  const revealFocusedField = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (!hasFocus.current || !fieldsRef.current) return;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(fieldsRef.current, (_left, top, _width, height) =>
      scrollRef.current?.scrollTo({
        y: Math.max(0, top + height - layout.height),
        animated: false,
      }),
    );
  };

  return (
    <Card style={styles.card}>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" onLayout={revealFocusedField}>
        <View
          ref={fieldsRef}
          collapsable={false}
          style={styles.fields}
          onFocus={() => (hasFocus.current = true)}
          onBlur={() => (hasFocus.current = false)}
        >
          <View style={styles.titleRow}>
            <AppText role="heading" variant="rowTitle" style={styles.title}>
              {title}
            </AppText>
            {commands}
          </View>
          {children}
        </View>
      </ScrollView>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: SPACING.md, paddingTop: SPACING.xs },
  fields: { gap: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    marginBottom: -SPACING.sm,
  },
  title: { flex: 1 },
});
