/** Values by field. The days of `hours` count as fields of their own, such as `hours.mon`. */
export type FieldValues = Record<string, unknown>;

/** The fields that a user changed, and in `was` the value that they saw in each. */
export type Edit<Fields> = Partial<Fields> & { was?: FieldValues };

const EDITED_BY_PART = ['hours'];

/** Equal as JSON, whatever the order of keys. */
function isSame(one: unknown, other: unknown): boolean {
  const inOrder = (_key: string, value: unknown): unknown =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
      : value;
  return JSON.stringify(one ?? null, inOrder) === JSON.stringify(other ?? null, inOrder);
}

function valuesOf(fields: object): FieldValues {
  return Object.fromEntries(
    Object.entries(fields).flatMap(([name, value]: [string, unknown]) => {
      if (value === undefined) return [];
      if (!EDITED_BY_PART.includes(name)) return [[name, value]];
      return Object.entries(value as object).map(([part, each]) => [`${name}.${part}`, each]);
    }),
  );
}

/** The fields that `values` touches, each whole: the parts that it does not name come from `base`. */
export function fieldsOf<Fields>(values: FieldValues, base: object): Partial<Fields> {
  const fields: FieldValues = {};
  for (const [path, value] of Object.entries(values)) {
    const [name = path, part] = path.split('.');
    const whole = (fields[name] ?? Reflect.get(base, name)) as object;
    fields[name] = part ? { ...whole, [part]: value } : value;
  }
  return fields as Partial<Fields>;
}

function only(values: FieldValues, keep: (path: string, value: unknown) => boolean): FieldValues {
  return Object.fromEntries(Object.entries(values).filter(([path, value]) => keep(path, value)));
}

function pick(values: FieldValues, paths: FieldValues): FieldValues {
  return Object.fromEntries(Object.keys(paths).map((path) => [path, values[path] ?? null]));
}

/**
 * What an edit changes in the `current` record. `conflicts` holds the current value of each field
 * that both this edit and someone else have changed, to different values.
 */
export function mergeEdit<Fields extends object>(
  current: object,
  { was = {}, ...fields }: Fields & { was?: FieldValues },
): { changes: Partial<Omit<Fields, 'was'>>; conflicts: FieldValues } {
  const now = valuesOf(current);
  const changed = only(
    valuesOf(fields),
    (path, value) => !isSame(value, now[path]) && !(path in was && isSame(value, was[path])),
  );
  const contested = only(changed, (path) => path in was && !isSame(was[path], now[path]));
  return { changes: fieldsOf(changed, current), conflicts: pick(now, contested) };
}

export interface Conflict {
  /** The record's values now, and this user's, for the same fields. */
  theirs: FieldValues;
  mine: FieldValues;
}

export interface EditChannel<Fields, Saved> {
  /** Resolves with the saved record or an `edit_conflict`'s values, and rejects on any other failure. */
  send(edit: Edit<Fields>): Promise<{ saved: Saved } | { conflicts: FieldValues }>;
  /** Whose values to keep; undefined goes back to the form. */
  ask(conflict: Conflict): Promise<keyof Conflict | undefined>;
}

/** Resolves with undefined if the user went back to the form. */
export type SaveEdits<Fields> = <Saved>(
  typed: Fields,
  channel: EditChannel<Fields, Saved>,
) => Promise<Saved | undefined>;

/**
 * The saving of one open form. `opened` is the record that filled it, and `shown` what it would
 * save untouched, where filling it rounded something.
 */
export function startEditing<Fields extends object>(
  opened: object,
  shown: object = opened,
): SaveEdits<Fields> {
  const [seen, untouched] = [valuesOf(opened), valuesOf(shown)];
  // Earlier saves of this form. One that failed may have been applied, with only its reply lost.
  const earlier: FieldValues[] = [];
  const wasSent = (path: string, value: unknown): boolean =>
    earlier.some((sent) => path in sent && isSame(sent[path], value));

  return async (typed, { send, ask }) => {
    const values = valuesOf(typed);
    const changed = only(values, (path, value) => !isSame(value, untouched[path]));
    const lastSent = Object.assign({}, ...earlier) as FieldValues;
    const takenBack = only(lastSent, (path) => !(path in changed));
    const mine = { ...changed, ...pick(seen, takenBack) };
    const was = { ...pick(seen, changed), ...takenBack };

    for (;;) {
      const fields = fieldsOf<Fields>(mine, opened);
      const edit = { ...fields, was: { ...pick(seen, valuesOf(fields)), ...was } };
      const outcome = await send(edit).catch((failure: unknown) => {
        earlier.push(changed);
        throw failure;
      });
      if ('saved' in outcome) {
        earlier.push(changed);
        return outcome.saved;
      }
      const theirs = only(outcome.conflicts, (path, value) => !wasSent(path, value));
      const isContested = Object.keys(theirs).length > 0;
      const keep = isContested ? await ask({ theirs, mine: pick(mine, theirs) }) : 'mine';
      if (!keep) return undefined;
      Object.assign(was, outcome.conflicts);
      if (keep === 'theirs') Object.assign(mine, theirs);
    }
  };
}
