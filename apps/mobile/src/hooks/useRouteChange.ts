import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Calls `onChange` whenever another screen comes to the front. */
export function useRouteChange(onChange: (() => void) | undefined): void {
  const container = useContext(NavigationContainerRefContext);
  const handleChange = useEffectEvent(() => onChange?.());

  useEffect(() => {
    let routeKey = container?.getCurrentRoute()?.key;
    return container?.addListener('state', () => {
      const previousKey = routeKey;
      routeKey = container.getCurrentRoute()?.key;
      if (routeKey !== previousKey) handleChange();
    });
  }, [container]);
}
