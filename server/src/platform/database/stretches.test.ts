import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/test-server';
import { stretchesOf } from './stretches';

const server = serverForFile();

test.each(['asc', 'desc'] as const)(
  '%s stretches hold every row once, keep ties together and give way',
  async (direction) => {
    const { db } = server.services;
    const times = [1, 2, 3, 3, 3, 3, 4, 5, 6, 7, 7];
    await db
      .insertInto('voidedOrders')
      .values(times.map((createdAt, id) => ({ id: String(id), createdAt })))
      .execute();

    const found: (number[] | 'another request')[] = [];
    for await (const within of stretchesOf(db, 'voidedOrders', 'createdAt', 3, direction)) {
      const rows = await db
        .deleteFrom('voidedOrders')
        .where(within('createdAt'))
        .returning('createdAt')
        .execute();
      found.push(rows.map(({ createdAt }) => createdAt).sort());
      if (found.length === 1) setImmediate(() => found.push('another request'));
    }
    expect(found).toEqual(
      direction === 'asc'
        ? [[1, 2, 3, 3, 3, 3], 'another request', [4, 5, 6], [7, 7]]
        : [[6, 7, 7], 'another request', [3, 3, 3, 3, 4, 5], [1, 2]],
    );
  },
);
