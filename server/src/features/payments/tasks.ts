// UNWRITTEN
import type { Services } from '../../services';

export type PaymentTasks = Record<never, never>;

export function paymentTasks(_services: Services) {
  return {};
}
