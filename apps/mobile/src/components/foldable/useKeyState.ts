import { isUppercaseType, type Language } from '@fanoos/screenplay';
import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectSelection } from '../../stores/editor/editorSelectors';
import { typeAtSelection } from '../../stores/editor/typingThunks';
import { selectCaretElement } from '../../stores/openScript/openScriptSelectors';
import type { AppState } from '../../stores/store';
import { getKeyLayout, type KeyLayer } from './keyLayouts';

const SENTENCE_START = /(^|[.?!…]\s+)[¿¡]?$/;

interface KeyState {
  language: Language;
  layer: KeyLayer;
  isShifted: boolean;
  typeKey: (text: string) => void;
  toggleShift: () => void;
  /** Shows `layer`, or the letters when it is already shown. */
  toggleLayer: (layer: KeyLayer) => void;
}

function selectExpectsCapital(state: AppState): boolean {
  const { type, text, lang } = selectCaretElement(state);
  if (getKeyLayout(lang).shiftedLetters) return false;
  return isUppercaseType(type) || SENTENCE_START.test(text.slice(0, selectSelection(state).start));
}

/** Shift and the accent layer last for one key. Shift reverses the automatic capital. */
export function useKeyState(): KeyState {
  const dispatch = useAppDispatch();
  const language = useAppSelector(state => selectCaretElement(state).lang);
  const expectsCapital = useAppSelector(selectExpectsCapital);
  const [layer, setLayer] = useState<KeyLayer>('letters');
  const [isShiftPressed, setIsShiftPressed] = useState(false);
  return {
    language,
    layer,
    isShifted: isShiftPressed !== expectsCapital,
    typeKey: text => {
      dispatch(typeAtSelection(text));
      setIsShiftPressed(false);
      if (layer === 'accents' || text.trim() === '') setLayer('letters');
    },
    toggleShift: () => setIsShiftPressed(!isShiftPressed),
    toggleLayer: newLayer => setLayer(newLayer === layer ? 'letters' : newLayer),
  };
}
