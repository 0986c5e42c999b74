import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { selectIsPro } from '../stores/pro/proSlice';
import { useAppStore } from './useAppStore';

/**
 * Returns a function that runs an action at once for a Pro user. For anyone else it opens the Pro
 * screen, and runs the action if they come back with Pro unlocked.
 */
export function useRequirePro(): (action: () => void) => void {
  const navigation = useNavigation();
  const store = useAppStore();
  const pendingAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = null;
      if (selectIsPro(store.getState())) action?.();
    }, [store]),
  );

  return action => {
    if (selectIsPro(store.getState())) return action();
    pendingAction.current = action;
    navigation.navigate('Pro', { closesOnUnlock: true });
  };
}
