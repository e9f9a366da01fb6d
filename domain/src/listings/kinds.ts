export const KIT_CATEGORIES = {
  chipper: 'Chipper',
  tipper: 'Tipper',
  stumpGrinder: 'Stump grinder',
  chainsaw: 'Chainsaw',
  climbingKit: 'Climbing kit',
  other: 'Other kit',
} as const;
export type KitCategory = keyof typeof KIT_CATEGORIES;

export const LISTING_MODES = { hire: 'For hire', sale: 'For sale' } as const;
export type ListingMode = keyof typeof LISTING_MODES;

export const PRICE_UNITS = { day: 'a day', week: 'a week', total: 'to buy' } as const;
export type PriceUnit = keyof typeof PRICE_UNITS;

export const LISTING_STATUSES = { active: 'Listed', withdrawn: 'Withdrawn' } as const;
export type ListingStatus = keyof typeof LISTING_STATUSES;

export const LISTING_LIMITS = { photos: 8, activeEach: 200 } as const;
