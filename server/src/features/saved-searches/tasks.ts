// UNWRITTEN
import type { Services } from '../../services';

export type SavedSearchTasks = Record<never, never>;

export function savedSearchTasks(_services: Services) {
  return {};
}
