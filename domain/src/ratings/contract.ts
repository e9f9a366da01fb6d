import type { Routes } from '../api/route';

// UNWRITTEN
export type RatingRelation = never;

export const ratingContract = {} as const satisfies Routes;
