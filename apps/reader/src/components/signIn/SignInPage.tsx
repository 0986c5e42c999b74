import { normalizeEmail } from '@fanoos/api-types';
import { useState, type ReactElement } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import './SignInPage.css';

export function SignInPage(): ReactElement {
  const [email, setEmail] = useState('');
  const [isCodeRequested, setIsCodeRequested] = useState(false);

  if (isCodeRequested) {
    return (
      <CodeStep email={normalizeEmail(email)} onChangeEmail={() => setIsCodeRequested(false)} />
    );
  }
  return (
    <EmailStep email={email} onChange={setEmail} onCodeRequested={() => setIsCodeRequested(true)} />
  );
}
