import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** Returns a press handler that plays a haptic, unless they are turned off, and calls `onPress`. */
export function useHapticPress(onPress: () => void): () => void {
  const store = useAppStore();
  const { haptics } = useServices();
  return () => {
    if (store.getState().settings.hapticsEnabled) haptics.playTap();
    onPress();
  };
}
