import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { AccountLayout } from './AccountLayout';
import { useEmailForm } from './useEmailForm';

interface EmailStepProps {
  text: string;
  onChangeText: (text: string) => void;
  requestCode: (email: string) => Promise<void>;
}

export function EmailStep({ text, onChangeText, requestCode }: EmailStepProps): ReactElement {
  const { t } = useTranslation('account');
  const { fieldProps, buttonProps } = useEmailForm({
    text,
    onChangeText,
    submitEmail: requestCode,
  });
  return (
    <AccountLayout
      title={t('email.title')}
      message={t('email.message')}
      footer={<Button {...buttonProps} label={t('email.submit')} />}
    >
      <TextField {...fieldProps} label={t('email.label')} autoComplete="email" autoFocus />
    </AccountLayout>
  );
}
