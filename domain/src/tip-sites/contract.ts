import type { Routes } from '../api/route';

// UNWRITTEN
export type TipSiteRelation = never;

export const tipSiteContract = {} as const satisfies Routes;
