export type Typeface = 'serif' | 'sans' | 'sansSemibold' | 'mono';

interface TypeStyle {
  typeface: Typeface;
  fontSize: number;
  lineHeight: number;
}

export const TYPE_SCALE = {
  screenTitle: { typeface: 'serif', fontSize: 30, lineHeight: 40 },
  sheetTitle: { typeface: 'serif', fontSize: 24, lineHeight: 32 },
  rowTitle: { typeface: 'serif', fontSize: 17, lineHeight: 24 },
  lead: { typeface: 'sans', fontSize: 17, lineHeight: 25 },
  body: { typeface: 'sans', fontSize: 15, lineHeight: 21 },
  bodyStrong: { typeface: 'sansSemibold', fontSize: 15, lineHeight: 21 },
  caption: { typeface: 'sans', fontSize: 13, lineHeight: 18 },
  captionStrong: { typeface: 'sansSemibold', fontSize: 13, lineHeight: 18 },
  tabLabel: { typeface: 'sansSemibold', fontSize: 11, lineHeight: 14 },
  metadata: { typeface: 'mono', fontSize: 11, lineHeight: 16 },
  numeric: { typeface: 'mono', fontSize: 14, lineHeight: 20 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;

export const METADATA_LETTER_SPACING = 0.4;
