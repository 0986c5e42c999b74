import { ARABIC_SAMPLE } from './arabic';
import { BILINGUAL_SAMPLE } from './bilingual';
import { ENGLISH_SAMPLE } from './english';
import { FRENCH_SAMPLE } from './french';
import { HINDI_SAMPLE } from './hindi';
import { PORTUGUESE_SAMPLE } from './portuguese';
import { RUSSIAN_SAMPLE } from './russian';
import { SPANISH_SAMPLE } from './spanish';

/** Original, model-written scripts in Fountain: one in each language and one bilingual. */
export const SAMPLE_SCRIPTS = {
  en: ENGLISH_SAMPLE,
  ar: ARABIC_SAMPLE,
  ru: RUSSIAN_SAMPLE,
  es: SPANISH_SAMPLE,
  fr: FRENCH_SAMPLE,
  hi: HINDI_SAMPLE,
  'pt-BR': PORTUGUESE_SAMPLE,
  bilingual: BILINGUAL_SAMPLE,
};
