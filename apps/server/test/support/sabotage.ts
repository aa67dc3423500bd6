/** Makes every change to one order fail, as a bug or a damaged row would. Returns the cure. */
export async function failWritesTo(
  execute: (statement: string) => Promise<unknown>,
  orderId: string,
): Promise<() => Promise<unknown>> {
  await execute(`alter table orders add constraint sabotage check (id <> '${orderId}') not valid`);
  return () => execute('alter table orders drop constraint sabotage');
}
