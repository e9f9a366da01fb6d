import type { Instant, JsonText } from '../columns';

export interface TaskTables {
  tasks: {
    id: string;
    kind: string;
    /** Each lane has workers of its own, so a stalled mail server holds up nothing but mail. */
    lane: string;
    payload: JsonText;
    attempts: number;
    /** Claiming a task moves this past its lease, so a task whose worker died comes round again. */
    runAt: Instant;
    /** The name of the server that is running it. */
    claimedBy: string | null;
    createdAt: Instant;
  };
}
