import { compactDigits } from '@water/core';

export interface Contact {
  kind: 'call' | 'mail' | 'visit';
  /** As the operator wrote it. */
  text: string;
  url: string;
}

const CONTACTS =
  /(https?:\/\/\S*[^\s.,;)])|([\w.+-]+@[\w-]+(?:\.[\w-]+)+)|(\+?\d(?:[ ()-]{0,2}\d){9,12})(?!\d)/g;

/** The phone numbers, mail addresses and links in a line of free text. */
export function contactsIn(line: string): Contact[] {
  return Array.from(line.matchAll(CONTACTS), ([text, link, mail]): Contact => {
    if (link) return { kind: 'visit', text, url: link };
    if (mail) return { kind: 'mail', text, url: `mailto:${mail}` };
    return { kind: 'call', text, url: `tel:${compactDigits(text).replace(/[()]/g, '')}` };
  });
}
