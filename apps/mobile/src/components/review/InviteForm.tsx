import { SPACING } from '@fanoos/design-tokens';
import type { ScriptDocument } from '@fanoos/screenplay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../hooks/useAppStore';
import { sendReview } from '../../stores/review/sendReview';
import { useEmailForm } from '../account/useEmailForm';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { TextField } from '../ui/TextField';
import { ToggleRow } from '../ui/ToggleRow';

export function InviteForm({ document }: { document: ScriptDocument }): ReactElement {
  const { t } = useTranslation('review');
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [includesPhotos, setIncludesPhotos] = useState(false);
  const { fieldProps, buttonProps } = useEmailForm({
    text,
    onChangeText: setText,
    submitEmail: async email => {
      Keyboard.dismiss();
      if (await dispatch(sendReview(document, { email, includesPhotos }))) setText('');
    },
  });

  return (
    <Card>
      <View style={styles.texts}>
        <AppText role="heading" variant="rowTitle">
          {t('form.title')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('form.message')}
        </AppText>
      </View>
      <TextField {...fieldProps} label={t('form.email')} isLabelInline autoComplete="off" />
      <View style={styles.toggle}>
        <ToggleRow
          title={t('form.includePhotos')}
          isOn={includesPhotos}
          onChange={setIncludesPhotos}
        />
      </View>
      <Button {...buttonProps} label={t('form.submit')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs },
  // Cancels the row's own padding, which aligns it with the card's content.
  toggle: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
});
