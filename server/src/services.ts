import type { Logger } from 'pino';
import type { Sessions } from './features/accounts/sessions';
import type { PostcodeStore } from './features/postcodes/store';
import type { Clock } from './platform/clock';
import type { Config } from './platform/config';
import type { Db } from './platform/database/database';

/** What a running server has. Each function takes only the parts that it uses. */
export interface Services {
  config: Config;
  clock: Clock;
  log: Logger;
  db: Db;
  sessions: Sessions;
  postcodes: PostcodeStore;
}
