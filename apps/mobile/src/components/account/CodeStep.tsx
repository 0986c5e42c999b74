import { toAsciiDigits } from '@fanoos/screenplay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerAvailability } from '../../hooks/useServerAvailability';
import { useServerTask } from '../../hooks/useServerTask';
import { showToast } from '../../services/toast';
import { formatEmail } from '../../stores/account/emailAddress';
import { Button } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { TextField } from '../ui/TextField';
import { AccountLayout } from './AccountLayout';

const CODE_LENGTH = 6;

interface CodeStepProps {
  email: string;
  requestCode: (email: string) => Promise<void>;
  verifyCode: (code: string) => Promise<void>;
  onChangeEmail: () => void;
}

function normalizeCode(text: string): string {
  return toAsciiDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function CodeStep({
  email,
  requestCode,
  verifyCode,
  onChangeEmail,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation('account');
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const { isRunning, runTask } = useServerTask({ onInputError: setError });
  const isOnline = useServerAvailability() === 'online';

  const handleChangeText = (newCode: string): void => {
    if (newCode === code) return;
    setCode(newCode);
    setError(null);
    if (newCode.length === CODE_LENGTH && isOnline) void runTask(() => verifyCode(newCode));
  };

  const resendCode = async (): Promise<void> => {
    await requestCode(email);
    setCode('');
    setError(null);
    showToast({ tone: 'success', message: t('code.resent') });
  };

  const footer = (
    <Button
      label={t('signIn')}
      isDisabled={!isOnline || code.length < CODE_LENGTH}
      isBusy={isRunning}
      onPress={() => runTask(() => verifyCode(code))}
    />
  );

  return (
    <AccountLayout
      title={t('code.title')}
      message={t('code.message', { email: formatEmail(email) })}
      footer={footer}
    >
      <TextField
        label={t('code.label')}
        icon="key-outline"
        variant="numeric"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        normalizeText={normalizeCode}
        onChangeText={handleChangeText}
        error={error}
      />
      <ChipGroup>
        <Chip
          label={t('code.resend')}
          isDisabled={!isOnline || isRunning}
          onPress={() => runTask(resendCode)}
        />
        <Chip label={t('code.changeEmail')} onPress={onChangeEmail} />
      </ChipGroup>
    </AccountLayout>
  );
}
