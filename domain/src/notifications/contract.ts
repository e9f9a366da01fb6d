import type { Routes } from '../api/route';

// UNWRITTEN
export type NotificationRelation = never;

export const notificationContract = {} as const satisfies Routes;
