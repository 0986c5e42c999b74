import { REVISION_COLORS, type Revision } from '../document/script';
import type { Language } from '../languages/language';

/** Model-written. `colors` follows `REVISION_COLORS` and agrees with the noun of `template`. */
const REVISION_NAMES: Record<Language, { template: string; colors: string }> = {
  en: {
    template: '% Revision',
    colors: 'White Blue Pink Yellow Green Goldenrod Buff Salmon Cherry',
  },
  ar: {
    template: 'التنقيح %',
    colors: 'الأبيض الأزرق الوردي الأصفر الأخضر الذهبي البيج السلموني الكرزي',
  },
  ru: {
    template: '% редакция',
    colors: 'Белая Голубая Розовая Жёлтая Зелёная Золотистая Бежевая Лососевая Вишнёвая',
  },
  es: {
    template: 'Revisión %',
    colors: 'blanca azul rosa amarilla verde dorada beis salmón cereza',
  },
  fr: {
    template: 'Révision %',
    colors: 'blanche bleue rose jaune verte dorée chamois saumon cerise',
  },
  hi: { template: '% संशोधन', colors: 'सफ़ेद नीला गुलाबी पीला हरा सुनहरा बादामी सैल्मन चेरी' },
  'pt-BR': {
    template: 'Revisão %',
    colors: 'branca azul rosa amarela verde dourada bege salmão cereja',
  },
};

/** Names `revision` in the language of the page, whatever the language of the interface. */
export function getPrintedRevisionName(revision: Revision, language: Language): string {
  if (revision.label.trim() !== '') return revision.label.trim();
  const { template, colors } = REVISION_NAMES[language];
  return template.replace('%', colors.split(' ')[REVISION_COLORS.indexOf(revision.color)] ?? '');
}
