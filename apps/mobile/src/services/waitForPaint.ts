/** Lets a progress indicator reach the screen before synchronous work blocks the thread. */
export function waitForPaint(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
