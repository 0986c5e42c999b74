import path from 'node:path';

import { COLORS, LANTERN_MARK } from '@fanoos/design-tokens';
import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../apps/mobile/assets');
const IMAGE_SIZE = 1024;

interface IconImage {
  fileName: string;
  color: string;
  /** The mark's share of the image's width. */
  markRatio: number;
  background?: string;
}

const { light, dark } = COLORS;

const IMAGES: IconImage[] = [
  {
    fileName: 'icon.png',
    color: dark.accentFill,
    markRatio: 0.7,
    background: `radial-gradient(closest-side, ${dark.accentOutline}, transparent) ${dark.pageBackground}`,
  },
  // Android masks an adaptive icon to its central 61%.
  { fileName: 'adaptive-icon.png', color: dark.accentFill, markRatio: 0.5 },
  { fileName: 'splash-light.png', color: light.accentText, markRatio: 0.7 },
  { fileName: 'splash-dark.png', color: dark.accentText, markRatio: 0.7 },
];

function renderIconHtml({ color, markRatio, background = 'transparent' }: IconImage): string {
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
    <svg width="${IMAGE_SIZE * markRatio}" viewBox="${LANTERN_MARK.viewBox}" fill="none" stroke="${color}"
      stroke-width="${LANTERN_MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${LANTERN_MARK.path}"/>
    </svg></body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(renderIconHtml(image));
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, image.fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void generateIcons();
