import { SPACING } from '@fanoos/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { showToast } from '../../services/toast';
import { selectInboxCaptures } from '../../stores/capture/captureSelectors';
import type { Capture } from '../../stores/capture/capturesSlice';
import { attachCaptureToScene, insertCaptureAtCaret } from '../../stores/capture/captureThunks';
import { selectSceneNumber } from '../../stores/openScript/openScriptSelectors';
import { selectCurrentSceneId } from '../../stores/scenes/sceneSelectors';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { ListGroup } from '../ui/ListGroup';
import { Sheet } from '../ui/Sheet';
import { CaptureSummary } from './CaptureSummary';

/** The editor's view of the inbox: a capture goes in at the caret or onto the current scene. */
export function CapturesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('capture');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const now = useNow();
  const captures = useAppSelector(selectInboxCaptures);
  const sceneId = useAppSelector(selectCurrentSceneId);
  const number = useAppSelector(state => selectSceneNumber(state, sceneId));

  const insertCapture = (capture: Capture): void => {
    onClose();
    dispatch(insertCaptureAtCaret(capture));
  };

  const attachCapture = (capture: Capture, targetSceneId: string): void => {
    onClose();
    dispatch(attachCaptureToScene(capture, targetSceneId));
    showToast({ tone: 'success', message: t('attached', { number }) });
  };

  const openQuickCapture = (): void => {
    onClose();
    navigation.navigate('QuickCapture');
  };

  return (
    <Sheet title={t('inbox.title')} onClose={onClose}>
      {captures.length === 0 ? (
        <AppText color="secondaryText">{t('inbox.emptyMessage')}</AppText>
      ) : (
        <ListGroup>
          {captures.map(capture => (
            <View key={capture.id} style={styles.row}>
              <CaptureSummary capture={capture} now={now} />
              <ChipGroup>
                <Chip tone="accent" label={t('insert')} onPress={() => insertCapture(capture)} />
                {sceneId !== null && (
                  <Chip
                    label={t('attach', { number })}
                    onPress={() => attachCapture(capture, sceneId)}
                  />
                )}
              </ChipGroup>
            </View>
          ))}
        </ListGroup>
      )}
      <Button
        variant="secondary"
        icon="flash-outline"
        label={t('captureIdea')}
        onPress={openQuickCapture}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, padding: SPACING.md, paddingBottom: SPACING.sm },
});
