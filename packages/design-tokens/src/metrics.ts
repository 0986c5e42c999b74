export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { input: 12, row: 14, dialog: 18, card: 22, sheet: 24, pill: 999 };

export const SIZES = {
  touchTarget: 44,
  input: 48,
  button: 52,
  /** The solid edge below a raised surface, and how far its face drops when pressed. */
  raisedEdge: 4,
  pressDepth: 3,
  dialogWidth: 520,
  contentWidth: 640,
};

/** In milliseconds. */
export const DURATIONS = { dialog: 180, toast: 240, entrance: 320, toastDisplay: 3600 };
