import { type Kysely, sql } from 'kysely';
import { partOf, primaryKey, refersTo, required } from './columns';
import { SIGNATURE, withSearchColumns } from './search-columns';

/** Held by both search indexes, so that filtering reads no rows. */
const SEARCHED = ['x', 'y', 'z', 'category', 'mode', 'priceUnit', 'pricePence', ...SIGNATURE];

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('listings')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ownerId', 'text', partOf('users'))
    .addColumn('status', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('mode', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('pricePence', 'integer', required)
    .addColumn('priceUnit', 'text', required)
    .addColumn('postcode', 'text', required)
    .addColumn('district', 'text', required)
    .addColumn('listedAt', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .$call(withSearchColumns)
    .addColumn('description', 'text', required)
    .execute();
  for (const [name, leading] of [
    ['listingsByPosition', ['band', 'lng', 'lat', 'listedAt', 'id']],
    ['listingsByDate', ['listedAt', 'id']],
  ] as const) {
    await db.schema
      .createIndex(name)
      .on('listings')
      .columns([...leading, ...SEARCHED])
      .where(sql.ref('status'), '=', 'active')
      .execute();
  }
  await db.schema
    .createIndex('listingsByOwner')
    .on('listings')
    .columns(['ownerId', 'createdAt', 'id', 'status'])
    .execute();

  await db.schema
    .createTable('listingPhotos')
    .addColumn('listingId', 'text', partOf('listings'))
    .addColumn('position', 'integer', required)
    .addColumn('photoId', 'text', refersTo('media'))
    .addPrimaryKeyConstraint('onePhotoInEachPosition', ['listingId', 'position'])
    .execute();
  await db.schema.createIndex('listingPhotosByPhoto').on('listingPhotos').column('photoId').execute();
}
