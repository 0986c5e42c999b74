import { SPACING } from '@fanoos/design-tokens';
import { getCurrentRevision } from '@fanoos/screenplay';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useContentWidth } from '../../hooks/useContentWidth';
import { getRevisionName } from '../../i18n/revisionName';
import { selectPrintPages } from '../../stores/export/exportSelectors';
import { selectPagination, selectScript } from '../../stores/openScript/openScriptSelectors';
import { selectIsPro } from '../../stores/pro/proSlice';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { PrintedPage } from './PrintedPage';

const THUMBNAIL_WIDTH = 140;
const THUMBNAIL_GAP = SPACING.md;
const MAX_THUMBNAIL_COUNT = 3;

/** The first pages of the PDF and its size. Pressing them opens the full preview. */
export function PageThumbnails(): ReactElement {
  const { t } = useTranslation(['export', 'common']);
  const navigation = useNavigation();
  const script = useAppSelector(selectScript);
  const pages = useAppSelector(selectPrintPages);
  const pageCount = useAppSelector(state => selectPagination(state).pages.length);
  const isPro = useAppSelector(selectIsPro);
  const fittingCount = (useContentWidth() + THUMBNAIL_GAP) / (THUMBNAIL_WIDTH + THUMBNAIL_GAP);
  const thumbnailCount = Math.min(Math.floor(fittingCount), MAX_THUMBNAIL_COUNT);
  const { paper } = script.pageLayout;
  const revision = getCurrentRevision(script);
  const facts = [t('common:pageCount', { count: pageCount }), t(`paper.${paper}`)];
  if (revision) facts.push(getRevisionName(revision));

  return (
    <View style={styles.root}>
      <Touchable
        aria-label={t('preview.open')}
        style={styles.pages}
        onPress={() => navigation.navigate('Preview')}
      >
        {pages.slice(0, thumbnailCount).map((lines, index) => (
          <PrintedPage
            key={index}
            lines={lines}
            paper={paper}
            hasWatermark={!isPro}
            width={THUMBNAIL_WIDTH}
          />
        ))}
      </Touchable>
      <AppText variant="metadata" color="tertiaryText" align="center">
        {facts.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { alignItems: 'center', gap: SPACING.md },
  pages: { flexDirection: 'row', gap: THUMBNAIL_GAP },
});
