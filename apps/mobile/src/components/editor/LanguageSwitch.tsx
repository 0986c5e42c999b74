import { LANGUAGE_ENDONYMS, setElementLanguage, type Language } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { sheetOpened } from '../../stores/editor/editorSlice';
import { runCommand } from '../../stores/editor/typingThunks';
import { selectCaretElement, selectScript } from '../../stores/openScript/openScriptSelectors';
import { Chip } from '../ui/Chip';
import { LanguagePicker } from '../ui/LanguagePicker';
import { Sheet } from '../ui/Sheet';

function useElementLanguage(): [Language, (language: Language) => void] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(state => selectCaretElement(state).lang),
    language =>
      dispatch(runCommand((document, caret) => setElementLanguage(document, caret, language))),
  ];
}

/** Toggles between Arabic and English in a bilingual script, and otherwise opens the list. */
export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation('editor');
  const dispatch = useAppDispatch();
  const isBilingual = useAppSelector(state => selectScript(state).bilingual);
  const [language, setLanguage] = useElementLanguage();

  const switchLanguage = (): void => {
    if (isBilingual) setLanguage(language === 'ar' ? 'en' : 'ar');
    else dispatch(sheetOpened('language'));
  };

  return (
    <Chip
      tone="accent"
      icon="language-outline"
      label={language.slice(0, 2).toUpperCase()}
      accessibilityLabel={t('language.switch', { language: LANGUAGE_ENDONYMS[language] })}
      onPress={switchLanguage}
    />
  );
}

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('editor');
  const [language, setLanguage] = useElementLanguage();
  return (
    <Sheet title={t('language.title')} onClose={onClose}>
      <LanguagePicker
        value={language}
        onChange={chosenLanguage => {
          onClose();
          setLanguage(chosenLanguage);
        }}
      />
    </Sheet>
  );
}
