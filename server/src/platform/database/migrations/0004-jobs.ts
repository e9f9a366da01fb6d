import { type Kysely, sql } from 'kysely';
import { partOf, primaryKey, refersTo, required } from './columns';

const SIGNATURE = ['sig0', 'sig1', 'sig2', 'sig3', 'sig4', 'sig5', 'sig6', 'sig7'];

/** Held by both search indexes, so that filtering reads no rows. */
const SEARCHED = [
  'x',
  'y',
  'z',
  'endDate',
  'sector',
  'jobType',
  'employmentType',
  'experience',
  'comparableUnit',
  'comparablePence',
  'businessId',
  ...SIGNATURE,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('jobs')
    .addColumn('id', 'text', primaryKey)
    .addColumn('businessId', 'text', partOf('businesses'))
    .addColumn('postedBy', 'text', refersTo('users'))
    .addColumn('status', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('sector', 'text', required)
    .addColumn('jobType', 'text', required)
    .addColumn('employmentType', 'text', required)
    .addColumn('experience', 'text', required)
    .addColumn('postcode', 'text', required)
    .addColumn('district', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('band', 'integer', required)
    .addColumn('x', 'double precision', required)
    .addColumn('y', 'double precision', required)
    .addColumn('z', 'double precision', required)
    .addColumn('startDate', 'text', required)
    .addColumn('endDate', 'text')
    .addColumn('budgetPence', 'integer', required)
    .addColumn('budgetUnit', 'text', required)
    .addColumn('comparablePence', 'integer', required)
    .addColumn('comparableUnit', 'text', required)
    .addColumn('places', 'integer', required)
    .addColumn('requiredCertTypes', 'text', required)
    .addColumn('kitProvided', 'integer', required)
    .addColumn('publishedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .$call((table) => SIGNATURE.reduce((wider, name) => wider.addColumn(name, 'bigint', required), table))
    .addColumn('cardWords', 'text', required)
    .addColumn('allWords', 'text', required)
    .addColumn('description', 'text', required)
    .execute();
  for (const [name, leading] of [
    ['jobsByPosition', ['band', 'lng', 'lat', 'publishedAt', 'id']],
    ['jobsByDate', ['publishedAt', 'id']],
  ] as const) {
    await db.schema
      .createIndex(name)
      .on('jobs')
      .columns([...leading, ...SEARCHED])
      .where(sql.ref('status'), '=', 'published')
      .execute();
  }
  await db.schema
    .createIndex('jobsByBusiness')
    .on('jobs')
    .columns(['businessId', 'createdAt', 'id'])
    .execute();

  await db.schema
    .createTable('applications')
    .addColumn('id', 'text', primaryKey)
    .addColumn('jobId', 'text', partOf('jobs'))
    .addColumn('applicantId', 'text', partOf('users'))
    .addColumn('status', 'text', required)
    .addColumn('endedByClosure', 'integer', required)
    .addColumn('needsReconfirming', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('cancelReason', 'text')
    .addColumn('message', 'text', required)
    .addUniqueConstraint('oneApplicationEach', ['jobId', 'applicantId'])
    .execute();
  await db.schema
    .createIndex('applicationsByJob')
    .on('applications')
    .columns(['jobId', 'createdAt', 'id', 'status'])
    .execute();
  await db.schema
    .createIndex('applicationsByApplicant')
    .on('applications')
    .columns(['applicantId', 'createdAt', 'id'])
    .execute();
}
