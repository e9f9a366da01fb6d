import type { Push } from './push';

const WORKER_WAIT_MS = 30_000;

const PERMISSIONS = { default: 'unasked', denied: 'blocked', granted: 'granted' } as const;

/** Not over plain HTTP, nor on an iPhone until the site is on its Home Screen. */
const isSupported = () => 'serviceWorker' in navigator && 'PushManager' in window && 'Notification' in window;

/** `ready` never settles where the worker could not be installed. */
const readyWorker = () =>
  new Promise<ServiceWorkerRegistration>((resolve, reject) => {
    setTimeout(reject, WORKER_WAIT_MS, new Error('No service worker is running'));
    void navigator.serviceWorker.ready.then(resolve);
  });

function bytesOf(base64url: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(base64url.replaceAll('-', '+').replaceAll('_', '/')), (byte) =>
    byte.charCodeAt(0),
  );
}

export const push: Push = {
  permission: async () => (isSupported() ? PERMISSIONS[Notification.permission] : 'unsupported'),

  async ask() {
    await Notification.requestPermission();
  },

  async subscribe(fetchWebPushKey) {
    const applicationServerKey = bytesOf(await fetchWebPushKey());
    const { pushManager } = await readyWorker();
    // A browser refuses to subscribe while it holds a subscription under another key.
    const earlier = await pushManager.getSubscription();
    const earlierKey = new Uint8Array(earlier?.options.applicationServerKey ?? new ArrayBuffer(0));
    if (earlierKey.join() !== applicationServerKey.join()) await earlier?.unsubscribe();

    const subscription = await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
    return {
      address: subscription.endpoint,
      keys: subscription.toJSON().keys as Record<'p256dh' | 'auth', string>,
    };
  },

  async unsubscribe() {
    const worker = isSupported() && (await navigator.serviceWorker.getRegistration());
    if (!worker) return;
    await (await worker.pushManager.getSubscription())?.unsubscribe();
    for (const shown of await worker.getNotifications()) shown.close();
  },

  listen({ onTap, onArrival }) {
    function hear({ data, ports }: MessageEvent) {
      if (data?.type === 'pushArrived') onArrival();
      if (data?.type !== 'pushTapped') return;
      ports[0]?.postMessage('opened');
      onTap(data.href);
    }
    navigator.serviceWorker?.addEventListener('message', hear);
    return () => navigator.serviceWorker?.removeEventListener('message', hear);
  },
};
