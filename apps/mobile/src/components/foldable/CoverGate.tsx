import { SPACING } from '@fanoos/design-tokens';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { usePosture } from '../../hooks/usePosture';
import { saveCaptureDraft } from '../../stores/capture/captureThunks';
import { focusRequested } from '../../stores/editor/editorSlice';
import { QuickCapture } from '../capture/QuickCapture';
import { AppText } from '../ui/AppText';
import { LanternMark } from '../ui/LanternMark';
import { Screen } from '../ui/Screen';

const MARK_SIZE = 24;
/** A keyboard leaves less than this, and the field and its button need all of it. */
const MIN_HEIGHT_WITH_HEADER = 240;

function CoverScreen(): ReactElement {
  const { t } = useTranslation('capture');
  const store = useAppStore();
  const [wasWriting] = useState(() => store.getState().editor.mode === 'writing');
  const [hasHeader, setHasHeader] = useState(true);

  // Unfolding puts the idea in the inbox and gives the caret back to the script.
  useEffect(
    () => () => {
      void store.dispatch(saveCaptureDraft());
      if (wasWriting) store.dispatch(focusRequested());
    },
    [store, wasWriting],
  );

  const header = (
    <View style={styles.header}>
      <LanternMark size={MARK_SIZE} />
      <AppText role="heading" variant="rowTitle" numberOfLines={1} style={styles.fill}>
        {t('title')}
      </AppText>
    </View>
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen layout="fixed">
        <View
          style={styles.content}
          onLayout={event =>
            setHasHeader(event.nativeEvent.layout.height >= MIN_HEIGHT_WITH_HEADER)
          }
        >
          {hasHeader && header}
          <QuickCapture />
        </View>
      </Screen>
    </View>
  );
}

/** Shows only Quick Capture on a cover display. The app stays mounted beneath it. */
export function CoverGate({ children }: { children: ReactNode }): ReactElement {
  const isCover = usePosture().kind === 'cover';
  return (
    <>
      <View aria-hidden={isCover} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {isCover && <CoverScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, paddingTop: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
