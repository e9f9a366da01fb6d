import { type Kysely, sql } from 'kysely';

const ROWS_AT_ONCE = 500;

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable('jobs')
    .addColumn('card', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
  for (let after: string | undefined = ''; after !== undefined; ) {
    const { rows }: { rows: { id: string; publishedAt: number | null }[] } = await sql<never>`
      select id, title, sector, "employmentType", "startDate", "endDate", "budgetPence", "budgetUnit", district,
        lat, lng, "publishedAt"
      from jobs where id > ${after} order by id limit ${ROWS_AT_ONCE}`.execute(db);
    const cards = rows.map((job) => {
      const publishedAt = job.publishedAt === null ? null : new Date(job.publishedAt);
      return sql`(${job.id}, ${JSON.stringify({ ...job, publishedAt })})`;
    });
    if (cards.length > 0) {
      await sql`update jobs set card = made.column2
        from (values ${sql.join(cards)}) as made where id = made.column1`.execute(db);
    }
    after = rows.at(-1)?.id;
  }
}
