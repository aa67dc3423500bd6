import {
  after,
  DAY,
  deletionDays,
  deletionSteps,
  formatPhone,
  INDIA_TIME_ZONE,
  type Language,
  publicPages,
  type Receipt,
} from '@water/core';
import html, { type HtmlSafeString as Html } from 'escape-html-template-tag';
import { bullets, card, link, type Page, texts } from './layout';
import type { Problem, Step } from './steps';
import type { PageText } from './text.en';

export const formPaths = {
  code: `${publicPages.deletion}/code`,
  confirm: `${publicPages.deletion}/confirm`,
};

/** What was typed, and why it was refused. */
interface Entry {
  typed?: string;
  problem?: Problem;
}

const KEYPADS = {
  phone: html`type="tel" autocomplete="tel"`,
  code: html`inputmode="numeric" autocomplete="one-time-code" autofocus`,
  name: html`autocomplete="given-name" autofocus`,
  receipt: html`autocomplete="off" autocapitalize="characters" spellcheck="false"`,
};

function input(text: PageText, name: keyof typeof KEYPADS, { typed = '', problem }: Entry): Html {
  const invalid = problem ? html`aria-invalid="true" aria-describedby="problem"` : '';
  return html`<label for="${name}">${text[name]}</label>
    <input id="${name}" name="${name}" value="${typed}" required ${KEYPADS[name]} ${invalid} />
    ${problem ? html`<p id="problem" class="problem" role="alert">${text.problems[problem]}</p>` : ''}`;
}

function hidden(fields: Record<string, string | undefined>): Html[] {
  return Object.entries(fields).map(
    ([name, value = '']) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}

function formatDay(lang: Language, day: Date): string {
  return day.toLocaleDateString(`${lang}-IN`, { dateStyle: 'long', timeZone: INDIA_TIME_ZONE });
}

/** The choice comes first and has no default, so that Enter later does only what was chosen. */
function phoneForm(lang: Language, { phone, problem, withdraw }: Partial<Step>): Html {
  const text = texts[lang];
  const choice = (isWithdrawal: boolean): Html =>
    html`<label class="choice">
      <input
        type="radio"
        name="withdraw"
        value="${isWithdrawal ? 'yes' : ''}"
        required
        ${withdraw === isWithdrawal ? 'checked' : ''}
      />
      ${isWithdrawal ? text.withdraw : text.confirm}
    </label>`;
  return card(
    text.askTitle,
    html`<form method="post" action="${link(formPaths.code, lang)}">
      <fieldset aria-label="${text.askTitle}">${choice(false)}${choice(true)}</fieldset>
      ${input(text, 'phone', { typed: phone, problem })}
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

export function introPage(lang: Language, now: Date): Page {
  const text = texts[lang];
  const cards = [
    card(
      text.erasedOn(formatDay(lang, after(now, deletionDays.due * DAY))),
      html`<p>${text.delays}</p>
        <small>${text.terms}</small>`,
    ),
    card(text.goesTitle, bullets(Object.values(text.goes))),
    card(text.staysTitle, html`${bullets(text.stays)}<small>${text.downloadHint}</small>`),
    phoneForm(lang, {}),
    receiptForm(lang, {}),
  ];
  return { ...step(text.deletionTitle, html`${cards}`), lead: text.deletionLead };
}

/** Enter presses a form's first button, which is therefore the chosen action. */
function confirmForm(
  lang: Language,
  { phone, code, withdraw }: Step,
  entry: Html,
  other: Html,
): Html {
  const text = texts[lang];
  return html`<form method="post" action="${link(formPaths.confirm, lang)}">
    ${hidden({ phone, withdraw: withdraw ? 'yes' : '', ...(code && { code }) })} ${entry}
    <button class="${withdraw ? 'main' : 'danger'}">
      ${withdraw ? text.withdraw : text.confirm}
    </button>
    ${other}
  </form>`;
}

function codeForm(lang: Language, at: Step): Html {
  const text = texts[lang];
  const resend = html`<button formaction="${link(formPaths.code, lang)}" formnovalidate>
    ${text.resend}
  </button>`;
  const form = confirmForm(lang, at, input(text, 'code', at), resend);
  return card(
    text.codeTitle,
    html`<p>${text.codeSent(formatPhone(at.phone))}</p>
      ${form}`,
  );
}

function nameForm(lang: Language, at: Step): Html {
  const text = texts[lang];
  const notMine = html`<p><small>${text.notMineHint}</small></p>
    <button name="startFresh" value="yes" formnovalidate>${text.notMine}</button>`;
  return card(
    text.nameTitle,
    html`<p>${text.nameLead}</p>
      ${confirmForm(lang, at, input(text, 'name', at), notMine)}`,
  );
}

function freshPage(lang: Language): Html {
  return card(texts[lang].freshTitle, html`<p role="status">${texts[lang].fresh}</p>`);
}

export function stepPage(lang: Language, at: Step): Page {
  const forms = { phone: phoneForm, code: codeForm, name: nameForm, nothing: freshPage };
  return step(texts[lang].deletionTitle, forms[at.asks](lang, at));
}

export function unknownReceiptPage(lang: Language, entry: Entry): Page {
  return step(texts[lang].deletionTitle, receiptForm(lang, entry));
}

export function receiptPage(lang: Language, request: Receipt, now: Date): Page {
  const text = texts[lang];
  const { receipt, status } = request;
  const steps = deletionSteps(request, now).map(({ step: name, at, done }) => {
    const date = formatDay(lang, new Date(at));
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
    status === 'pending' ? phoneForm(lang, { withdraw: true }) : '',
  ];
  return {
    title: text.receiptTitle,
    path: publicPages.receipt,
    query: { receipt },
    body: html`${cards}`,
  };
}
