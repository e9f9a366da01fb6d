import type { Routes } from '../api/route';

// UNWRITTEN
export type TeamRelation = never;

export const teamContract = {} as const satisfies Routes;
