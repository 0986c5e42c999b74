import { SPACING } from '@fanoos/design-tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QUOTE_SCALE } from '../script/ScriptQuote';
import { ScriptText } from '../script/ScriptText';
import { AppText } from '../ui/AppText';
import { GroupedList } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Sheet } from '../ui/Sheet';
import licenses from './licenses.json';

/** `npm run generate:licenses` writes the list. */
export function LicensesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const [openEntry, setOpenEntry] = useState<(typeof licenses)[number] | null>(null);

  return (
    <Screen layout="fixed" header={<ScreenHeader title={t('licenses.title')} />}>
      <GroupedList
        items={licenses}
        keyExtractor={entry => entry.name}
        ListHeaderComponent={
          <AppText color="secondaryText" style={styles.description}>
            {t('licenses.description')}
          </AppText>
        }
        renderRow={entry => (
          <ListRow title={entry.name} value={entry.license} onPress={() => setOpenEntry(entry)} />
        )}
      />
      {openEntry && (
        <Sheet title={openEntry.name} onClose={() => setOpenEntry(null)}>
          <ScriptText text={openEntry.text} lang="en" scale={QUOTE_SCALE} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ description: { paddingBottom: SPACING.md } });
