/** Where each named column is, if this row is a header that has them all. Ignores case, spaces and underscores. */
export function findColumns<Name extends string>(
  row: string[],
  headings: Record<Name, RegExp>,
): Record<Name, number> | undefined {
  const cells = row.map((cell) => cell.toLowerCase().replace(/[^a-z\d]/g, ''));
  const found = Object.entries<RegExp>(headings).map(
    ([name, heading]) => [name, cells.findIndex((cell) => heading.test(cell))] as const,
  );
  return found.every(([, index]) => index >= 0)
    ? (Object.fromEntries(found) as Record<Name, number>)
    : undefined;
}

export const isBlankRow = (row: string[]) => row.every((cell) => cell.trim() === '');
