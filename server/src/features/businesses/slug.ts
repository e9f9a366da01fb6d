import { fold } from '@treejobs/domain/text/fold';

const MAX_LENGTH = 50;

/** The addresses to try for a new business's card, best first. The last holds its id, so is always free. */
export function slugsFor({ id, name }: { id: string; name: string }): string[] {
  const plain = fold(name).replaceAll('&', ' and ');
  const words = plain.match(/[a-z\d]+/g) ?? ['business'];
  const slug = words.join('-').slice(0, MAX_LENGTH).replace(/-$/, '');
  return [slug, `${slug}-${id.slice(0, 4)}`, `${slug}-${id}`];
}
