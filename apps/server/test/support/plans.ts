import { Client } from 'pg';
import { vi } from 'vitest';

export interface Statement {
  text: string;
  values: unknown[];
}

export interface PlanStep {
  'Node Type': string;
  'Relation Name'?: string;
  Alias?: string;
  'Index Name'?: string;
  'Index Cond'?: string;
  Plans?: PlanStep[];
}

/** What a server in this process sends to PostgreSQL about `table` while `work` runs. */
export async function statementsOn(table: string, work: () => Promise<unknown>) {
  const spy = vi.spyOn(Client.prototype, 'query');
  try {
    await work();
    return (spy.mock.calls as unknown as [{ text?: string }, unknown[]][])
      .map(([{ text = '' }, values]): Statement => ({ text, values }))
      .filter(({ text }) => text.includes(`"${table}"`));
  } finally {
    spy.mockRestore();
  }
}

const flatten = (step: PlanStep): PlanStep[] => [step, ...(step.Plans ?? []).flatMap(flatten)];

export async function planOf(databaseUrl: string, { text, values }: Statement) {
  const client = new Client(databaseUrl);
  await client.connect();
  const { rows } = await client
    .query(`explain (format json) ${text}`, values)
    .finally(() => client.end());
  return flatten(rows[0]['QUERY PLAN'][0].Plan);
}
