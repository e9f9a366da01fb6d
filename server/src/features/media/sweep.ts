// UNWRITTEN
import type { Services } from '../../services';

export async function sweepUploads(_services: Services): Promise<void> {}
