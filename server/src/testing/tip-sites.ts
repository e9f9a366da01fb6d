import type { Member } from './members';

export const A_TIP_SITE = { name: 'Penglais Allotments', postcode: 'SY23 1AA', accepts: ['cleanWoodchip'] };

export function addTipSite({ api }: Pick<Member, 'api'>, fields = {}) {
  return api('POST /tip-sites', { body: { ...A_TIP_SITE, ...fields } });
}
