import { listCharacters } from '@fanoos/screenplay';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectDocument } from '../../stores/openScript/openScriptSelectors';
import { BackToScriptButton } from '../editor/BackToScriptButton';
import { EmptyState } from '../ui/EmptyState';
import { GroupedList } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function CharactersScreen(): ReactElement {
  const { t } = useTranslation('scenes');
  const navigation = useNavigation();
  const elements = useAppSelector(state => selectDocument(state).elements);
  const characters = useMemo(() => listCharacters(elements), [elements]);

  return (
    <Screen layout="fixed" header={<ScreenHeader title={t('rename.action')} />}>
      {characters.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title={t('rename.emptyTitle')}
          message={t('rename.emptyMessage')}
        >
          <BackToScriptButton />
        </EmptyState>
      ) : (
        <GroupedList
          items={characters}
          keyExtractor={character => character.key}
          renderRow={({ name, count }) => (
            <ListRow
              icon="person-outline"
              title={name}
              value={t('rename.speechCount', { count })}
              onPress={() => navigation.navigate('RenameCharacter', { name })}
            />
          )}
        />
      )}
    </Screen>
  );
}
