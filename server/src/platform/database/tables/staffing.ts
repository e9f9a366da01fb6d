// UNWRITTEN
export type StaffingTables = Record<never, never>;
