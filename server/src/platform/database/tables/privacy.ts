// UNWRITTEN
export type PrivacyTables = Record<never, never>;
