export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  screenBackground: '#F4EFE3',
  pageBackground: '#FFFDF7',
  cardBackground: '#FFFFFF',
  insetBackground: '#FAF7EE',
  controlBackground: '#EEE6D2',
  outline: '#E5DCC4',
  neutralEdge: '#E3D9C0',
  primaryText: '#2D2418',
  secondaryText: '#6E5F47',
  tertiaryText: '#75684F',
  accentFill: '#C58B1B',
  accentText: '#8B5A00',
  onAccentText: '#3A2400',
  accentEdge: '#96660A',
  accentTint: '#C58B1B24',
  accentOutline: '#C58B1B6B',
  successText: '#2A5F54',
  successTint: '#2A5F5424',
  errorText: '#A04444',
  errorTint: '#A0444414',
  backdrop: '#00000066',
} as const;

export type ColorName = keyof typeof LIGHT_COLORS;

export type Colors = Record<ColorName, `#${string}`>;

const DARK_COLORS: Colors = {
  screenBackground: '#0E0D10',
  pageBackground: '#14121C',
  cardBackground: '#1A1A24',
  insetBackground: '#0A090D',
  controlBackground: '#FFFFFF12',
  outline: '#FFFFFF1A',
  neutralEdge: '#050507',
  primaryText: '#FFFFFF',
  secondaryText: '#FFFFFFA6',
  tertiaryText: '#8C8C92',
  accentFill: '#FFD166',
  accentText: '#FFD166',
  onAccentText: '#3A2400',
  accentEdge: '#C08F21',
  accentTint: '#FFD16629',
  accentOutline: '#FFD16673',
  successText: '#4CAF9A',
  successTint: '#4CAF9A24',
  errorText: '#E57373',
  errorTint: '#E5737324',
  backdrop: '#00000099',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Paper and ink look the same in both colour schemes. */
export const PAPER_COLORS = { paper: '#FFFFFF', ink: '#2D2418', edge: '#2D241833' };

/** For each revision colour: the tint of its paper, and a saturated mark for dots and stars. */
export const REVISION_SWATCHES = {
  white: { paper: '#FFFDF7', mark: '#8F8672' },
  blue: { paper: '#CFE2F5', mark: '#3B78C4' },
  pink: { paper: '#F9D9E2', mark: '#C9527C' },
  yellow: { paper: '#FBF1B4', mark: '#A88A00' },
  green: { paper: '#D3EBD0', mark: '#3F8F4F' },
  goldenrod: { paper: '#F3D58A', mark: '#B07D10' },
  buff: { paper: '#EFDFC2', mark: '#A3824D' },
  salmon: { paper: '#FACDBB', mark: '#D0684A' },
  cherry: { paper: '#F0B3BC', mark: '#C8374F' },
};
