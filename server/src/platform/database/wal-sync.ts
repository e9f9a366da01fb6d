import { closeSync, fdatasync, openSync } from 'node:fs';

/** Puts SQLite's write-ahead log on disk from another thread, so that other requests carry on meanwhile. */
export function createWalSync(walFile: string) {
  let descriptor: number | undefined;
  let latest = Promise.resolve();
  let isOneWaiting = false;

  function syncNow(done: () => void): void {
    isOneWaiting = false;
    descriptor ??= openSync(walFile, 'r+');
    fdatasync(descriptor, (error) => {
      // This ends the process. The system may have dropped the pages, and later commits would be lost with them.
      if (error) throw error;
      done();
    });
  }

  return {
    /** Resolves once all that has been committed is on disk. Commits made during one sync share the next. */
    sync(): Promise<void> {
      if (!isOneWaiting) latest = latest.then(() => new Promise(syncNow));
      isOneWaiting = true;
      return latest;
    },
    async close(): Promise<void> {
      await latest;
      if (descriptor !== undefined) closeSync(descriptor);
    },
  };
}
