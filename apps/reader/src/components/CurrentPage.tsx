import { getApiErrorCode } from '@fanoos/api-types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useScript } from '../hooks/useScript';
import { getErrorMessageKey } from '../i18n/errorMessages';
import { EndedPage } from './EndedPage';
import { LoadingPage } from './script/LoadingPage';
import { ScriptPage } from './script/ScriptPage';
import { SignInPage } from './signIn/SignInPage';
import { Button } from './ui/Button';
import { MessagePage } from './ui/MessagePage';

/** A browser that blocks site data throws on any access to localStorage. */
function isStorageBlocked(): boolean {
  try {
    return !window.localStorage;
  } catch {
    return true;
  }
}

export function CurrentPage(): ReactElement {
  const { t } = useTranslation();
  const { data: script, error, refetch } = useScript();
  const errorCode = getApiErrorCode(error);

  if (errorCode === 'review_ended') return <EndedPage />;
  if (isStorageBlocked()) {
    return <MessagePage title={t('script.loadFailed')} message={t('errors.storageBlocked')} />;
  }
  if (errorCode === 'unauthorized') return <SignInPage />;
  if (errorCode === 'not_found') {
    return <MessagePage title={t('invalidLink.title')} message={t('invalidLink.message')} />;
  }
  if (script) return <ScriptPage script={script} />;
  if (!error) return <LoadingPage />;
  return (
    <MessagePage title={t('script.loadFailed')} message={t(getErrorMessageKey(error))}>
      <Button onClick={() => refetch()}>{t('common.retry')}</Button>
    </MessagePage>
  );
}
