import { toAsciiDigits } from '@fanoos/screenplay';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../hooks/useApi';
import { useToken } from '../../hooks/useToken';
import { Button } from '../ui/Button';
import { ErrorMessage } from '../ui/ErrorMessage';
import { MessagePage } from '../ui/MessagePage';

const CODE_LENGTH = 6;

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { setToken } = useToken();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (enteredCode: string) => api.verifyCode({ email, code: enteredCode }),
    onSuccess: session => setToken(session.token),
  });
  const resend = useMutation({ mutationFn: () => api.requestCode({ email }) });

  function verifyCode(enteredCode: string): void {
    resend.reset();
    verification.mutate(enteredCode);
  }

  function handleChange(text: string): void {
    const newCode = toAsciiDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(newCode);
    if (newCode !== code && newCode.length === CODE_LENGTH) verifyCode(newCode);
  }

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    verifyCode(code);
  }

  function handleResend(): void {
    setCode('');
    verification.reset();
    resend.mutate();
  }

  return (
    <MessagePage title={t('code.title')} message={t('code.message', { email })}>
      <form className="sign-in-form" onSubmit={handleSubmit}>
        <label>
          {t('code.label')}
          <input
            className="code-input"
            dir="ltr"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            aria-invalid={verification.isError}
            value={code}
            onChange={event => handleChange(event.target.value)}
          />
        </label>
        <ErrorMessage error={verification.error ?? resend.error} />
        {resend.isSuccess && <p role="status">{t('code.resent')}</p>}
        <Button type="submit" disabled={code.length < CODE_LENGTH || verification.isPending}>
          {t('code.submit')}
        </Button>
        <div className="sign-in-links">
          <Button variant="text" disabled={resend.isPending} onClick={handleResend}>
            {t('code.resend')}
          </Button>
          <Button variant="text" onClick={onChangeEmail}>
            {t('code.changeEmail')}
          </Button>
        </div>
      </form>
    </MessagePage>
  );
}
