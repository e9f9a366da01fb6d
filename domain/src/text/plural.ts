export const pluralOf = (noun: string) => (noun.endsWith('s') ? `${noun}es` : `${noun}s`);

/** "1 day", "2 days". */
export function plural(count: number, noun: string): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? noun : pluralOf(noun)}`;
}
