import { getApiErrorCode, type SignInCodeRequest, type VerifyRequest } from '@fanoos/api-types';

import { selectOpenInvitesOfWriter } from '../review/inviteSelectors';
import { markInvitesClosed } from '../review/inviteThunks';
import type { AppThunk } from '../store';
import { callApi, callApiAsWriter, saveSession } from './sessionThunks';

export function requestSignInCode(request: SignInCodeRequest): AppThunk<Promise<void>> {
  return callApi(api => api.requestCode(request));
}

export function signIn(request: VerifyRequest): AppThunk<Promise<void>> {
  return async dispatch => {
    const session = await dispatch(callApi(api => api.verifyCode(request)));
    await dispatch(saveSession(session));
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      await dispatch(callApiAsWriter((api, { token }) => api.revokeToken(token)));
      await dispatch(saveSession(null));
    } catch (error) {
      // A refused token has already ended the session.
      if (getApiErrorCode(error) !== 'unauthorized') throw error;
    }
  };
}

/** Ends every review of the account. The notes on this device stay. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      callApiAsWriter(async (api, { token, email }) => {
        await api.deleteAccount(token);
        dispatch(markInvitesClosed(selectOpenInvitesOfWriter(getState(), email)));
        await dispatch(saveSession(null));
      }),
    );
}
