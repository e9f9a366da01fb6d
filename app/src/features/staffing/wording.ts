import { formatPostcode, parsePostcode } from '@treejobs/domain/postcodes/shape';
import type { SiteBrief } from '@treejobs/domain/staffing/contract';

export const describeSite = ({ address, postcode }: SiteBrief) =>
  [...address.split(/[\n,]/), postcode]
    .map((part) => part.trim())
    .filter(Boolean)
    .join(', ');

export function isAtPostcode(brief: SiteBrief, typed: string): boolean {
  const postcode = parsePostcode(typed);
  return postcode !== undefined && formatPostcode(postcode) === brief.postcode;
}

export const describePeople = (count: number) => (count === 1 ? '1 person' : `${count} people`);
