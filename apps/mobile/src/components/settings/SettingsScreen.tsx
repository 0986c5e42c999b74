import { SPACING } from '@fanoos/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectIsPro } from '../../stores/pro/proSlice';
import { settingsChanged } from '../../stores/settings/settingsSlice';
import { AppText } from '../ui/AppText';
import { LanternMark } from '../ui/LanternMark';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SaveFailureBanner } from '../ui/SaveFailureBanner';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionLabel } from '../ui/SectionLabel';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ToggleRow } from '../ui/ToggleRow';
import { InterfaceLanguageRow } from './InterfaceLanguageRow';
import { TextSizeControl } from './TextSizeControl';

const THEMES = ['system', 'light', 'dark'] as const;
const MARK_SIZE = 36;

function SettingsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const settings = useAppSelector(state => state.settings);
  const email = useAppSelector(state => state.account.session?.email);
  const isPro = useAppSelector(selectIsPro);

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <SaveFailureBanner />
      <ListGroup>
        <ListRow
          icon="person-circle-outline"
          title={t('account')}
          value={email ?? t('signedOut')}
          onPress={() => navigation.navigate('Account')}
        />
        <ListRow
          icon="star-outline"
          title={t('pro')}
          value={isPro ? t('proUnlocked') : undefined}
          onPress={() => navigation.navigate('Pro')}
        />
      </ListGroup>
      <SettingsSection title={t('theme.title')}>
        <SegmentedControl
          options={THEMES.map(theme => ({ value: theme, label: t(`theme.${theme}`) }))}
          value={settings.theme}
          onChange={theme => dispatch(settingsChanged({ theme }))}
        />
      </SettingsSection>
      <SettingsSection title={t('textSize.title')}>
        <TextSizeControl
          scale={settings.scriptTextScale}
          onChange={scriptTextScale => dispatch(settingsChanged({ scriptTextScale }))}
        />
      </SettingsSection>
      <SettingsSection title={t('general')}>
        <ListGroup>
          <InterfaceLanguageRow
            value={settings.interfaceLanguage}
            onChange={interfaceLanguage => dispatch(settingsChanged({ interfaceLanguage }))}
          />
          <ToggleRow
            icon="phone-portrait-outline"
            title={t('haptics')}
            isOn={settings.hapticsEnabled}
            onChange={hapticsEnabled => dispatch(settingsChanged({ hapticsEnabled }))}
          />
          <ListRow
            icon="document-text-outline"
            title={t('licenses.title')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListGroup>
      </SettingsSection>
      <View style={styles.colophon}>
        <LanternMark size={MARK_SIZE} />
        <AppText variant="caption" color="tertiaryText" align="center">
          {t('privacy')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  colophon: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
});
