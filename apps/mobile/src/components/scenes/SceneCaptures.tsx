import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectSceneCaptures } from '../../stores/capture/captureSelectors';
import { captureChanged } from '../../stores/capture/capturesSlice';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { SectionLabel } from '../ui/SectionLabel';

export function SceneCaptures({ sceneId }: { sceneId: string }): ReactElement | null {
  const { t } = useTranslation('capture');
  const dispatch = useAppDispatch();
  const captures = useAppSelector(state => selectSceneCaptures(state, sceneId));
  if (captures.length === 0) return null;

  return (
    <View style={styles.root}>
      <SectionLabel>{t('inbox.title')}</SectionLabel>
      {captures.map(({ id, text }) => (
        <Card key={id} isRaised style={styles.card}>
          <Icon name="flash-outline" color="accentText" />
          <AppText selectable style={styles.text}>
            {text}
          </AppText>
          <IconButton
            isPlain
            icon="close"
            color="tertiaryText"
            label={t('detach')}
            onPress={() =>
              dispatch(captureChanged({ id, scriptId: null, sceneId: null, usedAt: null }))
            }
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: SPACING.sm },
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingStart: SPACING.md },
  text: { flex: 1, paddingVertical: SPACING.md },
});
