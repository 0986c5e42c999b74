import { SIZES, SPACING } from '@fanoos/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../hooks/useAppStore';
import { usePaneWidth } from '../../hooks/usePosture';
import { pickAndImportFile } from '../../stores/library/importThunks';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';

/** Below this, the longest translation of the title does not fit beside three buttons. */
const MIN_LARGE_TITLE_WIDTH = 385;

interface LibraryHeaderProps {
  /** Null while the search field is closed. */
  query: string | null;
  searchLabel: string;
  onChangeQuery: (query: string | null) => void;
  hasActions: boolean;
}

export function LibraryHeader({
  query,
  searchLabel,
  onChangeQuery,
  hasActions,
}: LibraryHeaderProps): ReactElement {
  const { t } = useTranslation(['library', 'settings']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isNarrow = usePaneWidth() < MIN_LARGE_TITLE_WIDTH;

  if (query !== null) {
    return (
      <View style={styles.header}>
        <SearchField
          autoFocus
          label={searchLabel}
          value={query}
          onChangeText={onChangeQuery}
          style={styles.fill}
        />
        <IconButton icon="close" label={t('search.close')} onPress={() => onChangeQuery(null)} />
      </View>
    );
  }

  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant={isNarrow ? 'sheetTitle' : 'screenTitle'}
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
        style={styles.fill}
      >
        {t('title')}
      </AppText>
      {hasActions && (
        <>
          <IconButton
            icon="search-outline"
            label={t('search.open')}
            onPress={() => onChangeQuery('')}
          />
          <IconButton
            icon="folder-open-outline"
            label={t('import.openFile')}
            onPress={() => dispatch(pickAndImportFile())}
          />
          <IconButton
            icon="settings-outline"
            label={t('settings:title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.input + 2 * SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  fill: { flex: 1 },
});
