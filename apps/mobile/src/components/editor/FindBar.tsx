import { SPACING } from '@fanoos/design-tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { selectCurrentMatchIndex, selectMatches } from '../../stores/editor/editorSelectors';
import { readingStarted, searchChanged } from '../../stores/editor/editorSlice';
import {
  moveToMatch,
  replaceAllMatches,
  replaceCurrentMatch,
} from '../../stores/editor/findThunks';
import { showUndoToast } from '../../stores/openScript/editThunks';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { TextField } from '../ui/TextField';
import { BAR_ROW_LAYOUT, BarRow } from './BarRow';
import { useIsShortWindow } from './useIsShortWindow';

export function FindBar(): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const dispatch = useAppDispatch();
  const search = useAppSelector(state => state.editor.search);
  const matchCount = useAppSelector(state => selectMatches(state).length);
  const matchNumber = Math.min(useAppSelector(selectCurrentMatchIndex) + 1, matchCount);
  const [replacement, setReplacement] = useState('');
  const isShortWindow = useIsShortWindow();
  const hasNoMatch = matchCount === 0;
  const finishFinding = (): void => void dispatch(readingStarted());
  useBackButton(finishFinding);

  const changeSearch = (fields: Partial<typeof search>): void => {
    dispatch(searchChanged(fields));
    dispatch(moveToMatch(0));
  };

  const replaceAll = (): void => {
    if (dispatch(replaceAllMatches(replacement))) {
      dispatch(showUndoToast(t('find.replaced', { number: matchCount })));
    }
  };

  const matchCounter = search.query !== '' && (
    <AppText aria-live="polite" variant="metadata" color="tertiaryText" style={styles.counter}>
      {t('find.position', { number: matchNumber, total: matchCount })}
    </AppText>
  );

  const replacementField = (
    <TextField
      isLabelInline
      icon="swap-horizontal-outline"
      autoCapitalize="none"
      autoCorrect={false}
      label={t('find.replacement')}
      value={replacement}
      onChangeText={setReplacement}
      style={isShortWindow ? styles.stripField : styles.field}
    />
  );
  const doneChip = <Chip tone="accent" label={t('common:actions.done')} onPress={finishFinding} />;

  return (
    <>
      <View style={styles.row}>
        <SearchField
          autoFocus
          label={t('tools.find')}
          value={search.query}
          onChangeText={query => changeSearch({ query })}
          submitBehavior="submit"
          onSubmitEditing={() => dispatch(moveToMatch(1))}
          trailing={matchCounter}
          style={styles.field}
        />
        <IconButton
          icon="chevron-up"
          label={t('find.previous')}
          isDisabled={hasNoMatch}
          onPress={() => dispatch(moveToMatch(-1))}
        />
        <IconButton
          icon="chevron-down"
          label={t('find.next')}
          isDisabled={hasNoMatch}
          onPress={() => dispatch(moveToMatch(1))}
        />
      </View>
      {!isShortWindow && (
        <View style={styles.row}>
          {replacementField}
          {doneChip}
        </View>
      )}
      <BarRow trailing={isShortWindow && doneChip}>
        {isShortWindow && replacementField}
        <Chip
          role="checkbox"
          icon={search.matchesWholeWord ? 'checkbox' : 'square-outline'}
          label={t('find.wholeWord')}
          isSelected={search.matchesWholeWord}
          onPress={() => changeSearch({ matchesWholeWord: !search.matchesWholeWord })}
        />
        <Chip
          tone="card"
          label={t('find.replace')}
          isDisabled={hasNoMatch}
          onPress={() => dispatch(replaceCurrentMatch(replacement))}
        />
        <Chip
          tone="card"
          label={t('find.replaceAll')}
          isDisabled={hasNoMatch}
          onPress={replaceAll}
        />
      </BarRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    ...BAR_ROW_LAYOUT,
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  field: { flex: 1, marginEnd: SPACING.sm },
  stripField: { width: 170 },
  counter: { paddingEnd: SPACING.md },
});
