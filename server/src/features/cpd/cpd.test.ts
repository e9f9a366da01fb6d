import { randomUUID } from 'node:crypto';
import { MAX_CPD_ENTRIES } from '@treejobs/domain/cpd/rules';
import { parse } from 'csv-parse/sync';
import { beforeEach, expect, test } from 'vitest';
import { allPages } from '../../testing/jobs';
import { addSubscriber, type Member } from '../../testing/members';
import { refusalOf, serverForFile } from '../../testing/test-server';
import { download } from '../../testing/uploads';

const server = serverForFile();
let climber: Member;
beforeEach(async () => {
  climber = await addSubscriber(server);
});

const log = (fields = {}) =>
  climber.api('POST /cpd', { body: { date: '2027-06-01', hours: 1, topic: 'Rigging', ...fields } });
const edit = ({ id }, body) => climber.api('PATCH /cpd/{id}', { params: { id }, body });
const summary = () => climber.api('GET /cpd/summary');

test('an entry is added as people type it, edited and deleted', async () => {
  const entry = await log({ date: '1/6/27', hours: '1:30', topic: '  Aerial   rescue ' });
  expect(entry).toMatchObject({ date: '2027-06-01', hours: 1.5, topic: 'Aerial rescue', toolboxTalk: false });
  expect(await edit(entry, {})).toEqual(entry);
  expect(await edit(entry, { hours: '20 min', toolboxTalk: true })).toEqual({
    ...entry,
    hours: 0.33,
    toolboxTalk: true,
  });
  await climber.api('DELETE /cpd/{id}', { params: { id: entry.id } });
  expect(await summary()).toMatchObject({ lastYearHours: 0, lastThreeYearsHours: 0 });
});

test.each([
  ['date', '2027-07-02', 'future'],
  ['hours', 0, 'at least a minute'],
  ['hours', -2, 'at least a minute'],
  ['hours', 101, 'up to 100 hours'],
  ['hours', '1.30', 'type 1:30'],
  ['topic', ' ', 'what it was about'],
])('refuses a %s of %j, when adding and when editing', async (field, value, words) => {
  const errors = [{ field, message: expect.stringContaining(words) }];
  expect(await refusalOf(log({ [field]: value }))).toMatchObject({ errors });
  expect(await refusalOf(edit(await log(), { [field]: value }))).toMatchObject({ errors });
});

test('today is today in London', async () => {
  server.setTime('2027-07-01T23:30:00Z');
  expect(await log({ date: '2027-07-02' })).toMatchObject({ date: '2027-07-02' });
});

test('the totals end today, drop a date on its anniversary and are exact to the minute', async () => {
  const hoursOn = { '2026-07-02': 2, '2026-07-01': 4, '2024-07-02': 8, '2024-07-01': 16, '2024-08-01': 32 };
  for (const [date, hours] of Object.entries(hoursOn)) await log({ date, hours });
  for (let talk = 0; talk < 3; talk++) await log({ date: '2027-07-01', hours: '0:20', toolboxTalk: true });
  const other = await addSubscriber(server);
  await other.api('POST /cpd', { body: { date: '2027-07-01', hours: 64, topic: 'Not mine' } });

  const { months, ...totals } = await summary();
  expect(totals).toEqual({ lastYearHours: 3, lastThreeYearsHours: 47 });
  expect(new Set(months.map(({ month }) => month)).size).toBe(36);
  expect(months.filter(({ hours }) => hours > 0)).toEqual([
    { month: '2024-08', hours: 32, toolboxTalkHours: 0 },
    { month: '2026-07', hours: 6, toolboxTalkHours: 0 },
    { month: '2027-07', hours: 1, toolboxTalkHours: 1 },
  ]);
});

test('pages run latest first, and split a busy day without losing an entry', async () => {
  const dates = [
    '2027-03-01',
    '2025-12-31',
    '2027-06-09',
    '2027-03-01',
    '2027-03-01',
    '2027-03-01',
    '2026-01-01',
  ];
  for (const date of dates) await log({ date });
  const read = await allPages((cursor) => climber.api('GET /cpd', { query: { limit: 2, cursor } }));
  expect(read.map(({ date }) => date)).toEqual(dates.sort().reverse());
  expect(new Set(read.map(({ id }) => id)).size).toBe(dates.length);
});

test('only one of two entries takes the last place in a full log', async () => {
  const row = {
    userId: climber.id,
    date: '2027-01-01',
    minutes: 15,
    topic: 'Talk',
    toolboxTalk: 1,
    createdAt: 0,
  };
  const rows = Array.from({ length: MAX_CPD_ENTRIES - 1 }, () => ({ ...row, id: randomUUID() }));
  while (rows.length > 0)
    await server.services.db.insertInto('cpdEntries').values(rows.splice(0, 1000)).execute();
  const outcomes = await Promise.allSettled([log(), log()]);
  expect(outcomes.flatMap(({ reason }) => reason?.problem.code ?? [])).toEqual(['conflict']);
});

test('the export keeps each topic in one cell, as text', async () => {
  await log({ date: '2027-06-03', topic: '=1+1', hours: '0:45', toolboxTalk: true });
  await log({ date: '2027-06-02', topic: 'Rigging, "advanced"' });
  await log({ date: '2027-06-01', topic: '\t@Tŷ Coed' });
  const { bytes, headers } = await download(server, '/api/v1/cpd/export', climber);
  expect(headers['content-type']).toContain('text/csv');
  expect(parse(bytes, { bom: true })).toEqual([
    ['Date', 'Hours', 'Topic', 'Toolbox talk'],
    ['2027-06-03', '0.75', "'=1+1", 'Yes'],
    ['2027-06-02', '1', 'Rigging, "advanced"', 'No'],
    ['2027-06-01', '1', "'@Tŷ Coed", 'No'],
  ]);
});
