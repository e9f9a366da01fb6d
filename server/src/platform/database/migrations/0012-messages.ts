import { type Kysely, sql } from 'kysely';
import { partOf, primaryKey, refersTo, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('threads')
    .addColumn('id', 'text', primaryKey)
    .addColumn('personId', 'text', refersTo('users'))
    .addColumn('otherPersonId', 'text', (column) => column.references('users.id'))
    .addColumn('businessId', 'text', (column) => column.references('businesses.id'))
    .addColumn('lastSeq', 'integer', required)
    .addColumn('lastMessageAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('oneThreadPerPair', ['otherPersonId', 'personId'])
    .addUniqueConstraint('oneThreadPerBusiness', ['businessId', 'personId'])
    .addCheckConstraint('threadHasTwoSides', sql`("otherPersonId" is null) <> ("businessId" is null)`)
    .execute();
  await db.schema.createIndex('threadsByPerson').on('threads').column('personId').execute();

  await db.schema
    .createTable('messages')
    .addColumn('id', 'text', primaryKey)
    .addColumn('threadId', 'text', partOf('threads'))
    .addColumn('seq', 'integer', required)
    .addColumn('senderId', 'text', refersTo('users'))
    .addColumn('text', 'text', required)
    .addColumn('replyToId', 'text')
    .addColumn('topic', 'text')
    .addColumn('sentAt', 'bigint', required)
    .addUniqueConstraint('messagesInOrder', ['threadId', 'seq'])
    .execute();
  await db.schema.createIndex('messagesBySender').on('messages').columns(['senderId', 'sentAt']).execute();

  await db.schema
    .createTable('messagePhotos')
    .addColumn('messageId', 'text', partOf('messages'))
    .addColumn('position', 'integer', required)
    .addColumn('photoId', 'text', partOf('media'))
    .addPrimaryKeyConstraint('messagePhotosInOrder', ['messageId', 'position'])
    .execute();
  await db.schema.createIndex('messagePhotosByPhoto').on('messagePhotos').column('photoId').execute();

  await db.schema
    .createTable('threadMarks')
    .addColumn('threadId', 'text', partOf('threads'))
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('readSeq', 'integer', required)
    .addColumn('nextTopic', 'text')
    .addPrimaryKeyConstraint('oneMarkEach', ['threadId', 'userId'])
    .execute();
}
