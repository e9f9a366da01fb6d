import type { Kysely } from 'kysely';
import { partOf, primaryKey, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('posts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('authorId', 'text', partOf('users'))
    .addColumn('text', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('postsByCreation').on('posts').columns(['createdAt', 'id']).execute();
  await db.schema.createIndex('postsByAuthor').on('posts').columns(['authorId', 'createdAt']).execute();

  await db.schema
    .createTable('postPhotos')
    .addColumn('postId', 'text', partOf('posts'))
    .addColumn('position', 'integer', required)
    .addColumn('photoId', 'text', partOf('media'))
    .addPrimaryKeyConstraint('postPhotosKey', ['postId', 'position'])
    .execute();
  await db.schema.createIndex('postPhotosByPhoto').on('postPhotos').column('photoId').execute();

  await db.schema
    .createTable('likes')
    .addColumn('postId', 'text', partOf('posts'))
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('likesKey', ['postId', 'userId'])
    .execute();
  await db.schema.createIndex('likesByUser').on('likes').columns(['userId', 'createdAt']).execute();
}
