import type { BodyOf } from '@treejobs/domain/api/client';
import { applyTo, move, postJob } from './jobs';
import { addSubscriber, type Member } from './members';
import type { TestServer } from './test-server';
import { PDF, upload } from './uploads';

export const A_BRIEF = { address: 'Bryn Farm, Llanbadarn', startTime: '07:30', phone: '01632 960123' };

export const saveBrief = (
  { api }: Member,
  { id }: { id: string },
  fields: Partial<BodyOf<'PUT /jobs/{id}/brief'>> = {},
) => api('PUT /jobs/{id}/brief', { params: { id }, body: { ...A_BRIEF, ...fields } });

/** The brief, with its risk assessment, of a new job that the worker is booked for. */
export async function briefedJob({ owner, worker }: { owner: Member; worker: Member }) {
  const job = await postJob(owner, { places: 2 });
  await move(owner, await applyTo(worker, job), 'accepted');
  return saveBrief(owner, job, { fileUrl: (await upload(owner, 'document', PDF)).url });
}

export async function addListedWorker(server: TestServer, displayName?: string) {
  const worker = await addSubscriber(server, displayName);
  await worker.api('PATCH /me', { body: { isListed: true } });
  return worker;
}

export const inviteTo = ({ api }: Member, { id }: { id: string }, workers: { id: string }[]) =>
  api('POST /jobs/{id}/invitations', {
    params: { id },
    body: { workerIds: workers.map((worker) => worker.id) },
  });
