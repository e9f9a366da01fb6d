import type { Message, NewMessage } from '@treejobs/domain/messages/contract';
import { groupCommit } from '../../platform/database/group-commit';
import { inTransaction } from '../../platform/database/transaction';
import { Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import type { ShownRow } from './history';
import { membersOf, oppositeMembers } from './membership';
import { type Missed, pushMessages } from './push';
import { readFacts, type Sending } from './send-facts';
import { accept } from './send-rules';
import { storeMessages } from './send-store';

/** This process works on one group while others wait for PostgreSQL or the disk. */
const GROUPS_AT_ONCE = 4;

interface Sent {
  message: Message;
  isNew: boolean;
  /** Someone had no socket to hear it on, so there may be a push to send. */
  isMissed: boolean;
}

const asRefusal = (error: unknown) => (error instanceof Refusal ? error : Promise.reject(error));

/** A refused message is left out of its group, and the rest go ahead. */
async function sendGroup(inside: Services, group: Sending[]): Promise<(Sent | Refusal)[]> {
  const { db, live } = inside;
  const facts = await readFacts(inside, group);
  const [rows, missed, answers]: [ShownRow[], Missed[], (Sent | Refusal)[]] = [[], [], []];

  async function send(sending: Sending): Promise<Sent> {
    const { message, thread, row } = await accept(inside, sending, facts.get(sending), rows);
    if (!row) return { message, isNew: false, isMissed: false };
    rows.push(row);
    live.publish(db, membersOf(thread), { type: 'message', message });
    const userIds = oppositeMembers(thread, row.senderId).filter((id) => !live.isOnline(id));
    if (userIds.length > 0) missed.push({ userIds, thread, message });
    return { message, isNew: true, isMissed: userIds.length > 0 };
  }

  for (const sending of group) answers.push(await send(sending).catch(asRefusal));
  await storeMessages(inside, rows);
  await pushMessages(inside, missed);
  return answers;
}

const queues = new WeakMap<Services, (sending: Sending) => Promise<Sent>>();

/** Stores a message together with any others that are waiting, and only then delivers it. */
export function sendMessage(
  services: Services,
  from: Sending['from'],
  threadId: string,
  message: NewMessage,
) {
  const queue =
    queues.get(services) ??
    groupCommit<Sending, Sent>(GROUPS_AT_ONCE, (group) =>
      inTransaction(services, (inside) => sendGroup(inside, group)),
    );
  queues.set(services, queue);
  return queue({ from, threadId, message });
}
