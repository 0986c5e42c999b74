import type { ScriptDocument } from '@fanoos/screenplay';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useServerTask } from '../../hooks/useServerTask';
import { formatEmail } from '../../stores/account/emailAddress';
import { closeInvite } from '../../stores/review/inviteThunks';
import type { Invite } from '../../stores/review/reviewRecords';
import { sendReview } from '../../stores/review/sendReview';

interface InviteActions {
  isRunning: boolean;
  /** Includes photos only if this reader was sent them before. */
  sendDraft: () => Promise<void>;
  /** Asks for confirmation first. */
  requestClose: () => Promise<void>;
}

export function useInviteActions(
  { id, email, photoCount }: Invite,
  document: ScriptDocument,
): InviteActions {
  const { t } = useTranslation('review');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { isRunning, runTask } = useServerTask({ resumesAfterSignIn: true });

  return {
    isRunning,
    sendDraft: () =>
      runTask(() => dispatch(sendReview(document, { email, includesPhotos: photoCount > 0 }))),
    requestClose: async () => {
      const isConfirmed = await confirm({
        title: t('close.title'),
        message: t('close.message', { email: formatEmail(email) }),
        confirmLabel: t('close.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) await runTask(() => dispatch(closeInvite(id)));
    },
  };
}
