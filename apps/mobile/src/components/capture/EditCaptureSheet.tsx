import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppDispatch } from '../../hooks/useAppStore';
import {
  captureChanged,
  isValidCaptureText,
  type Capture,
} from '../../stores/capture/capturesSlice';
import { AppText } from '../ui/AppText';
import { Sheet } from '../ui/Sheet';
import { CaptureField } from './CaptureField';

const FIELD_HEIGHT = 170;

interface EditCaptureSheetProps {
  capture: Capture;
  onClose: () => void;
}

/** Every valid change is stored at once, so dismissing the sheet loses nothing. */
export function EditCaptureSheet({ capture, onClose }: EditCaptureSheetProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const dispatch = useAppDispatch();
  const [text, setText] = useState(capture.text);

  const changeText = (newText: string): void => {
    setText(newText);
    if (isValidCaptureText(newText))
      dispatch(captureChanged({ id: capture.id, text: newText.trim() }));
  };

  return (
    <Sheet title={t('edit')} onClose={onClose}>
      <AppText variant="caption" color="secondaryText">
        {t('useHint')}
      </AppText>
      <CaptureField
        text={text}
        onChangeText={changeText}
        submitLabel={t('common:actions.done')}
        onSubmit={onClose}
        fieldStyle={styles.field}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { height: FIELD_HEIGHT } });
