import { SPACING } from '@fanoos/design-tokens';
import type { ScriptDocument } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { formatEmail } from '../../stores/account/emailAddress';
import { getInviteStatus, type Invite, type InviteStatus } from '../../stores/review/reviewRecords';
import { getDraftFingerprint } from '../../stores/review/snapshot';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import type { Tone } from '../ui/tones';
import { describeInvite } from './describeInvite';
import { InviteButtons } from './InviteButtons';

const STATUS_TONES: Record<InviteStatus, Tone> = {
  pending: 'accent',
  verified: 'success',
  closed: 'neutral',
  expired: 'neutral',
};

interface InviteCardProps {
  invite: Invite;
  document: ScriptDocument;
}

export function InviteCard({ invite, document }: InviteCardProps): ReactElement {
  const { t } = useTranslation('review');
  const now = useNow();
  const status = getInviteStatus(invite, now);
  const isOpen = status === 'pending' || status === 'verified';
  const hasMailFailed = status === 'pending' && invite.mailStatus === 'failed';
  const isEdited = isOpen && invite.draftFingerprint !== getDraftFingerprint(document);

  return (
    <Card isRaised style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.email}>
          {formatEmail(invite.email)}
        </AppText>
        <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      <AppText variant="caption" color="secondaryText">
        {describeInvite(invite, now)}
      </AppText>
      {hasMailFailed && <FieldError message={t('invite.mailFailed')} />}
      {isEdited && (
        <View style={styles.row}>
          <Icon name="pencil" size={14} color="accentText" />
          <AppText variant="captionStrong" color="accentText">
            {t('invite.edited')}
          </AppText>
        </View>
      )}
      <InviteButtons
        invite={invite}
        document={document}
        isOpen={isOpen}
        sendLabel={t(hasMailFailed ? 'invite.resendMail' : 'invite.sendLatest')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // A long address takes the whole line and pushes the badge below it.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  email: { maxWidth: '100%' },
});
