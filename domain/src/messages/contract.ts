import type { Routes } from '../api/route';

// UNWRITTEN
export type MessageRelation = never;

export const messageContract = {} as const satisfies Routes;
