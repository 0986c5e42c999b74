import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList whose data can shrink. FlashList throws when a
 * queued layout event reaches the handler of an index that no longer exists, so this cell passes
 * events only to its current handler, and to none once it has unmounted.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const currentHandler = useRef(onLayout);

  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={event => currentHandler.current?.(event)} />;
}
