// UNWRITTEN
import type { Services } from '../../services';

export async function reconcileSubscriptions(_services: Services): Promise<void> {}
