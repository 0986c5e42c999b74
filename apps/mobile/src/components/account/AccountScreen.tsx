import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import type { RootStackParamList } from '../../core/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useInterfaceLanguage } from '../../hooks/useInterfaceLanguage';
import { requestSignInCode, signIn } from '../../stores/account/accountThunks';
import { AccountDetails } from './AccountDetails';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function AccountScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Account'>): ReactElement {
  const dispatch = useAppDispatch();
  const language = useInterfaceLanguage();
  const session = useAppSelector(state => state.account.session);
  const [emailText, setEmailText] = useState('');
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);

  const requestCode = async (email: string): Promise<void> => {
    await dispatch(requestSignInCode({ email, language }));
    setCodeRecipient(email);
  };

  if (session) return <AccountDetails email={session.email} />;
  if (codeRecipient === null) {
    return <EmailStep text={emailText} onChangeText={setEmailText} requestCode={requestCode} />;
  }

  const verifyCode = async (code: string): Promise<void> => {
    await dispatch(signIn({ email: codeRecipient, code }));
    setCodeRecipient(null);
    if (route.params?.returnsAfterSignIn && navigation.isFocused()) navigation.goBack();
  };

  return (
    <CodeStep
      email={codeRecipient}
      requestCode={requestCode}
      verifyCode={verifyCode}
      onChangeEmail={() => setCodeRecipient(null)}
    />
  );
}
