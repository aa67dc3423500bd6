import type { Page } from '@playwright/test';

export interface Size {
  width: number;
  height: number;
}

export interface Shot extends Size {
  caption: string;
  png: Buffer;
}

/** Long enough for a map to redraw, and for a sheet to slide. */
const SETTLE_MS = 300;
const SHEET_SETTLE_MS = 600;
const TALLEST = 3400;

function hiddenHeight(): number {
  const scrollers = [...(document.querySelector('[role=dialog]') ?? document).querySelectorAll('*')]
    .filter((element) => element.scrollHeight > element.clientHeight)
    .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY));
  return Math.max(0, ...scrollers.map((it) => it.scrollHeight - it.clientHeight));
}

/** With `unroll`, the phone grows until it shows all that would scroll. */
export async function shoot(page: Page, caption: string, size: Size, unroll: boolean) {
  const settling = (await page.getByRole('dialog').count()) ? SHEET_SETTLE_MS : SETTLE_MS;
  await page.setViewportSize(size);
  await page.waitForTimeout(settling);
  const extra = unroll ? await page.evaluate(hiddenHeight) : 0;
  const grown = { ...size, height: Math.min(TALLEST, size.height + extra) };
  if (extra > 0) {
    await page.setViewportSize(grown);
    await page.waitForTimeout(settling);
  }
  return { ...grown, caption, png: await page.screenshot() } satisfies Shot;
}

/** Doubles text but not icons or boxes, as a phone's largest setting does. Returns its undoing. */
export async function doubleText(page: Page): Promise<() => Promise<void>> {
  const zoomed = await page.evaluateHandle(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir], span, input, textarea')]
      // The tab bar's labels are set not to scale.
      .filter((element) => !element.closest('[role=tablist]'))
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return {
          style: element.style,
          before: element.style.cssText,
          fontFamily,
          fontSize,
          lineHeight,
        };
      })
      .filter(({ fontFamily }) => fontFamily.includes('Mukta'));
    for (const { style, fontSize, lineHeight } of texts) {
      style.fontSize = `calc(2 * ${fontSize})`;
      style.lineHeight = `calc(2 * ${lineHeight})`;
    }
    return texts;
  });
  return () => zoomed.evaluate((texts) => texts.forEach((it) => (it.style.cssText = it.before)));
}
