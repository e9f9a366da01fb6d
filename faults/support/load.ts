/** People chatting, hiring, logging CPD, uploading, registering and searching, with a record of what succeeded. */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createClient, RefusedError } from '@treejobs/domain/api/client';
import { addDays, londonDay } from '@treejobs/domain/dates/calendar-day';
import { onTestFinished } from 'vitest';
import { applyTo, move, postJob } from '../../server/src/testing/jobs';
import { say } from '../../server/src/testing/messages';
import { PDF, upload } from '../../server/src/testing/uploads';
import type { Crew } from './people';

const RETRY_MS = 150;

const newRecord = (crew: Crew) => ({
  ...crew,
  messages: [] as { id: string; text: string; senderId: string }[],
  jobs: [] as { id: string; title: string; applicationId: string }[],
  cpdIds: [] as string[],
  scans: [] as { url: string; bytes: Buffer }[],
  registered: [] as string[],
});
export type CrewRecord = ReturnType<typeof newRecord>;

export const signUp = (origin: string, email: string) =>
  createClient({ origin })('POST /auth/register', {
    body: { email, password: 'oak ash and thorn', acceptTerms: true },
  });

export const logCpd = ({ api }: Crew['ann']) =>
  api('POST /cpd', { body: { date: londonDay(Date.now()), hours: 1, topic: 'Rigging' } });

export function startLoad(origin: string, crews: Crew[]) {
  /** How many requests ended each way: `ok`, `unreachable`, or a problem's code. */
  const outcomes: Record<string, number> = {};
  const count = (outcome: string) => (outcomes[outcome] = (outcomes[outcome] ?? 0) + 1);
  let [isRunning, isTestOver] = [true, false];
  onTestFinished(() => {
    [isRunning, isTestOver] = [false, true];
  });

  async function attempt<Answer>(request: Promise<Answer>): Promise<Answer | undefined> {
    try {
      const answer = await request;
      count('ok');
      return answer;
    } catch (error) {
      count(error instanceof RefusedError ? error.problem.code : 'unreachable');
      return undefined;
    }
  }

  /** Sends the same thing again until it is answered, which is when a write could be doubled. */
  async function insist<Answer>(request: () => Promise<Answer>): Promise<Answer> {
    for (; !isTestOver; await sleep(RETRY_MS)) {
      const answer = await attempt(request());
      if (answer) return answer;
    }
    return new Promise(() => undefined);
  }

  async function every(pauseMs: number, act: () => Promise<unknown>): Promise<void> {
    for (; isRunning; await sleep(pauseMs)) await act();
  }

  async function chat({ thread, messages }: CrewRecord, sender: Crew['ann']) {
    const [id, text] = [randomUUID(), `Gate code ${randomUUID()}`];
    await insist(() => say(sender, thread, text, { id }));
    messages.push({ id, text, senderId: sender.id });
  }

  async function hire({ ann, hirer, jobs }: CrewRecord) {
    const day = addDays(londonDay(Date.now()), 10);
    const title = `Oak ${randomUUID()}`;
    const job = await attempt(postJob(hirer, { title, startDate: day, endDate: day }));
    if (!job) return;
    const params = { id: job.id };
    // A 409 means that an earlier try went through, and only its answer was lost.
    const orDone = (error: unknown) =>
      error instanceof RefusedError && error.problem.status === 409 ? true : Promise.reject(error);
    await insist(() => applyTo(ann, job).catch(orDone));
    const { items } = await insist(() => hirer.api('GET /jobs/{id}/applications', { params }));
    const applicationId = items[0]?.id ?? 'lost';
    jobs.push({ id: job.id, title, applicationId });
    if (items[0]) await insist(() => move(hirer, { id: applicationId }, 'shortlisted').catch(orDone));
  }

  async function study({ bob, cpdIds }: CrewRecord) {
    const entry = await attempt(logCpd(bob));
    if (entry) cpdIds.push(entry.id);
  }

  async function scan({ bob, scans }: CrewRecord) {
    const bytes = Buffer.concat([PDF, Buffer.alloc(50_000, randomUUID())]);
    const media = await attempt(upload(bob, 'scan', bytes));
    if (media) scans.push({ url: media.url, bytes });
  }

  async function register({ registered }: CrewRecord) {
    const email = `${randomUUID()}@example.com`;
    if (await attempt(signUp(origin, email))) registered.push(email);
  }

  const records = crews.map(newRecord);
  const loops = records.flatMap((record) => [
    every(300, () => chat(record, record.ann)),
    every(300, () => chat(record, record.bob)),
    every(1000, () => hire(record)),
    every(300, () => study(record)),
    every(1000, () => scan(record)),
    every(4000, () => register(record)),
    every(300, () => attempt(record.ann.api('GET /jobs', { query: { lat: 52.41, lng: -4.08 } }))),
  ]);

  return {
    records,
    outcomes,
    async stop() {
      isRunning = false;
      await Promise.all(loops);
    },
  };
}
