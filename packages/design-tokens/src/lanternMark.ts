/** The Fanoos mark, a lantern holding three script lines, as stroked SVG paths. */
export const LANTERN_MARK = {
  viewBox: '0 0 48 48',
  strokeWidth: 2.4,
  path: [
    'M24 3.5a2.75 2.75 0 1 0 0 5.5a2.75 2.75 0 1 0 0-5.5',
    'M16.5 15.5L24 9l7.5 6.5',
    'M14.5 15.5h19l2 5l-3.5 18H16l-3.5-18z',
    'M18 38.5l-2 5.5h16l-2-5.5',
    'M19 22.5h10M21 27.5h6M19.5 32.5h9',
  ].join(''),
};
