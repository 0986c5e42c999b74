import { SIZES, type ColorName } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useHapticPress } from '../../hooks/useHapticPress';
import { useTheme } from '../../theme/theme';
import type { TouchableProps } from './Touchable';

interface RaisedPressableProps extends TouchableProps {
  borderRadius: number;
  edgeColor?: ColorName;
  faceStyle: StyleProp<ViewStyle>;
}

/** A control whose face stands on a solid edge and drops onto it while pressed. */
export function RaisedPressable({
  borderRadius,
  edgeColor = 'neutralEdge',
  faceStyle,
  style,
  onPress,
  children,
  ...pressableProps
}: RaisedPressableProps): ReactElement {
  const { colors } = useTheme();
  const handlePress = useHapticPress(onPress);
  return (
    <Pressable role="button" {...pressableProps} onPress={handlePress} style={[styles.root, style]}>
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { borderRadius, backgroundColor: colors[edgeColor] }]} />
          <View style={[styles.face, { borderRadius }, faceStyle, pressed && styles.pressedFace]}>
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  root: { paddingBottom: SIZES.raisedEdge },
  edge: { position: 'absolute', top: SIZES.raisedEdge, bottom: 0, start: 0, end: 0 },
  face: { flexGrow: 1 },
  pressedFace: { transform: [{ translateY: SIZES.pressDepth }] },
});
