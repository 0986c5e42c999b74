import type { ScriptDocument } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useServerAvailability } from '../../hooks/useServerAvailability';
import { formatEmail } from '../../stores/account/emailAddress';
import { selectIsSuperseded } from '../../stores/review/inviteSelectors';
import type { Invite } from '../../stores/review/reviewRecords';
import { useTheme } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Chip, ChipGroup } from '../ui/Chip';
import { useInviteActions } from './useInviteActions';

interface InviteButtonsProps {
  invite: Invite;
  document: ScriptDocument;
  isOpen: boolean;
  sendLabel: string;
}

export function InviteButtons({
  invite,
  document,
  isOpen,
  sendLabel,
}: InviteButtonsProps): ReactElement | null {
  const { t } = useTranslation(['review', 'common']);
  const { colors } = useTheme();
  const session = useAppSelector(state => state.account.session);
  const isSuperseded = useAppSelector(state => selectIsSuperseded(state, invite));
  const { isRunning, sendDraft, requestClose } = useInviteActions(invite, document);
  const isDisabled = useServerAvailability() !== 'online' || isRunning;

  if (!isOpen && isSuperseded) return null;
  if (isOpen && session && session.email !== invite.writerEmail) {
    return (
      <AppText variant="caption" color="secondaryText">
        {t('invite.otherAccount', { email: formatEmail(invite.writerEmail) })}
      </AppText>
    );
  }
  return (
    <ChipGroup>
      <Chip
        tone={isOpen ? 'accent' : 'neutral'}
        label={isOpen ? sendLabel : t('invite.inviteAgain')}
        isDisabled={isDisabled}
        onPress={sendDraft}
      />
      {isOpen && (
        <Chip label={t('common:actions.close')} isDisabled={isDisabled} onPress={requestClose} />
      )}
      {isRunning && (
        <ActivityIndicator aria-label={t('common:status.loading')} color={colors.accentText} />
      )}
    </ChipGroup>
  );
}
