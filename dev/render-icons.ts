// Renders the icons and splash images in `assets/`. Usage: npm run build:icons
import { chromium } from '@playwright/test';

import { findChromiumPath } from '../e2e/support/chromium';

const IMAGE_SIZE = 1024;
const ACCENT_COLOR = '#FFB300';

const LIGHT_PALETTE = {
  rim: '#16181D',
  flange: '#F4F2ED',
  cable: '#B4531A',
  core: '#FFFFFF',
  spindle: '#16181D',
};
const DARK_PALETTE = {
  rim: '#868C98',
  flange: '#2A2E37',
  cable: '#E08A4C',
  core: '#1C1F26',
  spindle: '#F5F3EE',
};
const ICON_PALETTE = { ...LIGHT_PALETTE, flange: '#16181D', cable: '#E08A4C', core: '#F4F2ED' };
const MASK_PALETTE = { rim: '#FFF', flange: '#000', cable: '#FFF', core: '#000', spindle: '#FFF' };

/** The mark of `ReelGauge`, 100 units wide, with strokes that stay visible at launcher size. */
function drawMark({ rim, flange, cable, core, spindle }: typeof LIGHT_PALETTE): string {
  return `
    <circle r="48" fill="${flange}" stroke="${rim}" stroke-width="4" />
    <circle r="41" fill="${cable}" />
    <g fill="none" stroke="${flange}" stroke-width="2">
      <circle r="33.3" />
      <circle r="24.7" />
      <circle r="16" fill="${core}" />
    </g>
    <circle r="6" fill="${spindle}" />`;
}

/** The mark with cable paying out, without which it resembles a target. */
function drawLauncherMark(palette: typeof LIGHT_PALETTE): string {
  return `
    <path d="M0 37.65H100" stroke="${palette.flange}" stroke-width="13" />
    ${drawMark(palette)}
    <path d="M0 37.65H100" stroke="${palette.cable}" stroke-width="6.7" />`;
}

/** `extent` is the image's width in the mark's units. Android may crop all but 66 of 108 dp. */
const IMAGES = [
  {
    fileName: 'icon.png',
    extent: 128,
    isOpaque: true,
    markup: `<circle r="128" fill="${ACCENT_COLOR}" />${drawLauncherMark(ICON_PALETTE)}`,
  },
  { fileName: 'icon-foreground.png', extent: 190, markup: drawLauncherMark(ICON_PALETTE) },
  {
    fileName: 'icon-monochrome.png',
    extent: 200,
    markup: `<mask id="mark">${drawLauncherMark(MASK_PALETTE)}</mask>
      <circle r="200" mask="url(#mark)" />`,
  },
  { fileName: 'splash-light.png', extent: 102, markup: drawMark(LIGHT_PALETTE) },
  { fileName: 'splash-dark.png', extent: 102, markup: drawMark(DARK_PALETTE) },
];

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, extent, isOpaque, markup } of IMAGES) {
    const viewBox = [-extent / 2, -extent / 2, extent, extent].join(' ');
    await page.setContent(
      `<svg style="position: fixed; inset: 0" viewBox="${viewBox}">${markup}</svg>`,
    );
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: !isOpaque });
  }
  await browser.close();
}

void renderImages();
