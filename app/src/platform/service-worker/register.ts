/** Installing downloads every screen, so it waits until the first has had the connection to itself. */
const DELAY_MS = 2000;

export function registerServiceWorker(): void {
  // The dev server has no worker to serve, and browsers allow one only over https and on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const register = () => {
    // With no signal or no room it fails, and is tried again on the next visit.
    setTimeout(() => navigator.serviceWorker.register('/sw.js').catch(() => undefined), DELAY_MS);
  };
  if (document.readyState === 'complete') register();
  else addEventListener('load', register);
}
