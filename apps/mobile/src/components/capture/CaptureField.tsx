import { SPACING } from '@fanoos/design-tokens';
import { countCodePoints, MAX_PASSAGE_LENGTH } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { isValidCaptureText } from '../../stores/capture/capturesSlice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface CaptureFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  submitLabel: string;
  onSubmit: () => void;
  fieldStyle: StyleProp<ViewStyle>;
}

/** The focused text field of a capture, with its length and its submit button below. */
export function CaptureField({
  text,
  onChangeText,
  submitLabel,
  onSubmit,
  fieldStyle,
}: CaptureFieldProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const length = countCodePoints(text);
  const isTooLong = length > MAX_PASSAGE_LENGTH;

  return (
    <>
      <TextField
        autoFocus
        multiline
        scrollEnabled
        isLabelInline
        variant="lead"
        label={t('field')}
        placeholder={t('placeholder')}
        value={text}
        onChangeText={onChangeText}
        error={isTooLong ? t('common:textTooLong', { maximum: MAX_PASSAGE_LENGTH }) : null}
        style={fieldStyle}
      />
      <View style={styles.footer}>
        <AppText
          variant="metadata"
          color={isTooLong ? 'errorText' : 'tertiaryText'}
          style={styles.length}
        >
          {t('length', { number: length, maximum: MAX_PASSAGE_LENGTH })}
        </AppText>
        <Button
          label={submitLabel}
          isDisabled={!isValidCaptureText(text)}
          onPress={onSubmit}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  length: { flex: 1 },
  button: { minWidth: '45%' },
});
