import type { Locator, Page } from '@playwright/test';
import decodeQrCode from 'jsqr';

import { renderReport } from '@/features/reports/layout/render-report';
import { createRenderOptions } from '@test/reports';

import { expect, openApp, pressButton, test } from './support/app';
import { readDownload } from './support/backup';

const PIXELS_PER_POINT = 4 / 3;
const MARGIN_PT = 36;
const TEXTS = [
  'Cat6',
  'W'.repeat(60),
  'mm-'.repeat(20),
  'Küche 3×2,5 '.repeat(5),
  '0'.repeat(40),
  'Щ'.repeat(60),
];

async function showReport(page: Page, report, languageTag = 'en-GB') {
  const options = createRenderOptions(languageTag);
  await page.setContent(await renderReport({ kind: 'usage', subject: null, ...report }, options));
  await page.evaluate(() => document.fonts.ready);
}

function createTable(texts: string[]) {
  const columns = [1, 2, 5].map((weight) => ({ label: 'Header', weight }));
  return {
    type: 'table',
    title: 'Table',
    columns,
    rows: texts.map((text) => ({ cells: [text, { text, detail: text }, text] })),
  };
}

function createLabels(texts: string[]) {
  const labels = texts.map((name, index) => ({
    number: 7 ** (index % 6),
    name,
    lines: [name],
    url: 'cabletally://',
  }));
  return { type: 'labels', labels };
}

/** Returns the width and the height of each printed page, in whole points. */
async function printPageSizes(page: Page) {
  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
  return [...pdf.matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)].map((match) =>
    match.slice(1).map((size) => Math.round(Number(size))),
  );
}

async function readQrCode(element: Locator) {
  const png = [...(await element.screenshot())];
  const { pixels, width, height } = await element.page().evaluate(async (bytes) => {
    const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    return { pixels: data.join(), width: image.width, height: image.height };
  }, png);
  return decodeQrCode(Uint8ClampedArray.from(pixels.split(',')), width, height).data;
}

test('the QR code of a label opens its reel', async ({ page, context }) => {
  await openApp(page, '/?seed=demo');
  await pressButton(page, /^Site feeder/);
  await pressButton(page, 'Share');
  const html = await readDownload(page, () => pressButton(page, /^Label/));
  const sheet = await context.newPage();
  await sheet.setViewportSize({ width: 800, height: 600 });
  await sheet.setContent(html.toString());

  await openApp(page, await readQrCode(sheet.getByRole('cell', { name: 'Site feeder' })));

  await expect(page.getByRole('heading', { name: 'Site feeder' })).toBeVisible();
});

for (const [languageTag, expectedSize] of Object.entries({
  'en-GB': [595, 842],
  'en-US': [612, 792],
})) {
  test(`long texts stay within the margins of their page in ${languageTag}`, async ({ page }) => {
    const texts = TEXTS.flatMap((text) => Array(15).fill(text));
    await showReport(page, { blocks: [createTable(texts), createLabels(texts)] }, languageTag);
    const heights = await page
      .getByRole('article')
      .evaluateAll((articles) => articles.map(({ offsetHeight }) => offsetHeight));

    expect(Math.max(...heights) / PIXELS_PER_POINT).toBeLessThanOrEqual(
      expectedSize[1] - MARGIN_PT,
    );
    expect(await printPageSizes(page)).toEqual(heights.map(() => expectedSize));
  });
}

test('a long table has its header on each page, and each row once', async ({ page }) => {
  const texts = Array.from({ length: 50 }, (_, index) => String(index));
  await showReport(page, { blocks: [createTable(texts)] });
  await expect(page.locator('article:has(thead)')).toContainText(
    [1, 2, 3].map((n) => `Page ${n} of 3`),
  );
  await expect(page.locator('td:first-child')).toHaveText(texts);
});

test('markup in the text of a report stays text', async ({ page }) => {
  const text = '</title><img src="x"><i>&amp;';
  const blocks = [
    { type: 'title', text, detail: text },
    { type: 'figures', figures: [{ label: text, value: text }] },
    { type: 'facts', facts: [{ label: text, value: text }], jpegPhoto: null },
    createTable([text]),
    createLabels([text]),
  ];
  await showReport(page, { subject: text, blocks });
  await expect(page.getByText(text, { exact: true })).toHaveCount(12);
  await expect(page.locator('img, i')).toHaveCount(0);
});
