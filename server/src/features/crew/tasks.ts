// UNWRITTEN
import type { Services } from '../../services';

export type CrewTasks = Record<never, never>;

export function crewTasks(_services: Services) {
  return {};
}
