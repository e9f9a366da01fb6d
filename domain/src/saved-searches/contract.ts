// UNWRITTEN
import type { Routes } from '../api/route';

export type SavedSearchRelation = never;

export const savedSearchContract = {} as const satisfies Routes;
