import { LANGUAGE_ENDONYMS, LANGUAGES, matchLanguage } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLanguageOutline } from 'react-icons/io5';

import { changeLanguage } from '../../i18n/i18n';
import './Button.css';
import './LanguagePicker.css';

export function LanguagePicker(): ReactElement {
  const { t, i18n } = useTranslation();
  const currentLanguage = matchLanguage([i18n.language]);
  return (
    <div className="button button-pill language-picker">
      <IoLanguageOutline aria-hidden />
      <span aria-hidden>{LANGUAGE_ENDONYMS[currentLanguage]}</span>
      <select
        aria-label={t('common.language')}
        value={currentLanguage}
        onChange={event => changeLanguage(matchLanguage([event.target.value]))}
      >
        {LANGUAGES.map(language => (
          <option key={language} value={language} lang={language}>
            {LANGUAGE_ENDONYMS[language]}
          </option>
        ))}
      </select>
    </div>
  );
}
