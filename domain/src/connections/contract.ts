import type { Routes } from '../api/route';

// UNWRITTEN
export type ConnectionRelation = never;

export const connectionContract = {} as const satisfies Routes;
