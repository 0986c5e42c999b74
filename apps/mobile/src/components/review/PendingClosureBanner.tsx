import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { formatEmail } from '../../stores/account/emailAddress';
import { selectOrphanedInvite } from '../../stores/review/inviteSelectors';
import { SignInBanner, SyncFailureBanner } from './SyncBanner';

/** Shown for as long as the review of a deleted script could not be closed. */
export function PendingClosureBanner(): ReactElement | null {
  const { t } = useTranslation('review');
  const now = useServices().clock.getNow();
  const writerEmail = useAppSelector(state => selectOrphanedInvite(state, now)?.writerEmail);
  const sessionEmail = useAppSelector(state => state.account.session?.email);

  if (writerEmail === undefined) return null;
  if (writerEmail === sessionEmail) return <SyncFailureBanner message={t('closure.retrying')} />;
  return <SignInBanner message={t('closure.signedOut', { email: formatEmail(writerEmail) })} />;
}
