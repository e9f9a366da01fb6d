import { type ColumnDefinitionBuilder as Column, type Kysely, sql } from 'kysely';
import { outlives, partOf, primaryKey, required } from './columns';
import { SIGNATURE } from './search-columns';

const goesWith = (parent: string) => (column: Column) =>
  column.references(`${parent}.id`).onDelete('cascade');

const INDEXES = [
  ['blocksByBlocked', 'blocks', ['blockedId', 'blockerId']],
  ['blocksByBusiness', 'blocks', ['businessId', 'blockerId']],
  ['reportsByStatus', 'reports', ['status', 'createdAt', 'id']],
  ['reportsByTarget', 'reports', ['kind', 'targetId', 'status']],
  ['reportsByReporter', 'reports', ['reporterId']],
  ['reportsByAuthor', 'reports', ['authorId']],
  ['reportsByBusiness', 'reports', ['businessId']],
  ['reportPhotosByPhoto', 'reportPhotos', ['photoId']],
  ['takeDownsByAuthor', 'takeDowns', ['authorId']],
  ['takeDownsByBusiness', 'takeDowns', ['businessId']],
  ['takeDownsByCause', 'takeDowns', ['causeId']],
  ['adminActionsByDate', 'adminActions', ['createdAt', 'id']],
  ['adminActionsByAdmin', 'adminActions', ['adminId']],
  ['adminActionsByUser', 'adminActions', ['userId']],
  ['adminActionsByBusiness', 'adminActions', ['businessId']],
] as const;

async function createBlocks(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('blocks')
    .addColumn('id', 'text', primaryKey)
    .addColumn('blockerId', 'text', partOf('users'))
    .addColumn('blockedId', 'text', goesWith('users'))
    .addColumn('businessId', 'text', goesWith('businesses'))
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('oneBlockPerPerson', ['blockerId', 'blockedId'])
    .addUniqueConstraint('oneBlockPerBusiness', ['blockerId', 'businessId'])
    .addCheckConstraint('blockHasOneSubject', sql`("blockedId" is null) <> ("businessId" is null)`)
    .execute();
}

async function createReports(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('reports')
    .addColumn('id', 'text', primaryKey)
    .addColumn('kind', 'text', required)
    .addColumn('targetId', 'text', required)
    .addColumn('reporterId', 'text', partOf('users'))
    .addColumn('authorId', 'text', goesWith('users'))
    .addColumn('businessId', 'text', goesWith('businesses'))
    .addColumn('reason', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('closedAt', 'bigint')
    .addColumn('note', 'text', required)
    .addColumn('snapshot', 'text', required)
    .execute();
  await db.schema
    .createIndex('oneOpenReportEach')
    .unique()
    .on('reports')
    .columns(['reporterId', 'kind', 'targetId'])
    .where(sql.ref('status'), '=', 'open')
    .execute();
  await db.schema
    .createTable('reportPhotos')
    .addColumn('reportId', 'text', partOf('reports'))
    .addColumn('position', 'integer', required)
    .addColumn('photoId', 'text', partOf('media'))
    .addPrimaryKeyConstraint('reportPhotosInOrder', ['reportId', 'position'])
    .execute();
}

async function createAdministration(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('administrators')
    .addColumn('userId', 'text', (column) => partOf('users')(column).primaryKey())
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema
    .createTable('takeDowns')
    .addColumn('id', 'text', primaryKey)
    .addColumn('kind', 'text', required)
    .addColumn('targetId', 'text', required)
    .addColumn('authorId', 'text', goesWith('users'))
    .addColumn('businessId', 'text', goesWith('businesses'))
    .addColumn('causeId', 'text', outlives('takeDowns'))
    .addColumn('wasListed', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('excerpt', 'text', required)
    .addColumn('reason', 'text', required)
    .addUniqueConstraint('oneTakeDownEach', ['kind', 'targetId'])
    .execute();
  await db.schema
    .createTable('adminActions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('adminId', 'text', outlives('users'))
    .addColumn('action', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('targetId', 'text')
    .addColumn('userId', 'text', outlives('users'))
    .addColumn('businessId', 'text', outlives('businesses'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('note', 'text', required)
    .execute();
}

/** The indexes are rebuilt around the flag, so that averages and searches still read no rows. */
async function addFlags(db: Kysely<unknown>): Promise<void> {
  for (const table of ['posts', 'messages', 'ratings', 'tipSites']) {
    await db.schema
      .alterTable(table)
      .addColumn('isTakenDown', 'integer', (column) => column.notNull().defaultTo(0))
      .execute();
  }
  await db.schema.dropIndex('ratingsByRatee').execute();
  await db.schema
    .createIndex('ratingsByRatee')
    .on('ratings')
    .columns(['rateeId', 'isTakenDown', 'createdAt', 'id', 'stars'])
    .execute();
  for (const [name, leading] of [
    ['tipSitesByPosition', ['band', 'lng', 'lat', 'createdAt', 'id']],
    ['tipSitesByDate', ['createdAt', 'id']],
  ] as const) {
    await db.schema.dropIndex(name).execute();
    await db.schema
      .createIndex(name)
      .on('tipSites')
      .columns([...leading, 'x', 'y', 'z', 'accepts', ...SIGNATURE])
      .where(sql.ref('isTakenDown'), '=', 0)
      .execute();
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createBlocks(db);
  await createReports(db);
  await createAdministration(db);
  await addFlags(db);
  for (const [name, table, columns] of INDEXES) {
    await db.schema
      .createIndex(name)
      .on(table)
      .columns([...columns])
      .execute();
  }
}
