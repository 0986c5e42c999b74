import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { restoreNoticeDismissed } from '../../stores/library/librarySlice';
import { loadLibrary } from '../../stores/library/libraryThunks';
import { PendingClosureBanner } from '../review/PendingClosureBanner';
import { Banner } from '../ui/Banner';
import { SaveFailureBanner } from '../ui/SaveFailureBanner';

export function LibraryNotices(): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const dispatch = useAppDispatch();
  const restoredCount = useAppSelector(state => state.library.restoredCount);
  const unreadableCount = useAppSelector(state => state.library.unreadableScriptIds.length);
  return (
    <>
      <SaveFailureBanner />
      <PendingClosureBanner />
      {restoredCount > 0 && (
        <Banner
          icon="shield-checkmark-outline"
          message={t('notices.restored', { number: restoredCount })}
          action={{
            label: t('common:actions.acknowledge'),
            onPress: () => dispatch(restoreNoticeDismissed()),
          }}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          message={t('notices.unreadable', { number: unreadableCount })}
          action={{ label: t('common:actions.retry'), onPress: () => dispatch(loadLibrary()) }}
        />
      )}
    </>
  );
}
