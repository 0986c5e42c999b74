import { SPACING } from '@fanoos/design-tokens';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFileExport } from '../../hooks/useFileExport';
import { prepareLantern } from '../../stores/export/exportThunks';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionLabel } from '../ui/SectionLabel';
import { TextLink } from '../ui/TextLink';
import { ExportStatus } from './ExportStatus';
import { FormatList } from './FormatList';
import { PageThumbnails } from './PageThumbnails';
import { ShareNearbySheet } from './ShareNearbySheet';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation('export');
  const navigation = useNavigation();
  const fileExport = useFileExport();
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <View>
        <PageThumbnails />
        <TextLink label={t('setup.title')} onPress={() => navigation.navigate('PageSetup')} />
        <FormatList onExport={fileExport.startExport} />
      </View>
      <View style={styles.section}>
        <SectionLabel>{t('editableCopy')}</SectionLabel>
        <ListGroup>
          <ListRow
            icon="folder-outline"
            title={t('lantern.title')}
            subtitle={t('lantern.description')}
            onPress={() => fileExport.startExport(prepareLantern(), 'directory')}
          />
          <ListRow
            icon="radio-outline"
            title={t('nearby.title')}
            subtitle={t('nearby.description')}
            onPress={() => setIsShareSheetOpen(true)}
          />
        </ListGroup>
        <AppText variant="caption" color="secondaryText" align="center">
          {t('draftStays')}
        </AppText>
      </View>
      {isShareSheetOpen && (
        <ShareNearbySheet
          onShare={options => fileExport.startExport(prepareLantern(options))}
          onClose={() => setIsShareSheetOpen(false)}
        />
      )}
      <ExportStatus fileExport={fileExport} />
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
