import type { Posture } from '../services/posture/posture';
import { useAppSelector } from './useAppStore';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

export function usePosture(): Posture {
  return useObservable(useServices().posture);
}

/** True while the editor's own keys stand in for the system keyboard. */
export function useHasOwnKeys(): boolean {
  const prefersSystemKeyboard = useAppSelector(state => state.editor.prefersSystemKeyboard);
  return usePosture().kind === 'tabletop' && !prefersSystemKeyboard;
}
