import { type Language, publicPages } from '@water/core';
import html, { type HtmlSafeString as Html, safe } from 'escape-html-template-tag';
import { en, type PageText } from './text.en';
import { hi } from './text.hi';

export const texts: Record<Language, PageText> = { en, hi };

/** The app's colours and shapes. No script, font or image is fetched. */
export const STYLE = safe(`<style>
*{box-sizing:border-box}
body{margin:0;background:#F9FAFB;color:#1F2937;font:17px/1.5 Mukta,system-ui,sans-serif}
header{padding:8px 0 24px;border-radius:0 0 32px 32px;color:#fff;background:#173A68 linear-gradient(135deg,#1F4F8C,#173A68)}
header>*,main,footer{max-width:640px;margin:0 auto;padding:0 16px}
nav,footer{display:flex;flex-wrap:wrap;gap:0 16px;align-items:center;justify-content:space-between}
nav a,footer a{display:inline-block;min-width:44px;padding:10px 0}
header a{color:#fff}header p{color:#DCE8F8}a{color:#1F4F8C}footer{padding-bottom:16px}
h1{font-size:28px;line-height:1.3}h2{margin:0 0 8px;font-size:20px;color:#1F4F8C}
section{margin:16px 0;padding:16px;border-radius:16px;background:#fff;box-shadow:0 2px 10px #173A6814;overflow-wrap:anywhere}
section p{margin:8px 0}ul,ol{margin:0;padding-left:22px}li{margin:6px 0}li::marker{color:#1F4F8C;font-weight:700}
small{display:block;font-size:15px;color:#5B6472}label{display:block;font-weight:600}
input,button,.button{display:block;width:100%;min-height:52px;margin-top:8px;padding:12px 16px;border:1px solid #868E9C;border-radius:16px;font:inherit}
button,.button{margin-top:12px;border:0;background:#EAF1FB;color:#1F4F8C;font-weight:700;text-align:center;text-decoration:none;cursor:pointer}
button:active,.button:active{opacity:.7}:focus-visible{outline:3px solid #3D73BD;outline-offset:2px}
fieldset{margin:0 0 8px;padding:0;border:0}.choice{display:flex;gap:12px;align-items:center;min-height:44px;font-weight:400}.choice input{flex:none;width:24px;min-height:24px;margin:0;accent-color:#1F4F8C}
.main{background:#FFD700}.danger{background:#B91C1C;color:#fff}
.problem{padding:12px;border-radius:16px;background:#FEE7E7;color:#B91C1C}
.receipt{font:700 22px ui-monospace,monospace;color:#1F4F8C}
.status{padding:4px 12px;border-radius:999px;background:#F3F4F6;color:#4B5563;font-weight:700}
.pending{background:#FEF3C7;color:#92400E}.completed{background:#DFF7EC;color:#047857}
.steps{padding:0 0 0 11px;list-style:none}.steps li{position:relative;margin:0;padding:0 0 16px 24px;border-left:2px solid #E5E7EB}
.steps li:last-child{padding-bottom:0;border-color:transparent}
.steps li::before{content:"";position:absolute;left:-13px;width:24px;height:24px;border:2px solid #868E9C;border-radius:50%;box-sizing:border-box;background:#fff}
.steps .done::before{border:7px solid #1F4F8C}
</style>`);

export interface Page {
  title: string;
  lead?: string;
  /** Where the link to the other language goes. */
  path: string;
  query?: Record<string, string>;
  body: Html;
}

export function link(path: string, lang: Language, query: Record<string, string> = {}): string {
  return `${path}?${new URLSearchParams({ ...query, lang })}`;
}

export function card(title: string, content: Html): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function bullets(lines: string[]): Html {
  return html`<ul>
    ${lines.map((line) => html`<li>${line}</li>`)}
  </ul>`;
}

export function renderPage(lang: Language, { title, lead, path, query, body }: Page): string {
  const text = texts[lang];
  const other = lang === 'en' ? 'hi' : 'en';
  return html`<!doctype html>
    <html lang="${lang}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · ${text.appName}</title>
        ${STYLE}
      </head>
      <body>
        <header>
          <nav>
            <b>${text.appName}</b>
            <a lang="${other}" href="${link(path, other, query)}">${text.otherLanguage}</a>
          </nav>
          <h1>${title}</h1>
          ${lead ? html`<p>${lead}</p>` : ''}
        </header>
        <main>${body}</main>
        <footer>
          <a href="${link(publicPages.terms, lang)}">${text.termsTitle}</a>
          <a href="${link(publicPages.privacy, lang)}">${text.privacyTitle}</a>
          <a href="${link(publicPages.deletion, lang)}">${text.deletionTitle}</a>
        </footer>
      </body>
    </html>`.toString();
}
