import { SPACING } from '@fanoos/design-tokens';
import { toAsciiDigits, type TakeDraft } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TakeFormState } from '../../../stores/production/takeFormSelectors';
import { Chip, ChipGroup } from '../../ui/Chip';
import { FieldError } from '../../ui/FieldError';
import { TextField } from '../../ui/TextField';

const MEDIA_FIELDS = ['cameraRoll', 'soundRoll', 'clipName'] as const;

/** The fields that seldom need typing, and so stay folded into chips. */
export type SlateField = 'number' | (typeof MEDIA_FIELDS)[number];

interface SlateChipsProps {
  draft: TakeDraft;
  onOpenField: (field: SlateField) => void;
}

export function SlateChips({ draft, onOpenField }: SlateChipsProps): ReactElement {
  const { t } = useTranslation('production');
  return (
    <ChipGroup>
      <Chip
        label={t('takes.values.number', { value: draft.number })}
        accessibilityLabel={t('takes.changeNumber')}
        onPress={() => onOpenField('number')}
      />
      {MEDIA_FIELDS.map(field => {
        const value = draft[field];
        return (
          <Chip
            key={field}
            icon={value ? undefined : 'add'}
            label={value ? t(`takes.values.${field}`, { value }) : t(`columns.${field}`)}
            onPress={() => onOpenField(field)}
          />
        );
      })}
    </ChipGroup>
  );
}

interface SlateFieldsProps {
  form: TakeFormState;
  focusedField: SlateField | null;
  onChange: (fields: Partial<TakeDraft>) => void;
}

export function SlateFields({
  form: { draft, errors },
  focusedField,
  onChange,
}: SlateFieldsProps): ReactElement {
  const { t } = useTranslation('production');
  return (
    <>
      {errors.number && <FieldError message={t(`errors.${errors.number}`)} />}
      <View style={styles.grid}>
        <TextField
          autoFocus={focusedField === 'number'}
          selectTextOnFocus
          keyboardType="number-pad"
          variant="numeric"
          label={t('takes.number')}
          value={draft.number}
          normalizeText={toAsciiDigits}
          onChangeText={number => onChange({ number })}
          isInvalid={errors.number !== undefined}
          style={styles.field}
        />
        {MEDIA_FIELDS.map(field => (
          <TextField
            key={field}
            autoFocus={focusedField === field}
            autoCapitalize="characters"
            autoCorrect={false}
            variant="numeric"
            label={t(`columns.${field}`)}
            value={draft[field]}
            onChangeText={text => onChange({ [field]: text })}
            style={styles.field}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { flexGrow: 1, width: '40%' },
});
