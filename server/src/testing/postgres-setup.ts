import pg from 'pg';
import type { TestProject } from 'vitest/node';
import { openDatabase } from '../platform/database/database';
import { createLog } from '../platform/log';
import { startPostgresCluster } from './postgres-cluster';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl?: string;
  }
}

/** Test servers copy this database, which is quicker than migrating one each. */
export const MIGRATED = 'migrated';

export default async function setup(project: TestProject) {
  const cluster = await startPostgresCluster();
  const admin = new pg.Client(cluster.url);
  await admin.connect();
  await admin.query(`create database ${MIGRATED}`).finally(() => admin.end());
  const place = { databaseUrl: new URL(`/${MIGRATED}`, cluster.url).href, dataDir: '' };
  await (await openDatabase(place, createLog(process.stderr))).destroy();
  project.provide('postgresUrl', cluster.url);
  return cluster.stop;
}
