import type { UserSession } from '@fanoos/api-types';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface AccountState {
  session: UserSession | null;
}

const initialState: AccountState = { session: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    sessionChanged: (state, action: PayloadAction<UserSession | null>) => {
      state.session = action.payload;
    },
  },
});

export const { sessionChanged } = accountSlice.actions;
