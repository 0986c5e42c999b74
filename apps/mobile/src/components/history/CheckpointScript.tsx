import { RADII, SPACING } from '@fanoos/design-tokens';
import { listScenes, type ScriptElement } from '@fanoos/screenplay';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useContentWidth } from '../../hooks/useContentWidth';
import { selectDocument } from '../../stores/openScript/openScriptSelectors';
import { createStyleHook } from '../../theme/theme';
import { ElementFrame } from '../script/ElementFrame';
import { ElementText } from '../script/ElementText';
import { useScriptGeometry } from '../script/useScriptGeometry';

/** A checkpoint's text, read-only. */
export function CheckpointScript({ elements }: { elements: ScriptElement[] }): ReactElement {
  const styles = useStyles();
  const document = useAppSelector(selectDocument);
  const [width, setWidth] = useState(useContentWidth());
  const geometry = useScriptGeometry(width);
  const sceneNumbers = useMemo(
    () => new Map(listScenes({ ...document, elements }).map(scene => [scene.id, scene.number])),
    [document, elements],
  );

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)} style={styles.page}>
      <FlashList
        data={elements}
        keyExtractor={element => element.id}
        contentContainerStyle={styles.content}
        renderItem={({ item: element }) => (
          <ElementFrame
            element={element}
            geometry={geometry}
            sceneNumber={sceneNumbers.get(element.id)}
          >
            <ElementText element={element} scale={geometry.scale} />
          </ElementFrame>
        )}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  page: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: SPACING.lg,
    borderRadius: RADII.row,
    backgroundColor: colors.pageBackground,
  },
  content: { paddingBottom: SPACING.xxl },
}));
