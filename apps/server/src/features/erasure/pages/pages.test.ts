import { api, HOUR } from '@water/core';
import { expect, test } from 'vitest';
import { newPhone } from '../../../../test/support/market';
import { useServer } from '../../../../test/support/server';
import { FIXED_SMS_CODE as code } from '../../../modes/trial-config';
import { settings } from '../../settings/tables';

const market = useServer();

async function visit(path: string, form?: Record<string, string>, headers = {}) {
  const sending = form && { method: 'POST', body: new URLSearchParams(form) };
  const response = await fetch(market().url + path, { headers, ...sending });
  return { status: response.status, html: await response.text() };
}

test('only someone with the code learns whether a number has an account', async () => {
  const [known, unknown] = [(await market().person()).phone, newPhone()];
  const answers = [];
  for (const phone of [known, unknown]) {
    const pages = [
      await visit('/delete-my-data/code', { phone }),
      await visit('/delete-my-data/confirm', { phone, code: '000000' }),
    ];
    answers.push(pages.map(({ status, html }) => [status, html.replace(/\d{5,}/g, '')]));
  }
  expect(answers[0]).toEqual(answers[1]);
  const { status, html } = await visit('/delete-my-data/confirm', { phone: unknown, code });
  expect(status).toBe(404);
  expect(html).toContain('This number has no account');
});

test('a number and code are taken as people type them, and the receipt shows nothing personal', async () => {
  const person = await market().person();
  const phone = `0${person.phone.slice(3, 8)}-${person.phone.slice(8)}`;
  await visit('/delete-my-data/code', { phone });
  const { html } = await visit('/delete-my-data/confirm', { phone, code: '१२३ ४५६' });
  expect(html).toContain((await person.call(api.getDeletion)).receipt);
  expect(html).not.toMatch(new RegExp(`Asha|${person.phone.slice(8)}|${person.id}`));
});

test('bad input gets its form back with the cause, and typed text stays text', async () => {
  const typed = '"><script>alert(1)</script>';
  await market().services.db.update(settings).set({ operatorName: typed });
  const pages = [
    await visit('/delete-my-data/code', { phone: typed }),
    await visit(`/delete-my-data/receipt?receipt=${encodeURIComponent(typed)}`),
    await visit('/privacy'),
  ];
  expect(pages.map(({ status }) => status)).toEqual([400, 400, 200]);
  for (const { html } of pages) {
    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toContain('<script');
  }
  expect((await visit('/delete-my-data/confirm', {})).html).toContain('Enter a 10-digit');
  expect((await visit('/delete-my-data/receipt?receipt=a&receipt=b')).status).toBe(400);
});

test('the language follows the link, and else the browser', async () => {
  const hindi = { 'accept-language': 'hi-IN,en;q=0.8' };
  expect((await visit('/privacy', undefined, hindi)).html).toContain('<html lang="hi">');
  expect((await visit('/privacy?lang=en', undefined, hindi)).html).toContain('<html lang="en">');
});

test('no form is answered with a page, and the link that follows hides the number and lasts an hour', async () => {
  const { phone } = await market().person();
  const links = [];
  for (const [path, form] of [
    ['code', { phone }],
    ['code', { phone: '12' }],
    ['confirm', { phone, code: '000000' }],
  ] as const) {
    const sending = {
      method: 'POST',
      body: new URLSearchParams(form),
      redirect: 'manual',
    } as const;
    const { status, headers } = await fetch(`${market().url}/delete-my-data/${path}`, sending);
    expect(status).toBe(303);
    links.push(headers.get('location')!);
  }
  expect(links.join()).not.toContain(phone.slice(3));
  expect((await visit(links[0])).html).toContain(phone);
  await market().advance(HOUR);
  expect((await visit(links[0])).html).not.toContain(phone);
});
