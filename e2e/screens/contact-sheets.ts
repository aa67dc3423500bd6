import path from 'node:path';
import type { Page } from '@playwright/test';
import type { Shot } from './shoot';

const SHEET = { width: 2400, height: 1760 };
const CAPTION_HEIGHT = 28;
const GAP = 8;
const OUTPUT = path.join(import.meta.dirname, 'sheets');

/** The screens that `npm run screens` was asked for. */
export const wanted = new RegExp(process.env.SCREENS ?? '', 'i');

/** Lays shots down columns and across sheets, and saves `<prefix>-1.png` and so on. */
export async function saveSheets(page: Page, shots: Shot[], prefix: string, zoom: number) {
  const height = SHEET.height / zoom;
  const tallest = height - CAPTION_HEIGHT;
  const columnWidth = Math.max(...shots.map(({ width }) => width)) + GAP;
  const figures = shots.flatMap(({ caption, png, ...size }) =>
    Array.from(
      { length: Math.ceil(size.height / tallest) },
      (_, part) => `<div style="width:${columnWidth}px">
        <div style="height:${CAPTION_HEIGHT}px">${caption}${part ? ' (continued)' : ''}</div>
        <img src="data:image/png;base64,${png.toString('base64')}" width="${size.width}"
          height="${Math.min(tallest, size.height - part * tallest)}"
          style="display:block;object-fit:none;object-position:0 -${part * tallest}px"></div>`,
    ),
  );
  await page.setViewportSize(SHEET);
  await page.setContent(`<body style="margin:0;background:#333;color:#fff;font:17px/28px sans-serif">
    <main style="zoom:${zoom};height:${height}px;display:flex;flex-flow:column wrap;align-content:start">
    ${figures.join('')}</main>`);
  const used = await page.evaluate(() =>
    Math.max(...[...document.images].map((image) => image.getBoundingClientRect().right)),
  );
  const step = Math.floor(SHEET.width / zoom / columnWidth) * columnWidth * zoom;
  for (let x = 0; x < used; x += step) {
    const clip = { x, y: 0, width: Math.min(step, used - x), height: SHEET.height };
    const file = path.join(OUTPUT, `${prefix}-${x / step + 1}.png`);
    await page.screenshot({ path: file, fullPage: true, clip });
  }
}
