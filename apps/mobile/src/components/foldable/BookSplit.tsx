import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePosture } from '../../hooks/usePosture';
import { createStyleHook, UNMIRRORED, useTheme } from '../../theme/theme';
import { LanternMark } from '../ui/LanternMark';

const MARK_SIZE = 96;

interface BookSplitProps {
  /** The right half. The default is the app's mark. */
  secondPane?: ReactNode;
  children: ReactNode;
}

/**
 * In book posture, keeps `children` left of the hinge. They hold the same position in the tree in
 * every posture, so folding keeps their state and native views.
 */
export function BookSplit({ secondPane, children }: BookSplitProps): ReactElement {
  const styles = useStyles();
  const { direction } = useTheme();
  const posture = usePosture();
  const isBook = posture.kind === 'book';
  return (
    <View collapsable={false} style={[styles.split, UNMIRRORED]}>
      <View
        collapsable={false}
        style={[isBook ? { width: posture.hingeStart } : styles.pane, { direction }]}
      >
        {children}
      </View>
      {isBook && <View style={[styles.hinge, { width: posture.hingeEnd - posture.hingeStart }]} />}
      {isBook && (
        <View style={[styles.pane, { direction }]}>
          {secondPane ?? (
            <View style={styles.mark}>
              <LanternMark size={MARK_SIZE} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  split: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  hinge: { minWidth: 1, backgroundColor: colors.outline },
  mark: { flex: 1, alignItems: 'center', justifyContent: 'center', opacity: 0.4 },
}));
