import type { ColorName } from '@fanoos/design-tokens';

export type Tone = 'neutral' | 'accent' | 'success' | 'error';

export const TONE_COLORS: Record<Tone, { text: ColorName; tint: ColorName }> = {
  neutral: { text: 'secondaryText', tint: 'controlBackground' },
  accent: { text: 'accentText', tint: 'accentTint' },
  success: { text: 'successText', tint: 'successTint' },
  error: { text: 'errorText', tint: 'errorTint' },
};
