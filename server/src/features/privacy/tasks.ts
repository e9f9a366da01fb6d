// UNWRITTEN
import type { Services } from '../../services';

export type PrivacyTasks = Record<never, never>;

export function privacyTasks(_services: Services) {
  return {};
}
