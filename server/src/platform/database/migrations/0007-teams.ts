import { type ColumnDefinitionBuilder as Column, type Kysely, sql } from 'kysely';
import { partOf, primaryKey, required } from './columns';

const SIGNATURE = Array.from({ length: 8 }, (_, index) => `sig${index}`);

const optional = (column: Column) => column;
const startingAs = (value: string | number) => (column: Column) => column.notNull().defaultTo(value);

const CARD_COLUMNS = [
  ['cardSlug', 'text', startingAs('')],
  ['services', 'text', startingAs('[]')],
  ['areaText', 'text', startingAs('')],
  ['words', 'text', startingAs('')],
  ['band', 'integer', optional],
  ...['logoId', 'phone', 'email', 'website', 'outwardCode', 'district'].map(
    (name) => [name, 'text', optional] as const,
  ),
  ...['lat', 'lng', 'x', 'y', 'z'].map((name) => [name, 'double precision', optional] as const),
  ...SIGNATURE.map((name) => [name, 'bigint', startingAs(0)] as const),
] as const;

export async function up(db: Kysely<unknown>): Promise<void> {
  // SQLite adds one column to a statement.
  for (const [name, type, build] of CARD_COLUMNS) {
    await db.schema.alterTable('businesses').addColumn(name, type, build).execute();
  }
  await sql`update businesses set "cardSlug" = id`.execute(db);
  await db.schema.createIndex('businessesBySlug').unique().on('businesses').column('cardSlug').execute();
  await db.schema.createIndex('businessesByLogo').on('businesses').column('logoId').execute();
  for (const [name, leading] of [
    ['businessesByPosition', ['band', 'lng', 'lat', 'createdAt', 'id']],
    ['businessesByDate', ['createdAt', 'id', 'band']],
  ] as const) {
    await db.schema
      .createIndex(name)
      .on('businesses')
      .columns([...leading, 'x', 'y', 'z', ...SIGNATURE])
      .where(sql.ref('band'), 'is not', null)
      .execute();
  }

  await db.schema
    .createTable('teamInvitations')
    .addColumn('id', 'text', primaryKey)
    .addColumn('businessId', 'text', partOf('businesses'))
    .addColumn('email', 'text', required)
    .addColumn('postJobs', 'integer', required)
    .addColumn('manageApplicants', 'integer', required)
    .addColumn('message', 'integer', required)
    .addColumn('editCredentials', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .addUniqueConstraint('oneInvitationEach', ['businessId', 'email'])
    .execute();
  await db.schema.createIndex('teamInvitationsByEmail').on('teamInvitations').column('email').execute();
}
