import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServerAvailability } from '../../hooks/useServerAvailability';
import { selectScriptInvites } from '../../stores/review/inviteSelectors';
import { syncRequested } from '../../stores/review/syncReviews';
import { AvailabilityBanner } from '../account/AvailabilityBanner';
import { Banner } from '../ui/Banner';

export function SignInBanner({ message }: { message: string }): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const onPress = (): void => navigation.navigate('Account', { returnsAfterSignIn: true });
  return (
    <Banner
      icon="person-circle-outline"
      message={message}
      action={{ label: t('signIn'), onPress }}
    />
  );
}

export function SyncFailureBanner({ message }: { message: string }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasSyncFailed = useAppSelector(state => state.review.hasSyncFailed);
  if (!hasSyncFailed) return null;
  const action = { label: t('actions.retry'), onPress: () => dispatch(syncRequested()) };
  return <Banner icon="alert-circle-outline" tone="error" message={message} action={action} />;
}

/** Says why the invites and notes on the screen may be out of date. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation('review');
  const isOnline = useServerAvailability() === 'online';
  const isSignedIn = useAppSelector(state => state.account.session !== null);
  const hasOpenInvite = useAppSelector(state =>
    selectScriptInvites(state).some(invite => invite.status !== 'closed'),
  );

  if (!isOnline) return <AvailabilityBanner />;
  if (isSignedIn) return <SyncFailureBanner message={t('sync.failed')} />;
  return hasOpenInvite ? <SignInBanner message={t('sync.signedOut')} /> : null;
}
