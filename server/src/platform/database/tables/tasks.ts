import type { Instant, JsonText } from '../columns';

export interface TaskTables {
  tasks: {
    id: string;
    kind: string;
    payload: JsonText;
    attempts: number;
    /** Claiming a task moves this past its lease, so a task whose worker died comes round again. */
    runAt: Instant;
    createdAt: Instant;
  };
}
