import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectDocument } from '../../stores/openScript/openScriptSelectors';
import { selectScriptInvites } from '../../stores/review/inviteSelectors';
import { AppText } from '../ui/AppText';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionLabel } from '../ui/SectionLabel';
import { InviteCard } from './InviteCard';
import { InviteForm } from './InviteForm';
import { ReviewNotesButton } from './ReviewNotesButton';
import { SyncBanner } from './SyncBanner';
import { useReviewRefresh } from './useReviewRefresh';

export function ReviewManagerScreen(): ReactElement {
  const { t } = useTranslation('review');
  const document = useAppSelector(selectDocument);
  const invites = useAppSelector(selectScriptInvites);
  const hasNotes = invites.some(invite => invite.noteCount > 0);
  useReviewRefresh();

  return (
    <Screen header={<ScreenHeader title={t('title')} action={hasNotes && <ReviewNotesButton />} />}>
      <SyncBanner />
      <InviteForm document={document} />
      {invites.length === 0 ? (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('noInvites')}
        </AppText>
      ) : (
        <View style={styles.invites}>
          <SectionLabel>{t('invites', { number: invites.length })}</SectionLabel>
          {invites.map(invite => (
            <InviteCard key={invite.id} invite={invite} document={document} />
          ))}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ invites: { gap: SPACING.sm } });
