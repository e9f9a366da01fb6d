// UNWRITTEN
import type { Services } from '../../services';

export async function sendDigests(_services: Services): Promise<void> {}
