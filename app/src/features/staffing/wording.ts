import type { SiteBrief } from '@treejobs/domain/staffing/contract';

export const describeSite = ({ address, postcode }: SiteBrief) =>
  [...address.split(/[\n,]/), postcode]
    .map((part) => part.trim())
    .filter(Boolean)
    .join(', ');

export const describePeople = (count: number) => (count === 1 ? '1 person' : `${count} people`);
