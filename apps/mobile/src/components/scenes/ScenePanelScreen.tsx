import { SPACING } from '@fanoos/design-tokens';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RootStackParamList } from '../../core/routes';
import { SaveFailureBanner } from '../ui/SaveFailureBanner';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScenePanel } from './ScenePanel';

export function ScenePanelScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'ScenePanel'>): ReactElement {
  const { t } = useTranslation('scenes');
  return (
    <Screen layout="fixed" header={<ScreenHeader title={t('panel.title')} />}>
      <SaveFailureBanner style={styles.banner} />
      <ScenePanel sceneId={route.params?.sceneId} />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SPACING.lg } });
