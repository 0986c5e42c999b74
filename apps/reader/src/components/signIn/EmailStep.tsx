import { normalizeEmail } from '@fanoos/api-types';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../hooks/useApi';
import { Button } from '../ui/Button';
import { ErrorMessage } from '../ui/ErrorMessage';
import { MessagePage } from '../ui/MessagePage';

interface EmailStepProps {
  email: string;
  onChange: (email: string) => void;
  onCodeRequested: () => void;
}

export function EmailStep({ email, onChange, onCodeRequested }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const request = useMutation({
    mutationFn: () => api.requestCode({ email: normalizeEmail(email) }),
    onSuccess: onCodeRequested,
  });

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    request.mutate();
  }

  return (
    <MessagePage title={t('email.title')} message={t('email.message')}>
      <form className="sign-in-form" noValidate onSubmit={handleSubmit}>
        <label>
          {t('email.label')}
          <input
            type="email"
            dir="ltr"
            autoComplete="email"
            autoFocus
            aria-invalid={request.isError}
            value={email}
            onChange={event => onChange(event.target.value)}
          />
        </label>
        <ErrorMessage error={request.error} />
        <Button type="submit" disabled={request.isPending}>
          {t('email.submit')}
        </Button>
      </form>
    </MessagePage>
  );
}
