import type { Routes } from '../api/route';

// UNWRITTEN
export type CpdRelation = never;

export const cpdContract = {} as const satisfies Routes;
