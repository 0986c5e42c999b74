import { SIZES, SPACING } from '@fanoos/design-tokens';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RootStackParamList } from '../../core/routes';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { GroupedList } from '../ui/GroupedList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionLabel } from '../ui/SectionLabel';
import { TextField } from '../ui/TextField';
import { MentionRow } from './MentionRow';
import { useCharacterRename } from './useCharacterRename';

export function RenameCharacterScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'RenameCharacter'>): ReactElement {
  const { t } = useTranslation(['scenes', 'common']);
  const { name } = route.params;
  const { mentions, checkedMentions, toggleMention, toggleAllMentions, submitRename } =
    useCharacterRename(name);
  const [typedName, setTypedName] = useState('');
  const newName = typedName.trim();
  const hasMentions = mentions.length > 0;

  const form = (
    <View style={styles.form}>
      <TextField
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        label={t('rename.field')}
        value={typedName}
        onChangeText={setTypedName}
      />
      <AppText variant="caption" color="secondaryText">
        {hasMentions ? t('rename.mentionsHint') : t('rename.noMentionsHint')}
      </AppText>
      {hasMentions && (
        <View style={styles.mentionsHeader}>
          <View style={styles.mentionsLabel}>
            <SectionLabel>
              {t('rename.mentions', { number: checkedMentions.size, total: mentions.length })}
            </SectionLabel>
          </View>
          <Chip
            role="checkbox"
            label={t('rename.selectAll')}
            isSelected={checkedMentions.size === mentions.length}
            onPress={toggleAllMentions}
          />
        </View>
      )}
    </View>
  );

  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader title={t('rename.title', { name })} />}
      footer={
        <Button
          label={t('common:actions.rename')}
          isDisabled={newName === '' || newName === name}
          onPress={() => submitRename(newName)}
        />
      }
    >
      <GroupedList
        items={mentions}
        keyExtractor={mention => `${mention.elementId}:${mention.start}`}
        ListHeaderComponent={form}
        renderRow={mention => (
          <MentionRow
            mention={mention}
            isChecked={checkedMentions.has(mention)}
            onToggle={() => toggleMention(mention)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  mentionsHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
  },
  mentionsLabel: { flex: 1 },
});
