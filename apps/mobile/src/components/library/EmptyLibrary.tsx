import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { pickAndImportFile } from '../../stores/library/importThunks';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { TextLink } from '../ui/TextLink';

export function EmptyLibrary({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation(['library', 'capture']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <EmptyState icon="document-text-outline" title={t('empty.title')} message={t('empty.message')}>
      <Button icon="add" label={t('newScript')} onPress={onCreate} />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('import.action')}
        onPress={() => dispatch(pickAndImportFile())}
      />
      <TextLink
        label={t('capture:captureIdea')}
        onPress={() => navigation.navigate('QuickCapture')}
      />
    </EmptyState>
  );
}
