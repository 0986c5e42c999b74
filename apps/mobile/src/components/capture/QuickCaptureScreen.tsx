import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { saveCaptureDraft } from '../../stores/capture/captureThunks';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { QuickCapture } from './QuickCapture';

export function QuickCaptureScreen(): ReactElement {
  const { t } = useTranslation('capture');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  // Leaving saves the idea. One that is too long stays in the field for the next visit.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void dispatch(saveCaptureDraft())),
    [dispatch, navigation],
  );

  return (
    <Screen layout="fixed" header={<ScreenHeader isModal title={t('title')} />}>
      <QuickCapture onSaved={() => navigation.goBack()} />
    </Screen>
  );
}
