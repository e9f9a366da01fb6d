import type { Position } from '../../nearby/position';
import type { Signature } from '../../nearby/words';
import type { Instant } from '../columns';

export interface DirectoryTables {
  /** One for each person who has chosen to be listed. The position is their outward code's, not their own. */
  directoryEntries: Position &
    Signature & {
      /** The user's. */
      id: string;
      roleBits: number;
      /** Their name, as text search reads it. */
      words: string;
      listedAt: Instant;
    };
}
