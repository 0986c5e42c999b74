import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = props.value !== '' && (
    <IconButton
      isPlain
      icon="close-circle"
      color="tertiaryText"
      label={t('actions.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      isLabelInline
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={clearButton}
      {...props}
    />
  );
}
