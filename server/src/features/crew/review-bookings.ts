// UNWRITTEN
import type { Services } from '../../services';

export async function reviewBookings(_services: Services): Promise<void> {}
