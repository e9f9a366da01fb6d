import type { Routes } from '../api/route';

// UNWRITTEN
export type DirectoryRelation = never;

export const directoryContract = {} as const satisfies Routes;
