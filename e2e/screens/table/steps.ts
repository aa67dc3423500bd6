import type { Endpoint } from '@water/core';
import type { Finder } from '../screen';

/** Taps a button whose call never arrives, and opens the app again with that call still to make. */
export async function tapUnanswered({ page, tap }: Finder, key: string, endpoint: Endpoint) {
  const url = `**${endpoint.path.replace(':id', '*')}`;
  await page.route(url, async (route) => {
    if (route.request().method() !== endpoint.method) await route.fallback();
  });
  await Promise.all([page.waitForRequest(url), tap(key)]);
  await page.reload();
}

/** This browser has no microphone, so its recogniser is made to start and then hear nothing. */
export async function startListening({ page, tap }: Finder) {
  await page.context().grantPermissions(['geolocation', 'microphone']);
  await page.evaluate(`void (webkitSpeechRecognition.prototype.start = function () {
    this.dispatchEvent(new Event('start'));
  })`);
  await tap('browse.voice.title');
}
