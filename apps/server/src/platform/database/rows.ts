/** The row of a statement that always gives one, such as an insert. */
export function only<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected a row');
  return row;
}
