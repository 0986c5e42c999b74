import { RADII, SIZES, SPACING } from '@fanoos/design-tokens';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyleHook, UNMIRRORED, useTheme } from '../../theme/theme';
import { Icon } from '../ui/Icon';

const ACTION_WIDTH = 80;

interface SwipeToDeleteProps {
  /** Must ask for confirmation: the swipe alone calls it. */
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const { direction } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  const renderAction = (): ReactElement => (
    <View style={styles.action}>
      <Icon name="trash-outline" size={24} color="errorText" />
    </View>
  );

  // Swipeable reads I18nManager, not the layout direction, so it is laid out left to right.
  return (
    <View style={[styles.fill, UNMIRRORED]}>
      <ReanimatedSwipeable
        ref={swipeableRef}
        containerStyle={styles.fill}
        childrenContainerStyle={styles.fill}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={direction === 'rtl' ? renderAction : undefined}
        renderRightActions={direction === 'ltr' ? renderAction : undefined}
        onSwipeableOpen={() => {
          swipeableRef.current?.close();
          onDelete();
        }}
      >
        <View style={[styles.fill, { direction }]}>{children}</View>
      </ReanimatedSwipeable>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // Rows that stand side by side share one height.
  fill: { flexGrow: 1 },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.sm,
    marginTop: SIZES.pressDepth,
    marginBottom: SIZES.raisedEdge,
    borderRadius: RADII.row,
    backgroundColor: colors.errorTint,
  },
}));
