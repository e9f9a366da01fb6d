// UNWRITTEN
export type PackTables = Record<never, never>;
