import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { entitlementSchema, type Entitlement } from '../../services/billing';
import { definePersistedState } from '../saving/persistedState';
import type { AppState } from '../store';

interface ProState {
  entitlement: Entitlement | null;
}

export const proSlice = createSlice({
  name: 'pro',
  initialState: (): ProState => ({ entitlement: null }),
  reducers: {
    entitlementChanged: (_state, action: PayloadAction<Entitlement | null>) => ({
      entitlement: action.payload,
    }),
  },
});

export const { entitlementChanged } = proSlice.actions;

export function selectIsPro(state: AppState): boolean {
  return state.pro.entitlement?.pro ?? false;
}

/** The stored entitlement is trusted without asking the store, so Pro works offline. */
export const persistedEntitlement = definePersistedState({
  key: 'entitlement',
  schema: entitlementSchema.nullable(),
  selectValue: state => state.pro.entitlement,
  createLoadedAction: entitlementChanged,
});
