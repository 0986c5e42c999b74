import { setSceneNotes, type UnattachedSceneData } from '@fanoos/screenplay';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { editDocument } from '../../stores/openScript/editThunks';
import { selectUnattachedSceneData } from '../../stores/scenes/sceneSelectors';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { SaveFailureBanner } from '../ui/SaveFailureBanner';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionLabel } from '../ui/SectionLabel';
import { TextLink } from '../ui/TextLink';
import { PhotoGrid } from './PhotoGrid';

function UnattachedDataCard({ data }: { data: UnattachedSceneData }): ReactElement {
  const { t } = useTranslation(['scenes', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { sceneId, lockedNumber, notes, photoIds, shotCount, breakdownItemCount } = data;

  const requestNotesDeletion = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('unattached.deleteTitle'),
      message: t('unattached.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(editDocument(document => setSceneNotes(document, sceneId, '')));
  };

  return (
    <Card>
      <SectionLabel>
        {lockedNumber
          ? t('common:sceneNumber', { number: lockedNumber })
          : t('unattached.removedScene')}
      </SectionLabel>
      {notes !== '' && <AppText selectable>{notes}</AppText>}
      {photoIds.length > 0 && <PhotoGrid sceneId={sceneId} />}
      {shotCount + breakdownItemCount > 0 && (
        <AppText variant="caption" color="secondaryText">
          {t('unattached.productionData', { shotCount, breakdownItemCount })}
        </AppText>
      )}
      <Button
        variant="secondary"
        icon="link-outline"
        label={t('unattached.move')}
        onPress={() => navigation.navigate('MoveSceneData', { sourceSceneId: sceneId })}
      />
      {notes !== '' && (
        <TextLink
          color="errorText"
          label={t('unattached.deleteNotes')}
          onPress={requestNotesDeletion}
        />
      )}
    </Card>
  );
}

export function UnattachedDataScreen(): ReactElement {
  const { t } = useTranslation('scenes');
  const entries = useAppSelector(selectUnattachedSceneData);
  const header = <ScreenHeader title={t('unattached.title')} />;

  if (entries.length === 0) {
    return (
      <Screen layout="fixed" header={header}>
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t('unattached.emptyTitle')}
          message={t('unattached.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <SaveFailureBanner />
      <AppText color="secondaryText">{t('unattached.description')}</AppText>
      {entries.map(data => (
        <UnattachedDataCard key={data.sceneId} data={data} />
      ))}
    </Screen>
  );
}
