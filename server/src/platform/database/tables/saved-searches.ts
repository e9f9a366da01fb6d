// UNWRITTEN
export type SavedSearchTables = Record<never, never>;
