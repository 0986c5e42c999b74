import { BackHandler, TextInput } from 'react-native';

const MAX_TAP_DISTANCE = 8;

/** Adds the native behaviour that react-native-web lacks and the app relies on. */
export function installPreviewPolyfills(): void {
  // The bottom sheet's text input calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  Object.assign(HTMLTextAreaElement.prototype, {
    setSelection: HTMLTextAreaElement.prototype.setSelectionRange,
  });

  // A browser scrolls a clipped view to reveal the focused field of a sheet that is sliding in.
  document.addEventListener(
    'scroll',
    ({ target }) => {
      const isSheetContainer = target instanceof Element && target.querySelector('[role=dialog]');
      if (isSheetContainer && getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
    },
    { capture: true },
  );

  // On a phone, a drag that starts on a control does not also press it.
  let pointerDownY = 0;
  document.addEventListener('pointerdown', event => (pointerDownY = event.clientY), {
    capture: true,
  });
  document.addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientY - pointerDownY) > MAX_TAP_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );

  // The browser has no back button to take over, and react-native-web logs an error for each try.
  BackHandler.addEventListener = () => ({ remove: () => undefined });

  // On a phone, pressing a control does not take the focus from the text input.
  document.addEventListener('mousedown', event => {
    const { target } = event;
    const isBarControl = target instanceof Element && target.matches('[role=toolbar] :not(input)');
    if (isBarControl) event.preventDefault();
  });
}
