import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's back button, except while another screen covers the caller's. */
export function useBackButton(onPress: (() => void) | undefined): void {
  const navigation = useContext(NavigationContext);
  const handleBackPress = useEffectEvent(() => {
    if (navigation?.isFocused() === false) return false;
    onPress?.();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
