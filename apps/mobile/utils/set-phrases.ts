import type { Role } from '@water/core';
import { t } from 'i18next';
import { door } from '@/locales/en/door';

type Phrase = keyof typeof door.phrases;

/** A set phrase travels as its English words, so the server, the back office and any program can read it. */
function wordsOf(phrase: Phrase): string {
  return door.phrases[phrase];
}

const byWords = new Map((Object.keys(door.phrases) as Phrase[]).map((it) => [wordsOf(it), it]));

/** A set phrase in the reader's language. Anything else stays as it was written. */
export function inMyLanguage(text: string): string {
  const phrase = byWords.get(text);
  return phrase ? t(`door.phrases.${phrase}`) : text;
}

const OF_ROLE: Partial<Record<Role, Phrase[]>> = {
  driver: ['atGate', 'wait', 'cannotFind', 'late', 'okay'],
  customer: ['wait', 'comingDown', 'ringBell', 'homeNow', 'okay'],
  supplier_staff: ['wait', 'late', 'ringUs', 'okay'],
};

/** What the chat offers this role to send. */
export function phrasesFor(role: Role): string[] {
  return (OF_ROLE[role] ?? []).map(wordsOf);
}

const SETBACKS: Phrase[] = ['nobodyHome', 'cannotFind', 'noCode', 'refused', 'brokeDown'];

/** Why a driver cannot deliver: what is sent, and its label. */
export function setbackChoices(): Record<string, string> {
  return Object.fromEntries(SETBACKS.map(wordsOf).map((words) => [words, inMyLanguage(words)]));
}
