import { observable } from '@/utils/observable';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Draws the confirming button in red. */
  destructive?: boolean;
}

interface ReasonQuestion extends Question {
  fieldLabel?: string;
  /** Common reasons, offered as chips that fill the field. */
  suggestions?: string[];
}

export interface OpenDialog extends ReasonQuestion {
  id: number;
  needsReason: boolean;
  /** Null is a refusal; a plain confirmation answers with an empty string. */
  answer: (reason: string | null) => void;
}

/** Waiting dialogs, oldest first. `DialogHost` draws the first. */
export const openDialogs = observable<OpenDialog[]>([]);
let lastId = 0;

function ask(question: ReasonQuestion, needsReason: boolean): Promise<string | null> {
  const id = ++lastId;
  return new Promise((resolve) => {
    const answer = (reason: string | null): void => {
      openDialogs.set(openDialogs.get().filter((dialog) => dialog.id !== id));
      resolve(reason);
    };
    openDialogs.set([...openDialogs.get(), { ...question, id, needsReason, answer }]);
  });
}

export async function confirm(question: Question): Promise<boolean> {
  return (await ask(question, false)) !== null;
}

/** Resolves with the typed reason, or null when the user backs out. */
export function askReason(question: ReasonQuestion): Promise<string | null> {
  return ask(question, true);
}

export function dismissDialogs(): void {
  for (const dialog of openDialogs.get()) dialog.answer(null);
}
