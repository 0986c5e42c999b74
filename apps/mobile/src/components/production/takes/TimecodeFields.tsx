import { SIZES, SPACING } from '@fanoos/design-tokens';
import { getTimecodeBase, parseTimecode, toAsciiDigits, type TakeDraft } from '@fanoos/screenplay';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { formatWithMask } from 'react-native-mask-input';

import { useAppSelector } from '../../../hooks/useAppStore';
import { selectScript } from '../../../stores/openScript/openScriptSelectors';
import type { TakeFormState } from '../../../stores/production/takeFormSelectors';
import { AppText } from '../../ui/AppText';
import { FieldError } from '../../ui/FieldError';
import { TextField } from '../../ui/TextField';
import { ToggleIndicator } from '../../ui/ToggleRow';
import { Touchable } from '../../ui/Touchable';

const TIMECODE_FIELDS = ['tcIn', 'tcOut'] as const;
const PLACEHOLDER = '--:--:--:--';
const TIMECODE_MASK = Array.from(PLACEHOLDER, character => (character === ':' ? ':' : /\d/));

interface TimecodeFieldsProps {
  form: TakeFormState;
  /** A timecode that is still being typed is reported only after an attempt to save. */
  showsIncomplete: boolean;
  onChange: (fields: Partial<TakeDraft>) => void;
}

function maskTimecode(text: string): string {
  return formatWithMask({ text: toAsciiDigits(text), mask: TIMECODE_MASK }).masked;
}

export function TimecodeFields({
  form: { draft, errors, isOutBeforeIn },
  showsIncomplete,
  onChange,
}: TimecodeFieldsProps): ReactElement {
  const { t } = useTranslation('production');
  const frameRate = useAppSelector(state => selectScript(state).frameRate);
  const lastFrame = getTimecodeBase(frameRate) - 1;
  const outInputRef = useRef<TextInput>(null);
  const invalidFields = TIMECODE_FIELDS.filter(
    field => errors[field] && (showsIncomplete || draft[field].length === PLACEHOLDER.length),
  );
  const [error] = invalidFields.map(field => errors[field]);

  const changeTimecode = (field: (typeof TIMECODE_FIELDS)[number], text: string): void => {
    onChange({ [field]: text });
    const completesIn = field === 'tcIn' && parseTimecode(text, frameRate) !== null;
    if (completesIn && draft.tcOut === '') outInputRef.current?.focus();
  };

  return (
    <>
      <View style={styles.fields}>
        {TIMECODE_FIELDS.map(field => (
          <TextField
            key={field}
            keyboardType="number-pad"
            variant="numeric"
            label={t(`columns.${field}`)}
            placeholder={PLACEHOLDER}
            value={draft[field]}
            normalizeText={maskTimecode}
            onChangeText={text => changeTimecode(field, text)}
            inputRef={field === 'tcOut' ? outInputRef : undefined}
            isInvalid={invalidFields.includes(field)}
            style={styles.field}
          />
        ))}
      </View>
      {(error || isOutBeforeIn) && (
        <View style={styles.messages}>
          {error && (
            <View style={styles.error}>
              <FieldError message={t(`errors.${error}`, { lastFrame })} />
            </View>
          )}
          {isOutBeforeIn && (
            <Touchable
              role="switch"
              aria-label={t('takes.crossedMidnight')}
              aria-checked={draft.crossesMidnight}
              onPress={() => onChange({ crossesMidnight: !draft.crossesMidnight })}
              style={styles.toggle}
            >
              <AppText variant="caption" color="secondaryText">
                {t('takes.crossedMidnight')}
              </AppText>
              <ToggleIndicator isOn={draft.crossesMidnight} />
            </Touchable>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
  messages: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  error: { maxWidth: '100%' },
  toggle: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
  },
});
