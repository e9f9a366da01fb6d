import { onlineManager } from '@tanstack/react-query';
import { registerServiceWorker } from './service-worker/register';

export function watchConnectivity(): void {
  // Queries follow the browser's own events, but assume that it starts online.
  onlineManager.setOnline(navigator.onLine);
  registerServiceWorker();
}
