import { SPACING } from '@fanoos/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePaneWidth } from '../../hooks/usePosture';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';

const MIN_LABELLED_PANE_WIDTH = 600;

/** Opens the desk from the editor's header. */
export function ProductionButton(): ReactElement {
  const { t } = useTranslation('production');
  const navigation = useNavigation();
  const isLabelled = usePaneWidth() >= MIN_LABELLED_PANE_WIDTH;
  const openDesk = (): void => navigation.navigate('ProductionDesk');

  if (!isLabelled)
    return <IconButton icon="videocam-outline" label={t('open')} onPress={openDesk} />;
  return (
    <View style={styles.labelled}>
      <Chip tone="accent" icon="videocam-outline" label={t('open')} onPress={openDesk} />
    </View>
  );
}

const styles = StyleSheet.create({ labelled: { paddingHorizontal: SPACING.xs } });
