import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../src/theme/theme';

/** react-native-web resolves start and end from a `dir` prop, not from the `direction` style. */
export function PreviewDirection({ children }: { children: ReactNode }): ReactElement {
  const browserProps = { dir: useTheme().direction };
  return (
    <View {...browserProps} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
