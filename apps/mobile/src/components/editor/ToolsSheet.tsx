import { RADII, SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';
import { useEditorTools } from './useEditorTools';

const TILE_SIZE = 56;

export function ToolsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const styles = useStyles();
  const tools = useEditorTools();
  return (
    <Sheet onClose={onClose}>
      <View style={styles.grid}>
        {tools.map(tool => (
          <Touchable
            key={tool.icon}
            aria-label={tool.label}
            style={styles.tool}
            onPress={() => {
              onClose();
              tool.open();
            }}
          >
            <View style={styles.tile}>
              <Icon name={tool.icon} size={26} color="accentText" />
            </View>
            <AppText
              variant="caption"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {tool.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.sm,
  },
  tool: { width: '25%', alignItems: 'center', gap: SPACING.xs },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.dialog,
    backgroundColor: colors.accentTint,
  },
}));
