import { describe, expect, it } from 'vitest';

import { COLORS, PAPER_COLORS } from '../colors';
import { COVERAGE_COLORS } from '../productionColors';

function parseChannels(color) {
  return color.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255);
}

function computeLuminance(channels) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function blendColor(color, baseChannels) {
  const channels = parseChannels(color);
  const alpha = channels[3] ?? 1;
  return baseChannels.map((channel, index) => channels[index] * alpha + channel * (1 - alpha));
}

function computeContrastRatio(textColor, backgroundColor, tintColor = '#00000000') {
  const background = blendColor(tintColor, parseChannels(backgroundColor));
  const luminances = [blendColor(textColor, background), background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = [
  'primaryText',
  'secondaryText',
  'tertiaryText',
  'accentText',
  'successText',
  'errorText',
];
const BACKGROUNDS = ['screenBackground', 'pageBackground', 'cardBackground', 'insetBackground'];

describe.each(['light', 'dark'])('the %s colours', scheme => {
  const colors = COLORS[scheme];

  it.each(TEXT_COLORS)('give %s a contrast of 4.5 on every background', textColor => {
    const ratios = BACKGROUNDS.map(name => computeContrastRatio(colors[textColor], colors[name]));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  it.each([
    ['accentText', 'accentTint'],
    ['accentText', 'controlBackground'],
    ['accentText', 'errorTint'],
    ['secondaryText', 'accentTint'],
    ['secondaryText', 'controlBackground'],
    ['successText', 'successTint'],
    ['errorText', 'errorTint'],
  ])('give %s a contrast of 4.5 on %s over every background', (textColor, tint) => {
    const ratios = BACKGROUNDS.map(name =>
      computeContrastRatio(colors[textColor], colors[name], colors[tint]),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  it('give a primary button label a contrast of 4.5', () => {
    expect(computeContrastRatio(colors.onAccentText, colors.accentFill)).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});

describe.each(COVERAGE_COLORS)('the coverage colour %s', color => {
  it('gives its label a contrast of 4.5', () => {
    expect(computeContrastRatio(PAPER_COLORS.paper, color)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['light', 'dark'])('has a contrast of 3 on the %s page', scheme => {
    expect(computeContrastRatio(color, COLORS[scheme].pageBackground)).toBeGreaterThanOrEqual(3);
  });
});
