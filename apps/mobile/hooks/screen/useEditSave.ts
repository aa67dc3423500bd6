import { fieldsOf, startEditing, type Conflict, type Edit } from '@water/core';
import { t } from 'i18next';
import { useState } from 'react';
import { choose } from '@/services/feedback/dialogs';
import { asFailure } from '@/utils/failures';

/** A record's values in words, by the label of each. */
export type Described = Record<string, string>;

function askWhoseToKeep(theirs: Described, mine: Described): Promise<keyof Conflict | undefined> {
  const clashes = Object.keys(theirs).filter((label) => theirs[label] !== mine[label]);
  return choose({
    title: t('common.conflict.title'),
    message: clashes
      .map((label) =>
        t('common.conflict.line', { label, theirs: theirs[label], mine: mine[label] }),
      )
      .join('\n\n'),
    choices: { theirs: t('common.conflict.theirs'), mine: t('common.conflict.mine') },
    cancelLabel: t('common.keepEditing'),
  });
}

/**
 * Saves only what a form changed in the record that it first showed, and asks about a field that
 * someone else has changed too. `send` is a mutation with `edit_conflict` among its `inline` failures.
 * A save resolves with undefined when nothing was saved.
 */
export function useEditSave<Fields extends object, Shown extends object>(
  record: Shown,
  describe: (record: Shown) => Described,
): <Saved>(
  typed: Fields,
  send: (edit: Edit<Fields>) => Promise<{ data?: Saved; error?: unknown }>,
) => Promise<Saved | undefined> {
  const [opened] = useState(record);
  const [save] = useState(() => startEditing<Fields>(opened));
  const inWords = (values: Conflict['mine']): Described =>
    describe({ ...opened, ...fieldsOf(values, opened) });

  return (typed, send) =>
    save(typed, {
      async send(edit) {
        const { data: saved, error } = await send(edit);
        if (saved) return { saved };
        const { conflicts } = asFailure(error);
        if (conflicts) return { conflicts };
        throw error;
      },
      ask: ({ theirs, mine }) => askWhoseToKeep(inWords(theirs), inWords(mine)),
      // The mutation has shown its own failure.
    }).catch(() => undefined);
}
