import type { SaveStatus } from './saveStatusSlice';

const DEBOUNCE_MS = 1_000;
/** Leaves time for the write, so that unbroken typing is never more than 5 s ahead of storage. */
const MAX_DELAY_MS = 4_500;
const RETRY_DELAY_MS = 3_000;

type Timeout = ReturnType<typeof setTimeout> | undefined;

interface SaveScheduler {
  /** Reports a change. It is saved after a pause, or at the latest after `MAX_DELAY_MS`. */
  scheduleSave: () => void;
  /** Saves at once. Resolves to false when the save failed. */
  saveNow: () => Promise<boolean>;
}

/** A failed save is retried until one succeeds, and the status stays "failed" until then. */
export function createSaveScheduler(
  saveChanges: () => Promise<void>,
  onStatusChange: (status: SaveStatus) => void,
): SaveScheduler {
  let status: SaveStatus = 'saved';
  let debounceTimeout: Timeout;
  let deadlineTimeout: Timeout;

  function setStatus(newStatus: SaveStatus): void {
    if (newStatus === status) return;
    status = newStatus;
    onStatusChange(newStatus);
  }

  async function attemptSave(): Promise<boolean> {
    try {
      await saveChanges();
      setStatus(deadlineTimeout === undefined ? 'saved' : 'pending');
      return true;
    } catch {
      setStatus('failed');
      deadlineTimeout ??= setTimeout(saveNow, RETRY_DELAY_MS);
      return false;
    }
  }

  function saveNow(): Promise<boolean> {
    clearTimeout(debounceTimeout);
    clearTimeout(deadlineTimeout);
    deadlineTimeout = undefined;
    return attemptSave();
  }

  function scheduleSave(): void {
    clearTimeout(debounceTimeout);
    debounceTimeout = setTimeout(saveNow, DEBOUNCE_MS);
    deadlineTimeout ??= setTimeout(saveNow, MAX_DELAY_MS);
    if (status === 'saved') setStatus('pending');
  }

  return { scheduleSave, saveNow };
}
