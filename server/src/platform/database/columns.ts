/**
 * Column types that behave the same on SQLite and PostgreSQL. Instants are `bigint` milliseconds and
 * calendar days are `text`, so no driver ever turns one into a Date in the machine's zone.
 */
export type Instant = number;

/** SQLite can't bind a boolean. */
export type Flag = 0 | 1;
export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

export type JsonText = string;
