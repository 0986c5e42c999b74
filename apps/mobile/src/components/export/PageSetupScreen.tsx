import { SPACING } from '@fanoos/design-tokens';
import {
  changeLanguageSettings,
  PAPER_SIZES,
  type LanguageSettings,
  type PageLayout,
} from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { editDocument, editScript } from '../../stores/openScript/editThunks';
import { selectScript } from '../../stores/openScript/openScriptSelectors';
import { AppText } from '../ui/AppText';
import { LanguagePicker } from '../ui/LanguagePicker';
import { ListGroup } from '../ui/ListGroup';
import { SaveFailureBanner } from '../ui/SaveFailureBanner';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionLabel } from '../ui/SectionLabel';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ToggleRow } from '../ui/ToggleRow';
import { TitlePageFields } from './TitlePageFields';

/** Edits the title page, the paper and the script's language. Every change is autosaved. */
export function PageSetupScreen(): ReactElement {
  const { t } = useTranslation(['export', 'library']);
  const dispatch = useAppDispatch();
  const { pageLayout, language, bilingual } = useAppSelector(selectScript);

  const changeLayout = (fields: Partial<PageLayout>): void => {
    dispatch(editScript({ pageLayout: { ...pageLayout, ...fields } }));
  };
  const changeLanguage = (settings: LanguageSettings): void => {
    dispatch(editDocument(document => changeLanguageSettings(document, settings)));
  };

  return (
    <Screen header={<ScreenHeader title={t('setup.title')} />}>
      <SaveFailureBanner />
      <AppText variant="caption" color="secondaryText">
        {t('setup.hint')}
      </AppText>
      <TitlePageFields />
      <View style={styles.section}>
        <SectionLabel>{t('paper.title')}</SectionLabel>
        <SegmentedControl
          options={PAPER_SIZES.map(value => ({ value, label: t(`paper.${value}`) }))}
          value={pageLayout.paper}
          onChange={paper => changeLayout({ paper })}
        />
        <ListGroup>
          <ToggleRow
            title={t('setup.sceneNumbers')}
            isOn={pageLayout.showsSceneNumbers}
            onChange={showsSceneNumbers => changeLayout({ showsSceneNumbers })}
          />
        </ListGroup>
      </View>
      <View style={styles.section}>
        <SectionLabel>{t('setup.language')}</SectionLabel>
        <LanguagePicker
          value={language}
          onChange={value => changeLanguage({ language: value, bilingual })}
        />
        <ListGroup>
          <ToggleRow
            title={t('library:bilingual.title')}
            subtitle={t('library:bilingual.description')}
            isOn={bilingual}
            onChange={isOn => changeLanguage({ language, bilingual: isOn })}
          />
        </ListGroup>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm, marginTop: SPACING.sm } });
