import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { useHasOwnKeys, usePosture } from '../../hooks/usePosture';
import { focusRequested } from '../../stores/editor/editorSlice';
import { OnScreenKeys } from './OnScreenKeys';

/** An input reads `showSoftInputOnFocus` only when it takes the focus, so it takes it again. */
function useRefocusOnKeyboardSwitch(hasOwnKeys: boolean): void {
  const store = useAppStore();
  const hadOwnKeys = useRef(hasOwnKeys);
  useEffect(() => {
    if (hadOwnKeys.current === hasOwnKeys) return;
    hadOwnKeys.current = hasOwnKeys;
    if (store.getState().editor.mode !== 'writing') return;
    Keyboard.dismiss();
    store.dispatch(focusRequested());
  }, [hasOwnKeys, store]);
}

/** In tabletop posture, fills the half below the hinge with `children` and the on-screen keys. */
export function TabletopDeck({ children }: { children: ReactNode }): ReactElement {
  const posture = usePosture();
  const hasOwnKeys = useHasOwnKeys();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The find bar's fields are ordinary inputs, which use the system keyboard.
  const isFinding = useAppSelector(state => state.editor.mode === 'finding');
  useRefocusOnKeyboardSwitch(hasOwnKeys);

  if (posture.kind !== 'tabletop' || !hasOwnKeys || isFinding) return <View>{children}</View>;
  const lowerHalf = {
    marginTop: posture.hingeEnd - posture.hingeStart,
    height: window.height - posture.hingeEnd - insets.bottom,
  };
  return (
    <View style={lowerHalf}>
      {children}
      <OnScreenKeys />
    </View>
  );
}
