import { RADII, SPACING } from '@fanoos/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { selectScript } from '../../stores/openScript/openScriptSelectors';
import { createStyleHook } from '../../theme/theme';
import { useSceneNumberLock } from '../scenes/useSceneNumberLock';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { ToggleRow } from '../ui/ToggleRow';
import { Touchable } from '../ui/Touchable';
import { useEditorTools } from './useEditorTools';

const TILE_SIZE = 56;

export function ToolsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['export', 'scenes']);
  const navigation = useNavigation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const tools = useEditorTools();
  const paper = useAppSelector(state => selectScript(state).pageLayout.paper);
  const { isLocked, toggleLock } = useSceneNumberLock();
  return (
    <Sheet onClose={onClose}>
      <View style={styles.grid}>
        {tools.map(tool => (
          <Touchable
            key={tool.icon}
            aria-label={tool.label}
            style={[styles.tool, hasLargeText && styles.wideTool]}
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
      <ListGroup>
        <ListRow
          icon="document-outline"
          title={t('export:setup.title')}
          value={t(`export:paper.${paper}`)}
          onPress={() => {
            onClose();
            navigation.navigate('PageSetup');
          }}
        />
        <ListRow
          icon="person-outline"
          title={t('scenes:rename.action')}
          onPress={() => {
            onClose();
            navigation.navigate('Characters');
          }}
        />
        <ToggleRow
          icon="lock-closed-outline"
          title={t('scenes:lock.action')}
          isOn={isLocked}
          onChange={toggleLock}
        />
      </ListGroup>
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
  wideTool: { width: '33.3%' },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.dialog,
    backgroundColor: colors.accentTint,
  },
}));
