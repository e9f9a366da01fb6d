/** Spoils a valid request to every route, one part at a time. `SEED` gives another run, and `ROUTE` a part of one. */
import { contract } from '@treejobs/domain/api/contract';
import { expect, test } from 'vitest';
import { startPostgresCluster } from '../server/src/testing/postgres-cluster';
import { badPictures, badSheets } from './bad-input/files';
import { isSuccess, runFrames, runScenes } from './bad-input/run';
import { OUTSIDE_THE_CONTRACT, sceneOf, withPrefix } from './bad-input/scenes';
import { spoilersFor } from './bad-input/spoil';
import { startTarget } from './bad-input/target';
import { SEED } from './bad-input/values';
import { report } from './support/figures';

const accessCases = import.meta.glob('../server/src/testing/access/features/*.ts', {
  eager: true,
  import: 'cases',
});
const scenes = Object.values(accessCases)
  .flatMap(Object.entries)
  .flatMap(([key, entry]) => [entry].flat().map((one) => sceneOf(key, one)))
  .concat(OUTSIDE_THE_CONTRACT);

const SOCKET_FAILURES = [1006, 1011];
const isFailure = ({ kind, status }) =>
  kind === 'frame' ? SOCKET_FAILURES.includes(status) : status === 0 || status >= 500;
const inALine = ({ what, status, gist }) => `${what} -> ${status} ${gist.slice(0, 200)}`;

function filesFor({ key, about }) {
  if (key.endsWith('/imports/sheets')) return badSheets();
  // A document is converted as a scan is.
  return key.endsWith('/media') && about !== 'a document' ? badPictures() : {};
}

async function plan() {
  const planned = [];
  for (const scene of scenes.filter(({ key }) => new RegExp(process.env.ROUTE ?? '').test(key))) {
    planned.push({ ...scene, spoilers: spoilersFor(scene.key, scene.route, await filesFor(scene)) });
  }
  return planned;
}

async function runAll(planned, databaseUrl?: string) {
  const { server, running, peakMegabytes } = await startTarget(databaseUrl);
  const withLog = (cause) =>
    Promise.reject(new Error(`The server's log ends: ${running.log.slice(-3000)}`, { cause }));
  const outcomes = [...(await runScenes(server, planned).catch(withLog)), ...(await runFrames(server))];
  const peak = peakMegabytes();
  expect(await running.signal('SIGTERM')).toBe(0);
  // A task that fails on what was let in answers nobody, but it does log.
  const errors = running.log.split('\n').filter((line) => /"level":("error"|"fatal"|[56]0)/.test(line));
  return { outcomes, peak, errors };
}

function figuresOf({ outcomes, peak }) {
  const count = (kind, holds = (_) => true) =>
    outcomes.filter((one) => one.kind === kind && holds(one)).length;
  return {
    'valid requests': count('valid'),
    'spoilt requests': count('spoilt'),
    'of those, accepted': count('spoilt', isSuccess),
    'refused as invalid': count('spoilt', ({ status }) => status === 422),
    'reads afterwards': count('read'),
    'socket frames': count('frame'),
    'slowest answer, ms': Math.round(Math.max(...outcomes.map(({ ms = 0 }) => ms))),
    'peak memory, MB': peak,
  };
}

test('bad input gets no 5xx, crashes nothing, and is answered alike by both databases', async ({
  onTestFinished,
}) => {
  expect(scenes.map(({ key }) => key)).toEqual(expect.arrayContaining(Object.keys(contract).map(withPrefix)));
  const [cluster, planned] = await Promise.all([startPostgresCluster(), plan()]);
  onTestFinished(cluster.stop);
  const [sqlite, postgres] = await Promise.all([runAll(planned), runAll(planned, cluster.url)]);
  const routes = new Set(planned.map(({ key }) => key)).size;
  report(`Bad input to ${routes} routes, seed ${SEED}`, {
    SQLite: figuresOf(sqlite),
    PostgreSQL: figuresOf(postgres),
  });

  for (const { outcomes, errors } of [sqlite, postgres]) {
    const unreached = outcomes.filter((one) => one.kind === 'valid' && !isSuccess(one));
    expect.soft(unreached.map(inALine), 'never reached').toEqual([]);
    expect.soft(outcomes.filter(isFailure).map(inALine), 'failed').toEqual([]);
    expect.soft(errors, 'logged').toEqual([]);
  }
  const answersOf = ({ outcomes }) =>
    new Set(outcomes.map(({ what, status, gist }) => `${what} -> ${status} ${gist}`));
  const [onSqlite, onPostgres] = [answersOf(sqlite), answersOf(postgres)];
  const onlyIn = (these, those) => [...these].filter((answer) => !those.has(answer));
  expect(onlyIn(onPostgres, onSqlite)).toEqual(onlyIn(onSqlite, onPostgres));
});
