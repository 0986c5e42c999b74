import { SIZES, SPACING } from '@fanoos/design-tokens';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsTablet } from '../../hooks/useIsTablet';
import { sheetOpened } from '../../stores/editor/editorSlice';
import { selectScript } from '../../stores/openScript/openScriptSelectors';
import { createStyleHook } from '../../theme/theme';
import { ProductionButton } from '../production/ProductionButton';
import { ReviewNotesButton } from '../review/ReviewNotesButton';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { BackButton } from '../ui/ScreenHeader';
import { EditorStatusLine } from './EditorStatusLine';
import { useEditorTools, type EditorTool } from './useEditorTools';

/** The title and the buttons that every header has. */
const RESERVED_WIDTH = 560;

function chooseHeaderTools(tools: EditorTool[], headerWidth: number): EditorTool[] {
  const capacity = Math.max(0, Math.floor((headerWidth - RESERVED_WIDTH) / SIZES.touchTarget));
  return tools.length <= capacity ? tools : tools.filter(tool => tool.isPrimary).slice(0, capacity);
}

export function EditorHeader(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['editor', 'scenes']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const title = useAppSelector(state => selectScript(state).title);
  const isTablet = useIsTablet();
  const [width, setWidth] = useState(0);
  const headerTools = chooseHeaderTools(useEditorTools(), isTablet ? width : 0);

  return (
    <View style={styles.header} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <BackButton />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="rowTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {title}
        </AppText>
        <EditorStatusLine />
      </View>
      {isTablet && <ProductionButton />}
      {headerTools.map(tool => (
        <IconButton key={tool.icon} icon={tool.icon} label={tool.label} onPress={tool.open} />
      ))}
      <IconButton
        icon="list-outline"
        label={t('scenes:title')}
        onPress={() => navigation.navigate('SceneNavigator')}
      />
      <ReviewNotesButton />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('tools.title')}
        onPress={() => dispatch(sheetOpened('tools'))}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  titles: { flex: 1, paddingStart: 6 },
}));
