import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootStackParamList } from '../../core/routes';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CheckpointList } from './CheckpointList';
import { NewCheckpointButton } from './NewCheckpointButton';
import { RevisionButtons } from './RevisionButtons';
import { RevisionList } from './RevisionList';
import { TabbedHeader } from './TabbedHeader';

const TABS = ['checkpoints', 'revisions'] as const;

export function HistoryScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'History'>): ReactElement {
  const { t } = useTranslation('history');
  const showsCheckpoints = route.params.tab === 'checkpoints';
  const header = (
    <TabbedHeader title={t('title')}>
      <SegmentedControl
        role="tab"
        options={TABS.map(tab => ({ value: tab, label: t(`${tab}.title`) }))}
        value={route.params.tab}
        onChange={tab => navigation.setParams({ tab })}
      />
    </TabbedHeader>
  );

  return (
    <Screen
      layout="fixed"
      header={header}
      footer={showsCheckpoints ? <NewCheckpointButton /> : <RevisionButtons />}
    >
      {showsCheckpoints ? <CheckpointList /> : <RevisionList />}
    </Screen>
  );
}
