import { SIZES, SPACING } from '@fanoos/design-tokens';
import { useState, type ReactElement, type ReactNode } from 'react';

import { OverlayProvider } from '../../src/components/ui/Overlay';
import { Touchable } from '../../src/components/ui/Touchable';
import { createStyleHook } from '../../src/theme/theme';
import { PreviewDirection } from '../preview/PreviewDirection';
import { DevPanel } from './DevPanel';

const HANDLE_HIT_SLOP = { right: SPACING.lg };

/** Adds the dev panel behind a handle on the left edge. Automated browsers do not see the handle. */
export function DevShell({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PreviewDirection>
      <OverlayProvider>
        {children}
        {!navigator.webdriver && (
          <Touchable
            aria-label="Dev panel"
            hitSlop={HANDLE_HIT_SLOP}
            onPress={() => setIsOpen(true)}
            style={styles.handle}
          />
        )}
        {isOpen && <DevPanel controls={globalThis.fanoosDev} onClose={() => setIsOpen(false)} />}
      </OverlayProvider>
    </PreviewDirection>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  handle: {
    position: 'absolute',
    top: '45%',
    left: 0,
    width: SPACING.sm,
    height: SIZES.button,
    borderTopRightRadius: SPACING.sm,
    borderBottomRightRadius: SPACING.sm,
    backgroundColor: colors.accentOutline,
  },
}));
