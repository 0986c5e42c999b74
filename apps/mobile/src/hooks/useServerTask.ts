import { getApiErrorCode, type ApiErrorCode } from '@fanoos/api-types';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiErrorMessage } from '../i18n/apiErrorMessage';
import { showToast } from '../services/toast';
import { useAppStore } from './useAppStore';

const INPUT_ERROR_CODES: ApiErrorCode[] = ['invalid_email', 'invalid_code', 'rate_limited'];
const TEMPORARY_ERROR_CODES: ApiErrorCode[] = [
  'unreachable',
  'service_unavailable',
  'internal_error',
];

interface ServerTaskOptions {
  /** Shows a refusal of the user's input beside its field instead of in a toast. */
  onInputError?: (message: string) => void;
  /** On a 401, goes to Account and repeats the task once the writer has signed in. */
  resumesAfterSignIn?: boolean;
}

interface ServerTask {
  isRunning: boolean;
  runTask: (task: () => Promise<unknown>) => Promise<void>;
}

/** Runs a request that the user started, and presents its failure. */
export function useServerTask({
  onInputError,
  resumesAfterSignIn,
}: ServerTaskOptions = {}): ServerTask {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const [isRunning, setIsRunning] = useState(false);

  function requestSignIn(onSignedIn: () => void): void {
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      if (store.getState().account.session) onSignedIn();
    });
    navigation.navigate('Account', { returnsAfterSignIn: true });
  }

  function presentError(error: unknown, repeatTask: () => void): void {
    const code = getApiErrorCode(error) ?? 'internal_error';
    const message = getApiErrorMessage(error);
    if (code === 'unauthorized') {
      if (resumesAfterSignIn) requestSignIn(repeatTask);
    } else if (onInputError && INPUT_ERROR_CODES.includes(code)) {
      onInputError(message);
    } else {
      const retryAction = { label: t('actions.retry'), onPress: repeatTask };
      showToast({
        tone: 'error',
        message,
        action: TEMPORARY_ERROR_CODES.includes(code) ? retryAction : undefined,
      });
    }
  }

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    setIsRunning(true);
    try {
      await task();
    } catch (error) {
      presentError(error, () => void runTask(task));
    } finally {
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
