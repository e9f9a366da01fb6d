import type { Routes } from '../api/route';

// UNWRITTEN
export type ListingRelation = never;

export const listingContract = {} as const satisfies Routes;
