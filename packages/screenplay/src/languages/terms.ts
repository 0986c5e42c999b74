import type { Language } from './language';

export const SETTING_TERMS = ['interior', 'exterior', 'interiorExterior'] as const;

export const TIME_TERMS = [
  'day',
  'night',
  'morning',
  'evening',
  'dawn',
  'dusk',
  'continuous',
  'later',
] as const;

export const TRANSITION_TERMS = ['cutTo', 'dissolveTo', 'smashCut', 'fadeOut', 'fadeIn'] as const;

export const EXTENSION_TERMS = ['voiceOver', 'offScreen', 'continuedMarker'] as const;

export const TERM_KEYS = [
  ...SETTING_TERMS,
  ...TIME_TERMS,
  ...TRANSITION_TERMS,
  ...EXTENSION_TERMS,
  'moreMarker',
  'omitted',
  'writtenBy',
] as const;

export type SettingTerm = (typeof SETTING_TERMS)[number];

export type TimeTerm = (typeof TIME_TERMS)[number];

export type TermKey = (typeof TERM_KEYS)[number];

/** Model-written; no native speaker has reviewed these terms. */
const TERMS: Record<Language, Record<TermKey, string>> = {
  en: {
    interior: 'INT.',
    exterior: 'EXT.',
    interiorExterior: 'INT./EXT.',
    day: 'DAY',
    night: 'NIGHT',
    morning: 'MORNING',
    evening: 'EVENING',
    dawn: 'DAWN',
    dusk: 'DUSK',
    continuous: 'CONTINUOUS',
    later: 'LATER',
    cutTo: 'CUT TO:',
    fadeIn: 'FADE IN:',
    fadeOut: 'FADE OUT.',
    dissolveTo: 'DISSOLVE TO:',
    smashCut: 'SMASH CUT TO:',
    moreMarker: '(MORE)',
    continuedMarker: "(CONT'D)",
    voiceOver: '(V.O.)',
    offScreen: '(O.S.)',
    omitted: 'OMITTED',
    writtenBy: 'Written by',
  },
  ar: {
    interior: 'داخلي',
    exterior: 'خارجي',
    interiorExterior: 'داخلي/خارجي',
    day: 'نهار',
    night: 'ليل',
    morning: 'صباح',
    evening: 'مساء',
    dawn: 'فجر',
    dusk: 'غروب',
    continuous: 'مستمر',
    later: 'لاحقاً',
    cutTo: 'قطع إلى:',
    fadeIn: 'ظهور تدريجي:',
    fadeOut: 'اختفاء تدريجي.',
    dissolveTo: 'مزج إلى:',
    smashCut: 'قطع مفاجئ إلى:',
    moreMarker: '(يتبع)',
    continuedMarker: '(تابع)',
    voiceOver: '(تعليق صوتي)',
    offScreen: '(خارج الكادر)',
    omitted: 'محذوف',
    writtenBy: 'تأليف',
  },
  ru: {
    interior: 'ИНТ.',
    exterior: 'НАТ.',
    interiorExterior: 'ИНТ./НАТ.',
    day: 'ДЕНЬ',
    night: 'НОЧЬ',
    morning: 'УТРО',
    evening: 'ВЕЧЕР',
    dawn: 'РАССВЕТ',
    dusk: 'СУМЕРКИ',
    continuous: 'ПРОДОЛЖЕНИЕ',
    later: 'ПОЗЖЕ',
    cutTo: 'СКЛЕЙКА:',
    fadeIn: 'ИЗ ЗТМ:',
    fadeOut: 'В ЗТМ.',
    dissolveTo: 'НАПЛЫВ:',
    smashCut: 'РЕЗКАЯ СКЛЕЙКА:',
    moreMarker: '(ДАЛЬШЕ)',
    continuedMarker: '(ПРОД.)',
    voiceOver: '(ЗК)',
    offScreen: '(ВПЗ)',
    omitted: 'ИСКЛЮЧЕНА',
    writtenBy: 'Автор сценария',
  },
  es: {
    interior: 'INT.',
    exterior: 'EXT.',
    interiorExterior: 'INT./EXT.',
    day: 'DÍA',
    night: 'NOCHE',
    morning: 'MAÑANA',
    evening: 'ATARDECER',
    dawn: 'AMANECER',
    dusk: 'ANOCHECER',
    continuous: 'CONTINUO',
    later: 'MÁS TARDE',
    cutTo: 'CORTE A:',
    fadeIn: 'FUNDIDO DE ENTRADA:',
    fadeOut: 'FUNDIDO A NEGRO.',
    dissolveTo: 'ENCADENADO:',
    smashCut: 'CORTE BRUSCO A:',
    moreMarker: '(SIGUE)',
    continuedMarker: '(CONT.)',
    voiceOver: '(V.O.)',
    offScreen: '(O.S.)',
    omitted: 'OMITIDA',
    writtenBy: 'Escrito por',
  },
  fr: {
    interior: 'INT.',
    exterior: 'EXT.',
    interiorExterior: 'INT./EXT.',
    day: 'JOUR',
    night: 'NUIT',
    morning: 'MATIN',
    evening: 'SOIR',
    dawn: 'AUBE',
    dusk: 'CRÉPUSCULE',
    continuous: 'CONTINU',
    later: 'PLUS TARD',
    cutTo: 'CUT\u00A0:',
    fadeIn: 'OUVERTURE AU NOIR\u00A0:',
    fadeOut: 'FONDU AU NOIR.',
    dissolveTo: 'FONDU ENCHAÎNÉ\u00A0:',
    smashCut: 'CUT SEC\u00A0:',
    moreMarker: '(À SUIVRE)',
    continuedMarker: '(SUITE)',
    voiceOver: '(VOIX OFF)',
    offScreen: '(HORS CHAMP)',
    omitted: 'SUPPRIMÉE',
    writtenBy: 'Écrit par',
  },
  hi: {
    interior: 'अंदर',
    exterior: 'बाहर',
    interiorExterior: 'अंदर/बाहर',
    day: 'दिन',
    night: 'रात',
    morning: 'सुबह',
    evening: 'शाम',
    dawn: 'भोर',
    dusk: 'सूर्यास्त',
    continuous: 'लगातार',
    later: 'बाद में',
    cutTo: 'कट टू:',
    fadeIn: 'फ़ेड इन:',
    fadeOut: 'फ़ेड आउट',
    dissolveTo: 'डिज़ॉल्व टू:',
    smashCut: 'स्मैश कट:',
    moreMarker: '(आगे)',
    continuedMarker: '(जारी)',
    voiceOver: '(वी.ओ.)',
    offScreen: '(ओ.एस.)',
    omitted: 'हटाया गया',
    writtenBy: 'लेखक',
  },
  'pt-BR': {
    interior: 'INT.',
    exterior: 'EXT.',
    interiorExterior: 'INT./EXT.',
    day: 'DIA',
    night: 'NOITE',
    morning: 'MANHÃ',
    evening: 'ENTARDECER',
    dawn: 'AMANHECER',
    dusk: 'ANOITECER',
    continuous: 'CONTÍNUO',
    later: 'MAIS TARDE',
    cutTo: 'CORTA PARA:',
    fadeIn: 'FADE IN:',
    fadeOut: 'FADE OUT.',
    dissolveTo: 'FUSÃO PARA:',
    smashCut: 'CORTE SECO PARA:',
    moreMarker: '(MAIS)',
    continuedMarker: '(CONT.)',
    voiceOver: '(V.O.)',
    offScreen: '(O.S.)',
    omitted: 'OMITIDA',
    writtenBy: 'Escrito por',
  },
};

/** Separates the fields of a heading. */
export const HEADING_SEPARATOR = ' - ';

export function getTerm(language: Language, key: TermKey): string {
  return TERMS[language][key];
}

/** Returns a heading's text up to its location, such as `INT. ` or `अंदर - `. */
export function getHeadingPrefix(language: Language, setting: SettingTerm): string {
  const term = getTerm(language, setting);
  return term.endsWith('.') ? `${term} ` : term + HEADING_SEPARATOR;
}
