import { useWindowDimensions } from 'react-native';

import type { Posture } from '../services/posture/posture';
import { useAppSelector } from './useAppStore';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

export function usePosture(): Posture {
  return useObservable(useServices().posture);
}

/** The width that a screen has: the window's, or that of one half in book posture. */
export function usePaneWidth(): number {
  const posture = usePosture();
  const { width } = useWindowDimensions();
  return posture.kind === 'book' ? posture.hingeStart : width;
}

/** True while the editor's own keys stand in for the system keyboard. */
export function useHasOwnKeys(): boolean {
  const prefersSystemKeyboard = useAppSelector(state => state.editor.prefersSystemKeyboard);
  return usePosture().kind === 'tabletop' && !prefersSystemKeyboard;
}
