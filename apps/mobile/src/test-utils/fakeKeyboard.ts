import { act, screen } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

// React Native's Jest TextInput has no focus or selection. This module gives it both, and sends
// keys to whichever input has the focus, as a phone's keyboard does.

const KEY_INTERVAL_MS = 40;

let focusedInput = null;
let hideCount = 0;
let focusDelayMs = 0;
const selections = new WeakMap();

function moveFocus(input) {
  if (input === focusedInput) return;
  const previousInput = focusedInput;
  focusedInput = input;
  if (input === null) hideCount += 1;
  previousInput?.props.onBlur?.({ nativeEvent: {} });
  input?.props.onFocus?.({ nativeEvent: {} });
}

function setSelection(input, start, end = start) {
  selections.set(input, { start, end });
  input.props.onSelectionChange?.({ nativeEvent: { selection: { start, end } } });
}

function getSelection(input) {
  const { length } = input.props.value;
  const { start = length, end = length } = selections.get(input) ?? {};
  return { start: Math.min(start, length), end: Math.min(end, length) };
}

function replaceText(input, start, end, text) {
  const { value, onChangeText } = input.props;
  onChangeText(value.slice(0, start) + text + value.slice(end));
  setSelection(input, start + text.length);
}

function sendKey(key) {
  const input = focusedInput;
  if (!input) throw new Error(`no input has the focus to receive ${JSON.stringify(key)}`);
  const { start, end } = getSelection(input);
  if (key === '\n') return input.props.onSubmitEditing({ nativeEvent: {} });
  if (key !== '\b') return replaceText(input, start, end, key);
  input.props.onKeyPress({ nativeEvent: { key: 'Backspace' } });
  if (end > 0) replaceText(input, Math.min(start, end - 1), end, '');
}

async function sendEvents(dispatchEvents) {
  act(() => void dispatchEvents());
  await act(() => jest.advanceTimersByTimeAsync(KEY_INTERVAL_MS));
  await act(() => jest.advanceTimersByTimeAsync(1));
}

export function installFakeKeyboard() {
  focusedInput = null;
  hideCount = 0;
  focusDelayMs = 0;
  Object.assign(TextInput.prototype, {
    focus() {
      setTimeout(() => moveFocus(this), focusDelayMs);
    },
    setSelection(start, end) {
      selections.set(this, { start, end });
    },
    componentWillUnmount() {
      if (focusedInput !== this) return;
      focusedInput = null;
      hideCount += 1;
    },
  });
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => moveFocus(null));
}

/** Makes a requested focus arrive late, so that the next keys reach the previous input. */
export function delayFocusTransfer(milliseconds) {
  focusDelayMs = milliseconds;
}

/** Types each character of `keys`. "\n" is Enter and "\b" is Backspace. */
export async function typeKeys(keys) {
  for (const key of keys) await sendEvents(() => sendKey(key));
}

export async function pasteText(text) {
  const { start, end } = getSelection(focusedInput);
  await sendEvents(() => replaceText(focusedInput, start, end, text));
}

/** Taps the input that holds `text`, and selects from `start` to `end`. */
export async function tapText(text, start = text.length, end = start) {
  const input = screen
    .UNSAFE_getAllByType(TextInput)
    .find(node => node.props.value === text).instance;
  await sendEvents(() => {
    moveFocus(input);
    setSelection(input, start, end);
  });
}

/** Returns undefined while the keyboard is hidden. */
export function getFocusedInputProps() {
  return focusedInput?.props;
}

export function getKeyboardHideCount() {
  return hideCount;
}
