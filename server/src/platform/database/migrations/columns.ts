import type { ColumnDefinitionBuilder as Column } from 'kysely';

export const primaryKey = (column: Column) => column.primaryKey().notNull();

export const required = (column: Column) => column.notNull();

/** A row that goes when its parent does. */
export const partOf = (parent: string) => (column: Column) =>
  column.notNull().references(`${parent}.id`).onDelete('cascade');

/** A row whose parent can't go until this has been dealt with. */
export const refersTo = (parent: string) => (column: Column) => column.notNull().references(`${parent}.id`);

/** A row that stays, without the link, when its parent goes. */
export const outlives = (parent: string) => (column: Column) =>
  column.references(`${parent}.id`).onDelete('set null');
