import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICON_NAME = /back|forward|undo|redo|log-out|^list/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides the mirroring that follows the interface direction. */
  isMirrored?: boolean;
}

/** Decorative: the enclosing control carries the label. Arrows mirror with the interface. */
export function Icon({
  name,
  size = 20,
  color = 'primaryText',
  isMirrored,
}: IconProps): ReactElement {
  const { colors, direction } = useTheme();
  const isFlipped = isMirrored ?? (direction === 'rtl' && DIRECTIONAL_ICON_NAME.test(name));
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isFlipped && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
