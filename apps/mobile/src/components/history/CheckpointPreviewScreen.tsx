import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootStackParamList } from '../../core/routes';
import { getCheckpointName } from '../../stores/history/checkpointNames';
import { Button } from '../ui/Button';
import { ProgressDialog } from '../ui/ProgressDialog';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Skeleton } from '../ui/Skeleton';
import { StorageFailureState } from '../ui/StorageFailureState';
import { ChangeList } from './ChangeList';
import { CheckpointScript } from './CheckpointScript';
import { TabbedHeader } from './TabbedHeader';
import { useCheckpointPreview } from './useCheckpointPreview';

/** The tabs and three changes. */
const SKELETON_HEIGHTS = [40, 110, 110, 110];

export function CheckpointPreviewScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'CheckpointPreview'>): ReactElement {
  const { t } = useTranslation('history');
  const preview = useCheckpointPreview(route.params.checkpoint);
  const [tab, setTab] = useState<'changes' | 'script'>('changes');
  const name = getCheckpointName(route.params.checkpoint);

  if (preview.failure) {
    return (
      <Screen layout="fixed" header={<ScreenHeader title={name} />}>
        <StorageFailureState
          title={t('preview.loadFailed')}
          failure={preview.failure}
          onRetry={preview.loadElements}
        />
      </Screen>
    );
  }
  if (!preview.elements) {
    return (
      <Screen header={<ScreenHeader title={name} />}>
        <Skeleton heights={SKELETON_HEIGHTS} />
      </Screen>
    );
  }

  const header = (
    <TabbedHeader title={name}>
      <SegmentedControl
        role="tab"
        options={[
          { value: 'changes', label: t('preview.changes', { number: preview.changes.length }) },
          { value: 'script', label: t('preview.script') },
        ]}
        value={tab}
        onChange={setTab}
      />
    </TabbedHeader>
  );

  return (
    <Screen
      layout="fixed"
      header={header}
      footer={<Button label={t('restore.action')} onPress={preview.requestRestore} />}
    >
      {tab === 'changes' ? (
        <ChangeList changes={preview.changes} onRevert={preview.revertChanges} />
      ) : (
        <CheckpointScript elements={preview.elements} />
      )}
      {preview.isRestoring && <ProgressDialog title={t('restore.progress')} message={name} />}
    </Screen>
  );
}
