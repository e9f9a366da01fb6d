import { onlineManager } from '@tanstack/react-query';

/** Queries follow the browser's own events, but assume that it starts online. */
export function watchConnectivity(): void {
  onlineManager.setOnline(navigator.onLine);
}
