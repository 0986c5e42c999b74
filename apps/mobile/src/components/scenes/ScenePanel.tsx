import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectCurrentSceneId } from '../../stores/scenes/sceneSelectors';
import { SectionLabel } from '../ui/SectionLabel';
import { NoScenes } from './NoScenes';
import { SceneCaptures } from './SceneCaptures';
import { SceneNotesField } from './SceneNotesField';
import { SceneOverview } from './SceneOverview';
import { ScenePhotos } from './ScenePhotos';

interface ScenePanelProps {
  /** Omit it to follow the caret. */
  sceneId?: string;
}

/** Everything attached to one scene. Its selectors are narrow, so it can sit beside the editor. */
export function ScenePanel({ sceneId: fixedSceneId }: ScenePanelProps): ReactElement {
  const { t } = useTranslation('scenes');
  const sceneId = useAppSelector(state => fixedSceneId ?? selectCurrentSceneId(state));
  if (sceneId === null) return <NoScenes />;

  return (
    <ScrollView
      key={sceneId}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <SceneOverview sceneId={sceneId} />
      <SceneNotesField sceneId={sceneId} />
      <View style={styles.section}>
        <SectionLabel>{t('photos.title')}</SectionLabel>
        <ScenePhotos sceneId={sceneId} />
      </View>
      <SceneCaptures sceneId={sceneId} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg },
  section: { gap: SPACING.sm },
});
