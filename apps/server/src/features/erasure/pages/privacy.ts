import { type Language, publicPages, type ServiceInfo } from '@water/core';
import html from 'escape-html-template-tag';
import { bullets, card, link, type Page, texts } from './layout';

type Operator = Pick<ServiceInfo, 'operatorName' | 'grievanceContact'>;

export function privacyPage(lang: Language, { operatorName, grievanceContact }: Operator): Page {
  const text = texts[lang];
  const contact = [operatorName, grievanceContact]
    .filter(Boolean)
    .map((line) => html`<p>${line}</p>`);
  const choices = html`<p>${text.choices}</p>
    <a class="button" href="${link(publicPages.deletion, lang)}">${text.deletionTitle}</a>`;
  const cards = [
    ...Object.entries(text.privacy).map(([title, lines]) => card(title, bullets(lines))),
    card(text.choicesTitle, choices),
    card(text.staysTitle, bullets(text.stays)),
    contact.length > 0 ? card(text.contactTitle, html`${contact}`) : '',
  ];
  return {
    title: text.privacyTitle,
    lead: text.privacyLead,
    path: publicPages.privacy,
    body: html`${cards}`,
  };
}
