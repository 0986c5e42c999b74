import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useServerAvailability } from '../../hooks/useServerAvailability';
import { useServerTask } from '../../hooks/useServerTask';
import { showToast } from '../../services/toast';
import { deleteAccount, signOut } from '../../stores/account/accountThunks';
import { formatEmail } from '../../stores/account/emailAddress';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { AccountLayout } from './AccountLayout';

export function AccountDetails({ email }: { email: string }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { isRunning, runTask } = useServerTask();
  const isDisabled = useServerAvailability() !== 'online' || isRunning;

  const requestDeletion = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runTask(async () => {
      await dispatch(deleteAccount());
      showToast({ tone: 'success', message: t('delete.done') });
    });
  };

  return (
    <AccountLayout title={t('signedIn')} message={formatEmail(email)}>
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          title={t('signOut.action')}
          subtitle={t('signOut.hint')}
          trailing={null}
          isDisabled={isDisabled}
          onPress={() => runTask(() => dispatch(signOut()))}
        />
        <ListRow
          icon="trash-outline"
          title={t('delete.action')}
          subtitle={t('delete.hint')}
          trailing={null}
          isDestructive
          isDisabled={isDisabled}
          onPress={requestDeletion}
        />
      </ListGroup>
    </AccountLayout>
  );
}
