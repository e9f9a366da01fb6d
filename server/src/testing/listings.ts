import type { Member } from './members';

export const A_LISTING = {
  category: 'chipper',
  mode: 'hire',
  title: 'Six-inch towed chipper',
  description: 'New blades in May.',
  pricePence: 9500,
  priceUnit: 'day',
  postcode: 'SY23 1AA',
};

export function postListing({ api }: Pick<Member, 'api'>, fields = {}) {
  return api('POST /listings', { body: { ...A_LISTING, ...fields } });
}
