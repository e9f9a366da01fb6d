import { expect, test } from 'vitest';
import { readSchema } from '../../testing/privacy';
import { MEDIA_COLUMNS } from '../media/unused';
import { HOLDINGS } from './holdings';

test('export and deletion account for every table, and for every reference to a person or a business', async () => {
  const { tables, references } = await readSchema();
  expect(Object.keys(HOLDINGS).sort()).toEqual(tables.sort());

  const toParties = references.filter(({ parent }) => parent === 'users' || parent === 'businesses');
  expect(toParties).toContainEqual({ table: 'sessions', column: 'userId', parent: 'users' });
  expect(toParties.filter(({ table, column }) => !HOLDINGS[table].erased?.[column])).toEqual([]);
});

test('every reference to an upload keeps it from being swept', async () => {
  const uses = (await readSchema()).references
    .filter(({ table, parent }) => parent === 'media' && table !== 'unusedUploads')
    .map(({ table, column }) => [table, column]);
  expect(uses).toContainEqual(['credentials', 'scanId']);
  expect(MEDIA_COLUMNS).toEqual(expect.arrayContaining(uses));
});
