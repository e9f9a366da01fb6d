// UNWRITTEN
export type ModerationTables = Record<never, never>;
