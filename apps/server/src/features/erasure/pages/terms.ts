import { type Language, publicPages } from '@water/core';
import html from 'escape-html-template-tag';
import { type Page, texts } from './layout';

/** The operator's own text, in the reader's language where there is one. Each line is a paragraph. */
export function termsPage(lang: Language, given: { terms: string; termsInHindi: string }): Page {
  const written = { en: given.terms, hi: given.termsInHindi };
  const shown = ([lang, 'en', 'hi'] as const).find((language) => written[language]) ?? lang;
  const lines = (written[shown] || texts[lang].noTerms).split(/\s*\n\s*/);
  return {
    title: texts[lang].termsTitle,
    path: publicPages.terms,
    body: html`<section lang="${shown}">${lines.map((line) => html`<p>${line}</p>`)}</section>`,
  };
}
