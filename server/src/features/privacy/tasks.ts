import type { TaskHandlers } from '../../platform/tasks/runner';
import type { Services } from '../../services';
import { removeMediaFiles } from '../media/files';
import { rewriteSqlite } from './scrub';

export interface PrivacyTasks {
  removeFiles: { mediaIds: string[] };
  rewriteSqlite: Record<string, never>;
}

export function privacyTasks(services: Services): TaskHandlers<keyof PrivacyTasks> {
  return {
    removeFiles: ({ mediaIds }) => removeMediaFiles(services, mediaIds),
    rewriteSqlite: () => rewriteSqlite(services),
  };
}
