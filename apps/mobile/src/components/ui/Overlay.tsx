import { DURATIONS } from '@fanoos/design-tokens';
import { Portal, PortalProvider } from '@gorhom/portal';
import { BlurView } from 'expo-blur';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useBackButton } from '../../hooks/useBackButton';
import { usePosture } from '../../hooks/usePosture';
import { useRouteChange } from '../../hooks/useRouteChange';
import type { Posture } from '../../services/posture/posture';
import { useTheme } from '../../theme/theme';

const BLUR_INTENSITY = 14;

interface OverlayStack {
  /** The ids of the open overlays, topmost last. */
  ids: string[];
  setIds: Dispatch<SetStateAction<string[]>>;
}

const OverlayStackContext = createContext<OverlayStack>({ ids: [], setIds: () => undefined });

/** Draws overlays above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [ids, setIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ ids, setIds }), [ids]);
  return (
    <OverlayStackContext value={stack}>
      <PortalProvider>
        <View aria-hidden={ids.length > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

interface OverlayProps {
  /** Called for a tap on the backdrop, Android's back button and a change of screen. */
  onDismiss?: () => void;
  /** Leaves the screen behind readable. */
  isBackdropClear?: boolean;
  children: ReactNode;
}

/** On a half-opened foldable, an overlay stays on one side of the hinge. */
function getRegion(posture: Posture): ViewStyle {
  return {
    width: posture.kind === 'book' ? posture.hingeStart : '100%',
    height: posture.kind === 'tabletop' ? posture.hingeStart : '100%',
  };
}

/** A modal layer over the whole app, open for as long as it is mounted. */
export function Overlay({ onDismiss, isBackdropClear, children }: OverlayProps): ReactElement {
  const id = useId();
  const { ids, setIds } = useContext(OverlayStackContext);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const posture = usePosture();
  useBackButton(onDismiss);
  // A link or an opened file can replace the screen, and the script, that the overlay refers to.
  useRouteChange(onDismiss);

  useEffect(() => {
    setIds(openIds => [...openIds, id]);
    return () => setIds(openIds => openIds.filter(openId => openId !== id));
  }, [id, setIds]);

  // A layout effect's cleanup runs before the editor takes the focus back in the same commit.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <View
        aria-hidden={ids.at(-1) !== id}
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        {!isBackdropClear && (
          <Animated.View
            entering={FadeIn.duration(DURATIONS.dialog)}
            style={StyleSheet.absoluteFill}
          >
            <BlurView intensity={BLUR_INTENSITY} style={StyleSheet.absoluteFill} />
            <View style={[styles.fill, { backgroundColor: colors.backdrop }]} />
          </Animated.View>
        )}
        {onDismiss && (
          <Pressable
            role="button"
            aria-label={t('actions.dismiss')}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={[styles.region, getRegion(posture)]}>{children}</View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  region: { position: 'absolute', top: 0, left: 0, pointerEvents: 'box-none' },
});
