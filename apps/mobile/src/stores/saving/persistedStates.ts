import { PERSISTED_CAPTURE_STATES } from '../capture/capturesSlice';
import { persistedEntitlement } from '../pro/proSlice';
import { persistedDeskSessions } from '../production/deskSessionsSlice';
import { persistedReviews } from '../review/reviewSlice';
import { persistedSettings } from '../settings/settingsSlice';
import type { PersistedState } from './persistedState';

export const PERSISTED_STATES: PersistedState[] = [
  ...PERSISTED_CAPTURE_STATES,
  persistedDeskSessions,
  persistedEntitlement,
  persistedReviews,
  persistedSettings,
];
