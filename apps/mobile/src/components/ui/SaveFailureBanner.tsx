import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { saveNow } from '../../stores/openScript/openScriptThunks';
import { Banner } from './Banner';

/** Shows for as long as storage refuses the latest changes. */
export function SaveFailureBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(state => state.saveStatus === 'failed');
  if (!hasFailed) return null;
  return (
    <Banner
      icon="warning-outline"
      tone="error"
      message={t('storage.notSaved')}
      action={{ label: t('actions.retry'), onPress: () => dispatch(saveNow()) }}
      style={style}
    />
  );
}
