/** The longest gap between the key event and the change event of one key press. */
const EVENT_PAIRING_WINDOW_MS = 30;

interface BackspaceDetector {
  handleBackspaceKey: (isCaretAtStart: boolean) => void;
  handleDeletion: () => void;
}

/**
 * Calls `onBackspaceAtStart` for a Backspace that deleted nothing. Android keyboards send the key
 * event and the change event of a deletion in either order, so each waits briefly for the other.
 */
export function createBackspaceDetector(onBackspaceAtStart: () => void): BackspaceDetector {
  let unpairedEvent: 'key' | 'change' | null = null;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function handleEvent(event: 'key' | 'change', onUnpaired?: () => void): void {
    clearTimeout(timeout);
    const completesPair = unpairedEvent !== null && unpairedEvent !== event;
    unpairedEvent = completesPair ? null : event;
    if (completesPair) return;
    timeout = setTimeout(() => {
      unpairedEvent = null;
      onUnpaired?.();
    }, EVENT_PAIRING_WINDOW_MS);
  }

  return {
    handleBackspaceKey: isCaretAtStart =>
      handleEvent('key', isCaretAtStart ? onBackspaceAtStart : undefined),
    handleDeletion: () => handleEvent('change'),
  };
}
