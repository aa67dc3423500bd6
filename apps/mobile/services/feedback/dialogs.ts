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

interface ChoiceQuestion<Choice extends string> extends Omit<Question, 'confirmLabel'> {
  /** Each answer's label, the advised one first. */
  choices: Record<Choice, string>;
}

type AnyQuestion = Omit<ReasonQuestion, 'confirmLabel'> &
  ({ confirmLabel: string } | { choices: Record<string, string> });

export type OpenDialog = AnyQuestion & {
  id: number;
  needsReason: boolean;
  /** Null is a refusal; a plain confirmation answers with an empty string. */
  answer: (reason: string | null) => void;
};

/** Waiting dialogs, oldest first. `DialogHost` draws the first. */
export const openDialogs = observable<OpenDialog[]>([]);
let lastId = 0;

function ask(question: AnyQuestion, needsReason: boolean): Promise<string | null> {
  // A second tap can land before the first one's dialog covers the button.
  const isOpen = ({ title, message }: OpenDialog): boolean =>
    title === question.title && message === question.message;
  if (openDialogs.get().some(isOpen)) return Promise.resolve(null);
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

/** Resolves with undefined when the user backs out. */
export async function choose<Choice extends string>(
  question: ChoiceQuestion<Choice>,
): Promise<Choice | undefined> {
  return ((await ask(question, false)) as Choice | null) ?? undefined;
}

export function dismissDialogs(): void {
  for (const dialog of openDialogs.get()) dialog.answer(null);
}
