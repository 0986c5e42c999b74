import { SPACING } from '@fanoos/design-tokens';
import { getPageGeometry } from '@fanoos/screenplay';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useContentWidth } from '../../hooks/useContentWidth';
import { selectPrintPages } from '../../stores/export/exportSelectors';
import { selectScript } from '../../stores/openScript/openScriptSelectors';
import { selectIsPro } from '../../stores/pro/proSlice';
import { UNMIRRORED } from '../../theme/theme';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { getPageHeight, PrintedPage } from './PrintedPage';

/** The page width at which script text is as large as in the editor. */
const MAX_PAGE_WIDTH = 760;
const MIN_READABLE_PAGE_WIDTH = 560;
/** The part of a page that fills the screen when zoomed, in points from the binding edge. */
const TEXT_COLUMN = { indent: 108, width: 432 };
const PAGE_GAP = SPACING.lg;

/** Every page as the PDF prints it. */
export function PreviewScreen(): ReactElement {
  const { t } = useTranslation('export');
  const pages = useAppSelector(selectPrintPages);
  const script = useAppSelector(selectScript);
  const isPro = useAppSelector(selectIsPro);
  const [isZoomed, setIsZoomed] = useState(false);
  const visiblePageIndex = useRef(0);
  const canvasRef = useRef<ScrollView>(null);
  const { paper } = script.pageLayout;
  const { width: paperWidth, direction } = getPageGeometry(script);
  const fittedWidth = Math.min(useContentWidth(), MAX_PAGE_WIDTH);
  const zoomScale = fittedWidth / TEXT_COLUMN.width;
  const pageWidth = isZoomed ? Math.round(paperWidth * zoomScale) : fittedWidth;
  const rowHeight = getPageHeight(paper, pageWidth) + PAGE_GAP;

  const scrollToTextColumn = (): void => {
    const { indent, width } = TEXT_COLUMN;
    const left = direction === 'ltr' ? indent : paperWidth - indent - width;
    canvasRef.current?.scrollTo({ x: isZoomed ? left * zoomScale : 0, animated: false });
  };

  const zoomButton = fittedWidth < MIN_READABLE_PAGE_WIDTH && (
    <IconButton
      icon={isZoomed ? 'contract-outline' : 'expand-outline'}
      label={isZoomed ? t('preview.zoomOut') : t('preview.zoomIn')}
      onPress={() => setIsZoomed(!isZoomed)}
    />
  );

  return (
    <Screen
      isWide
      layout="fixed"
      header={<ScreenHeader title={t('preview.title')} action={zoomButton} />}
    >
      <ScrollView
        ref={canvasRef}
        horizontal
        scrollEnabled={isZoomed}
        onContentSizeChange={scrollToTextColumn}
        style={UNMIRRORED}
        contentContainerStyle={styles.canvas}
      >
        <FlatList
          // A new width remounts the list at the page that was in view.
          key={pageWidth}
          data={pages}
          style={{ width: pageWidth + 2 * PAGE_GAP }}
          initialScrollIndex={visiblePageIndex.current}
          initialNumToRender={2}
          maxToRenderPerBatch={2}
          windowSize={5}
          getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
          onScroll={event => {
            const pageIndex = Math.round(event.nativeEvent.contentOffset.y / rowHeight);
            visiblePageIndex.current = Math.max(0, Math.min(pageIndex, pages.length - 1));
          }}
          renderItem={({ item, index }) => (
            <View
              accessible
              role="img"
              aria-label={t('preview.sheet', { number: index + 1, total: pages.length })}
              style={styles.row}
            >
              <PrintedPage lines={item} paper={paper} hasWatermark={!isPro} width={pageWidth} />
            </View>
          )}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  canvas: { flexGrow: 1 },
  row: { alignItems: 'center', paddingVertical: PAGE_GAP / 2 },
});
