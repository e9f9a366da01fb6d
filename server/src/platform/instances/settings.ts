import type { Level } from 'pino';
import { type Format, key, type ReadSetting } from '../setting-formats';

const LEVELS = ['info', 'warn', 'error'] as const;
const UNLIMITED = Number.POSITIVE_INFINITY;

const level: Format<Level> = {
  expected: 'info, warn or error',
  read: (text) => LEVELS.find((name) => name === text.toLowerCase()),
};

const seconds: Format<number> = {
  expected: 'a number of seconds from 0 to 300',
  read: (text) => (/^\d+(\.\d+)?$/.test(text) && Number(text) <= 300 ? Number(text) : undefined),
};

const perMinute: Format<number> = {
  expected: 'a number of requests a minute, like 6000, or "off"',
  read(text) {
    if (/^off$/i.test(text)) return UNLIMITED;
    return /^[1-9]\d*([,_]\d{3})*$/.test(text) ? Number(text.replace(/\D/g, '')) : undefined;
  },
};

/** Local mode serves one machine, so it is quiet and unlimited unless told otherwise. */
export function readRunningSettings(setting: ReadSetting, mode: { isLocal: boolean; isShared: boolean }) {
  const { isLocal, isShared } = mode;
  return {
    logLevel: setting('TREEJOBS_LOG_LEVEL', level) ?? (isLocal ? 'warn' : 'info'),
    metricsToken: setting('TREEJOBS_METRICS_TOKEN', key),
    accountRate: setting('TREEJOBS_ACCOUNT_RATE', perMinute) ?? (isLocal ? UNLIMITED : 6000),
    networkRate: setting('TREEJOBS_NETWORK_RATE', perMinute) ?? (isLocal ? UNLIMITED : 30_000),
    // With SQLite there is no other server for a proxy to turn to.
    drainSeconds: setting('TREEJOBS_DRAIN_SECONDS', seconds) ?? (isShared && !isLocal ? 5 : 0),
  };
}
