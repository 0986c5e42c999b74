import { normalizeEmail } from '@fanoos/api-types';
import { useState } from 'react';

import { useServerAvailability } from '../../hooks/useServerAvailability';
import { useServerTask } from '../../hooks/useServerTask';
import { validateEmail } from '../../stores/account/emailAddress';
import type { TextFieldProps } from '../ui/TextField';

interface EmailFormOptions {
  text: string;
  onChangeText: (text: string) => void;
  submitEmail: (email: string) => Promise<unknown>;
}

interface EmailForm {
  fieldProps: Omit<TextFieldProps, 'label'>;
  buttonProps: { isDisabled: boolean; isBusy: boolean; onPress: () => void };
}

/** A field for an email address and the button that sends it to the server. */
export function useEmailForm({ text, onChangeText, submitEmail }: EmailFormOptions): EmailForm {
  const [error, setError] = useState<string | null>(null);
  const { isRunning, runTask } = useServerTask({
    onInputError: setError,
    resumesAfterSignIn: true,
  });
  const isDisabled = useServerAvailability() !== 'online';

  function submitForm(): void {
    if (isDisabled || isRunning) return;
    const email = normalizeEmail(text);
    const validationError = validateEmail(email);
    setError(validationError);
    if (!validationError) void runTask(() => submitEmail(email));
  }

  return {
    fieldProps: {
      icon: 'mail-outline',
      inputMode: 'email',
      autoCapitalize: 'none',
      autoCorrect: false,
      returnKeyType: 'send',
      value: text,
      error,
      onChangeText: newText => {
        setError(null);
        onChangeText(newText);
      },
      onSubmitEditing: submitForm,
    },
    buttonProps: { isDisabled, isBusy: isRunning, onPress: submitForm },
  };
}
