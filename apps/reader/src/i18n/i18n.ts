import { getDirection, matchLanguage, type Language } from '@fanoos/screenplay';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import ar from './locales/ar.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import hi from './locales/hi.json';
import ptBR from './locales/pt-BR.json';
import ru from './locales/ru.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LANGUAGE_PARAMETER = 'lang';

export const RESOURCES: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  ar: { translation: ar },
  ru: { translation: ru },
  es: { translation: es },
  fr: { translation: fr },
  hi: { translation: hi },
  'pt-BR': { translation: ptBR },
};

function setDocumentLanguage(language: Language): void {
  document.documentElement.lang = language;
  document.documentElement.dir = getDirection(language);
}

/** The invitation's link names the script's language; without it the browser's languages apply. */
export function initializeI18n(): void {
  const linkLanguage = new URLSearchParams(location.search).get(LANGUAGE_PARAMETER) ?? '';
  const language = matchLanguage([linkLanguage, ...navigator.languages]);
  setDocumentLanguage(language);
  void i18next
    .use(initReactI18next)
    .init({ lng: language, resources: RESOURCES, interpolation: { escapeValue: false } });
}

/** The choice goes into the address, so that it survives a reload. */
export function changeLanguage(language: Language): void {
  history.replaceState(null, '', `?${LANGUAGE_PARAMETER}=${language}`);
  setDocumentLanguage(language);
  void i18next.changeLanguage(language);
}
