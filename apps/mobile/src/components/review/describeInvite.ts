import { formatShortDate } from '../../i18n/dates';
import { i18n } from '../../i18n/i18n';
import { getInviteStatus, type Invite } from '../../stores/review/reviewRecords';

const DAY_MS = 86_400_000;

function describeEnd(invite: Invite, now: Date): string {
  const status = getInviteStatus(invite, now);
  const endDate = new Date(invite.closedAt ?? invite.expiresAt);
  if (status === 'closed' || status === 'expired') {
    return i18n.t(`review:invite.${status}On`, { date: formatShortDate(endDate, now) });
  }
  const count = Math.round((endDate.getTime() - now.getTime()) / DAY_MS);
  return count === 0 ? i18n.t('review:invite.endsSoon') : i18n.t('review:invite.endsIn', { count });
}

/** Returns a line such as "2 notes · ends in 27 days". */
export function describeInvite(invite: Invite, now: Date): string {
  const activity =
    invite.status === 'pending' && invite.noteCount === 0
      ? i18n.t('review:invite.notOpened')
      : i18n.t('review:noteCount', { count: invite.noteCount });
  const photos = invite.photoCount > 0 ? [i18n.t('review:invite.withPhotos')] : [];
  return [activity, ...photos, describeEnd(invite, now)].join(' · ');
}
