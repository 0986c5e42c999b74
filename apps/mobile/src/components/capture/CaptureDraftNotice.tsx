import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { Banner } from '../ui/Banner';

/** Points to an idea that was still in the Quick Capture field when the app stopped. */
export function CaptureDraftNotice(): ReactElement | null {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const hasDraft = useAppSelector(state => state.captures.draft.trim() !== '');
  const isScreenFocused = useIsFocused();
  if (!hasDraft || !isScreenFocused) return null;
  return (
    <Banner
      icon="flash-outline"
      message={t('draft.notice')}
      action={{ label: t('draft.open'), onPress: () => navigation.navigate('QuickCapture') }}
    />
  );
}
