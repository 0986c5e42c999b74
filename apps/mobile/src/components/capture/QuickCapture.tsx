import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { draftChanged } from '../../stores/capture/capturesSlice';
import { saveCaptureDraft } from '../../stores/capture/captureThunks';
import { loadLibrary } from '../../stores/library/libraryThunks';
import { SaveFailureBanner } from '../ui/SaveFailureBanner';
import { Skeleton } from '../ui/Skeleton';
import { StorageFailureState } from '../ui/StorageFailureState';
import { CaptureField } from './CaptureField';

const SKELETON_HEIGHTS = [140, 52];

/** Fills its parent, down to a cover display. It needs no navigator. */
export function QuickCapture({ onSaved }: { onSaved?: () => void }): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.library.status);
  const draft = useAppSelector(state => state.captures.draft);

  // Text typed before the stored captures are read could not be saved.
  if (status === 'loading') {
    return (
      <View style={styles.root}>
        <Skeleton heights={SKELETON_HEIGHTS} />
      </View>
    );
  }
  if (status !== 'ready') {
    return (
      <StorageFailureState
        title={t('loadFailed')}
        failure={status}
        onRetry={() => dispatch(loadLibrary())}
      />
    );
  }

  const saveDraft = (): void => {
    void dispatch(saveCaptureDraft());
    onSaved?.();
  };

  return (
    <View style={styles.root}>
      <SaveFailureBanner />
      <CaptureField
        text={draft}
        onChangeText={text => dispatch(draftChanged(text))}
        submitLabel={t('common:actions.save')}
        onSubmit={saveDraft}
        fieldStyle={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  field: { flex: 1 },
});
