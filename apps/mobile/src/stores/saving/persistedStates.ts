import { persistedEntitlement } from '../pro/proSlice';
import { persistedSettings } from '../settings/settingsSlice';
import type { PersistedState } from './persistedState';

export const PERSISTED_STATES: PersistedState[] = [persistedEntitlement, persistedSettings];
