import { publicPages } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, test } from 'vitest';
import { useServer } from '../../../../test/support/server';

const market = useServer();

test("the terms are the operator's text, as text, in the reader's language where it has one", async () => {
  const page = async (lang: string) =>
    (await fetch(`${market().url}${publicPages.terms}?lang=${lang}`)).text();
  const admin = await market().admin();
  expect(await page('en')).toContain('has not published its terms');

  await admin.call(adminApi.updateSettings, { terms: 'No <b>abuse.\r\n\r\nPay at the door.' });
  for (const lang of ['en', 'hi'])
    expect(await page(lang)).toContain('<p>No &lt;b&gt;abuse.</p><p>Pay at the door.</p>');
  await admin.call(adminApi.updateSettings, { termsInHindi: 'गाली न दें।' });
  expect(await page('hi')).toContain('<section lang="hi"><p>गाली न दें।</p>');
  expect(await page('en')).not.toContain('गाली');
});
