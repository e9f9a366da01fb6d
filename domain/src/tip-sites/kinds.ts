export const SITE_STATES = { open: 'Still taking loads', closed: 'Closed' } as const;
export type SiteState = keyof typeof SITE_STATES;

/** Everything that a member can correct. */
export const SITE_FACTS = {
  name: 'Name',
  address: 'Address',
  postcode: 'Postcode',
  accepts: 'Takes',
  notes: 'Opening notes',
  fee: 'Fee',
} as const;
export type SiteFact = keyof typeof SITE_FACTS;

/** For each member, in any 24 hours. `changes` counts sites added and corrected. */
export const SITE_LIMITS = { changes: 30, confirmations: 100 } as const;
