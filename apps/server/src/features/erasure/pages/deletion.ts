import {
  deletionSteps,
  formatPhone,
  INDIA_TIME_ZONE,
  type Language,
  publicPages,
  type Receipt,
} from '@water/core';
import html, { type HtmlSafeString as Html } from 'escape-html-template-tag';
import { bullets, card, link, type Page, texts } from './layout';
import type { PageText } from './text.en';

export const formPaths = {
  code: `${publicPages.deletion}/code`,
  confirm: `${publicPages.deletion}/confirm`,
};

export type Problem = keyof PageText['problems'];

/** What was typed, and why it was refused. */
export interface Entry {
  typed?: string;
  problem?: Problem;
}

const KEYPADS = {
  phone: html`type="tel" autocomplete="tel"`,
  code: html`inputmode="numeric" autocomplete="one-time-code" autofocus`,
  receipt: html`autocomplete="off" autocapitalize="characters" spellcheck="false"`,
};

function input(text: PageText, name: keyof typeof KEYPADS, { typed = '', problem }: Entry): Html {
  const invalid = problem ? html`aria-invalid="true" aria-describedby="problem"` : '';
  return html`<label for="${name}">${text[name]}</label>
    <input id="${name}" name="${name}" value="${typed}" required ${KEYPADS[name]} ${invalid} />
    ${problem ? html`<p id="problem" class="problem" role="alert">${text.problems[problem]}</p>` : ''}`;
}

function phoneForm(lang: Language, entry: Entry): Html {
  const text = texts[lang];
  return card(
    text.askTitle,
    html`<form method="post" action="${link(formPaths.code, lang)}">
      ${input(text, 'phone', entry)}
      <button class="main">${text.sendCode}</button>
    </form>`,
  );
}

function receiptForm(lang: Language, entry: Entry): Html {
  const text = texts[lang];
  return card(
    text.checkTitle,
    html`<form action="${publicPages.receipt}">
      <input type="hidden" name="lang" value="${lang}" />
      ${input(text, 'receipt', entry)}
      <button>${text.check}</button>
    </form>`,
  );
}

function step(title: string, body: Html): Page {
  return { title, path: publicPages.deletion, body };
}

export function introPage(lang: Language): Page {
  const text = texts[lang];
  const cards = [
    card(
      text.whenTitle,
      html`<ol>
        ${text.when.map((line) => html`<li>${line}</li>`)}
      </ol>`,
    ),
    card(text.goesTitle, bullets(Object.values(text.goes))),
    card(text.staysTitle, html`${bullets(text.stays)}<small>${text.downloadHint}</small>`),
    phoneForm(lang, {}),
    receiptForm(lang, {}),
  ];
  return { ...step(text.deletionTitle, html`${cards}`), lead: text.deletionLead };
}

export function phonePage(lang: Language, entry: Entry): Page {
  return step(texts[lang].deletionTitle, phoneForm(lang, entry));
}

export function codePage(lang: Language, phone: string, problem?: Problem): Page {
  const text = texts[lang];
  const form = html`<p>${text.codeSent(formatPhone(phone))}</p>
    <form method="post" action="${link(formPaths.confirm, lang)}">
      <input type="hidden" name="phone" value="${phone}" />
      ${input(text, 'code', { problem })}
      <button class="danger">${text.confirm}</button>
      <button formaction="${link(formPaths.code, lang)}" formnovalidate>${text.resend}</button>
      <p><small>${text.withdrawHint}</small></p>
      <button name="withdraw" value="yes">${text.withdraw}</button>
    </form>`;
  return step(text.deletionTitle, card(text.codeTitle, form));
}

export function unknownReceiptPage(lang: Language, entry: Entry): Page {
  return step(texts[lang].deletionTitle, receiptForm(lang, entry));
}

export function receiptPage(lang: Language, request: Receipt, now: Date): Page {
  const text = texts[lang];
  const { receipt, status } = request;
  const dates = new Intl.DateTimeFormat(`${lang}-IN`, {
    dateStyle: 'long',
    timeZone: INDIA_TIME_ZONE,
  });
  const steps = deletionSteps(request, now).map(({ step: name, at, done }) => {
    const date = dates.format(new Date(at));
    return html`<li class="${done ? 'done' : ''}">
      <b>${text.steps[name]}</b><small>${done ? `${date} · ${text.done}` : date}</small>
    </li>`;
  });
  const summary = html`<p class="receipt">${receipt}</p>
    <p><span class="status ${status}" role="status">${text.statuses[status]}</span></p>
    <small>${text.keepReceipt}</small>`;
  const cards = [
    card(text.receipt, summary),
    card(
      text.whenTitle,
      html`<ol class="steps">
        ${steps}
      </ol>`,
    ),
    status === 'pending' ? phoneForm(lang, {}) : '',
  ];
  return {
    title: text.receiptTitle,
    path: publicPages.receipt,
    query: { receipt },
    body: html`${cards}`,
  };
}
