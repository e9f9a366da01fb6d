import type { TaskPayloads } from '../tasks/queue';

export type Mail = TaskPayloads['mail'];

/** `id` is the same on every attempt, so that a mailbox can drop a repeat. */
export type SendMail = (mail: Mail, id: string) => Promise<void>;
