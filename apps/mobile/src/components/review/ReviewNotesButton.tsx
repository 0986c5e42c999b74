import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectUnreadNoteIds } from '../../stores/review/noteSelectors';
import { IconButton } from '../ui/IconButton';

export function ReviewNotesButton(): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const unreadCount = useAppSelector(state => selectUnreadNoteIds(state).length);
  return (
    <IconButton
      icon="chatbubble-outline"
      label={unreadCount > 0 ? t('notes.unreadLabel', { number: unreadCount }) : t('notes.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('ReviewNotes', undefined, { pop: true })}
    />
  );
}
