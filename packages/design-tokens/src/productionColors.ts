/**
 * One colour for each of twelve setups. Each carries white text and stands out on the light and the
 * dark page, because a coverage line stores its colour.
 */
export const COVERAGE_COLORS = [
  '#C2412D',
  '#2F6FC7',
  '#27795D',
  '#8A55C7',
  '#A85F00',
  '#0B7A8F',
  '#C23A82',
  '#5F7A14',
  '#5B62D6',
  '#8C6A4F',
  '#A647AD',
  '#5E7183',
] as const;

/** The underline and dot of each breakdown category. */
export const BREAKDOWN_COLORS = {
  prop: '#8A55C7',
  wardrobe: '#1F9488',
  cast: '#D1453B',
  location: '#B07D10',
  vehicle: '#D6569A',
  sfx: '#3B7FD4',
  other: '#7D8590',
};

/** Returns a translucent background of a #RRGGBB colour, for either colour scheme. */
export function getTint(color: string): string {
  return `${color}2E`;
}
