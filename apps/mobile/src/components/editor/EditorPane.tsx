import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { fallbackNoticeDismissed } from '../../stores/editor/editorSlice';
import { TabletopDeck } from '../foldable/TabletopDeck';
import { Banner } from '../ui/Banner';
import { SaveFailureBanner } from '../ui/SaveFailureBanner';
import { Screen } from '../ui/Screen';
import { EditorBar } from './EditorBar';
import { EditorHeader } from './EditorHeader';
import { EditorSheets } from './EditorSheets';
import { ElementList } from './ElementList';
import { useIsShortWindow } from './useIsShortWindow';

function FallbackNotice(): ReactElement | null {
  const { t } = useTranslation(['editor', 'common']);
  const dispatch = useAppDispatch();
  const isShown = useAppSelector(state => state.editor.showsFallbackNotice);
  if (!isShown) return null;
  return (
    <Banner
      icon="shield-checkmark-outline"
      message={t('fallbackNotice')}
      action={{
        label: t('common:actions.acknowledge'),
        onPress: () => dispatch(fallbackNoticeDismissed()),
      }}
      style={styles.banner}
    />
  );
}

export function EditorPane(): ReactElement {
  const isShortWindow = useIsShortWindow();
  const hidesHeader = useAppSelector(
    ({ editor }) => isShortWindow && (editor.mode === 'writing' || editor.mode === 'finding'),
  );
  return (
    <Screen isWide layout="fixed" header={!hidesHeader && <EditorHeader />}>
      <SaveFailureBanner style={styles.banner} />
      <FallbackNotice />
      <ElementList />
      <TabletopDeck>
        <EditorBar />
      </TabletopDeck>
      <EditorSheets />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });
