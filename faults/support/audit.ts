/** Compares what was acknowledged with what the API now holds, and with what reached the mocks. */
import { allPages, openApplication, openJob } from '../../server/src/testing/jobs';
import type { TestServer } from '../../server/src/testing/test-server';
import { download } from '../../server/src/testing/uploads';
import type { CrewRecord } from './load';
import type { Crew } from './people';
import type { Site } from './site';

const timesIn = <Item>(items: Item[], wanted: Item) => items.filter((item) => item === wanted).length;
const orMissing = <Answer>(request: Promise<Answer>) => request.catch(() => undefined);

const inboxOf = ({ api }: Crew['ann' | 'hirer']) =>
  allPages((cursor) => api('GET /notifications', { query: { cursor, limit: 100 } }));

export const messagesOf = ({ ann, thread: { id } }: Crew) =>
  allPages((cursor) =>
    ann.api('GET /threads/{id}/messages', { params: { id }, query: { after: 0, limit: 100, cursor } }),
  );

/** For each kind of write, how many copies there are of each one that was acknowledged. */
export async function copiesKept(origin: string, record: CrewRecord): Promise<Record<string, number[]>> {
  const { ann, bob, hirer, jobs } = record;
  const texts = (await messagesOf(record)).map(({ text }) => text);
  const titles = [...(await inboxOf(ann)), ...(await inboxOf(hirer))].map(({ title }) => title);
  const cpd = await allPages((cursor) => bob.api('GET /cpd', { query: { cursor, limit: 100 } }));
  const cpdIds = cpd.map(({ id }) => id);

  const [hirings, uploads] = [[] as number[], [] as number[]];
  for (const { id, title, applicationId } of jobs) {
    const job = await orMissing(openJob(hirer, { id }));
    const application = await orMissing(openApplication(hirer, { id: applicationId }));
    hirings.push(Number(job?.title === title && application?.status === 'shortlisted'));
  }
  for (const { url, bytes } of record.scans) {
    uploads.push(Number((await download({ url: origin } as TestServer, url, bob)).bytes.equals(bytes)));
  }
  return {
    messages: record.messages.map(({ text }) => timesIn(texts, text)),
    'jobs with a shortlisting': hirings,
    'inbox entries': jobs.flatMap(({ title }) =>
      ['New applicant', 'Shortlisted'].map((heading) => timesIn(titles, `${heading}: ${title}`)),
    ),
    'CPD entries': record.cpdIds.map((id) => timesIn(cpdIds, id)),
    uploads,
  };
}

/** How many copies have arrived of each email and push that is owed. Bob is owed pushes only if he is away. */
export function copiesSent({ smtp, expo }: Site, record: CrewRecord, isBobAway: boolean) {
  const { ann, bob, jobs, messages, registered } = record;
  const subjects = smtp.received.map(({ subject }) => subject);
  const recipients = smtp.received.flatMap((mail) => mail.recipients);
  const toAnn = expo.sentTo(ann.phone).map(({ title }) => title);
  const toBob = expo.sentTo(bob.phone).map(({ data }) => data.id);
  const missedByBob = messages.filter(({ senderId }) => isBobAway && senderId === ann.id);
  return {
    emails: [
      ...jobs.map(({ title }) => timesIn(subjects, `New applicant: ${title}`)),
      ...registered.map((address) => timesIn(recipients, address)),
    ],
    pushes: [
      ...jobs.map(({ title }) => timesIn(toAnn, `Shortlisted: ${title}`)),
      ...missedByBob.map(({ id }) => timesIn(toBob, id)),
    ],
  };
}

/** One row for each kind, over all crews. */
export function tally(copies: Record<string, number[]>[]) {
  return Object.keys(copies[0] ?? {}).map((kind) => {
    const counts = copies.flatMap((ofCrew) => ofCrew[kind] ?? []);
    return {
      kind,
      owed: counts.length,
      lost: timesIn(counts, 0),
      doubled: counts.filter((count) => count > 1).length,
    };
  });
}
