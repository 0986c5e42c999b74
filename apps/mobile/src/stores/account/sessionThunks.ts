import { ApiError, getApiErrorCode, type UserSession } from '@fanoos/api-types';
import { z } from 'zod';

import { i18n } from '../../i18n/i18n';
import type { ApiService } from '../../services/api/apiService';
import { parseJson } from '../../services/storage/parseJson';
import { showToast } from '../../services/toast';
import type { AppThunk } from '../store';
import { sessionChanged } from './accountSlice';

const SESSION_KEY = 'session';

const sessionSchema = z.object({ userId: z.string(), email: z.string(), token: z.string() });

function showSecureStorageFailure(): void {
  showToast({ tone: 'error', message: i18n.t('account:errors.secureStorage') });
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage }) => {
    const text = await secureStorage.getItem(SESSION_KEY).catch(showSecureStorageFailure);
    const session = parseJson(text ?? '', sessionSchema);
    if (session) dispatch(sessionChanged(session));
  };
}

/** The change takes effect even when secure storage refuses it. */
export function saveSession(session: UserSession | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage }) => {
    const write = session
      ? secureStorage.setItem(SESSION_KEY, JSON.stringify(session))
      : secureStorage.removeItem(SESSION_KEY);
    await write.catch(showSecureStorageFailure);
    dispatch(sessionChanged(session));
  };
}

export function callApi<Result>(
  sendRequest: (api: ApiService) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (_dispatch, _getState, { api, connectivity }) => {
    if (!api || connectivity.getValue() === 'offline') throw new ApiError('unreachable');
    return sendRequest(api);
  };
}

/** Rejects as "unauthorized" without a session, and ends a session that the server refuses. */
export function callApiAsWriter<Result>(
  sendRequest: (api: ApiService, session: UserSession) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const { session } = getState().account;
    if (!session) throw new ApiError('unauthorized');
    try {
      return await dispatch(callApi(api => sendRequest(api, session)));
    } catch (error) {
      if (getApiErrorCode(error) === 'unauthorized' && getState().account.session === session) {
        await dispatch(saveSession(null));
        showToast({ tone: 'info', message: i18n.t('account:sessionEnded') });
      }
      throw error;
    }
  };
}
