import type { Routes } from '../api/route';

// UNWRITTEN
export type PostRelation = never;

export const postContract = {} as const satisfies Routes;
