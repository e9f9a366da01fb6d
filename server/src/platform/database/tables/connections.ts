import type { Flag, Instant } from '../columns';

export interface ConnectionTables {
  /** Two people who connect get a row each. */
  connections: {
    id: string;
    ownerId: string;
    contactId: string;
    nickname: string | null;
    createdAt: Instant;
  };
  /** A declined or withdrawn request stays, so that its sender can't pester by asking again. */
  connectionRequests: {
    id: string;
    fromId: string;
    toId: string;
    isDeclined: Flag;
    isWithdrawn: Flag;
    createdAt: Instant;
  };
  connectionInvites: { codeHash: string; inviterId: string; usedById: string | null; createdAt: Instant };
}
