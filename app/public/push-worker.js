/** The service worker's part in Web Push. The app's side of these messages is src/platform/push.web.ts. */

const ANSWER_WAIT_MS = 500;

const openTabs = () => self.clients.matchAll({ type: 'window', includeUncontrolled: true });

async function show({ id, title, body, href }) {
  // The tag makes a push that arrives twice replace itself.
  await self.registration.showNotification(title, { body, tag: id, data: { href }, icon: '/favicon.svg' });
  for (const tab of await openTabs()) tab.postMessage({ type: 'pushArrived' });
}

/** Only a tab that is signed in and awake answers. */
function askToOpen(tab, href) {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(true);
    setTimeout(resolve, ANSWER_WAIT_MS, false);
    tab.postMessage({ type: 'pushTapped', href }, [port2]);
  });
}

async function openScreen(href) {
  const [lastUsed] = await openTabs();
  if (lastUsed && (await askToOpen(lastUsed, href))) await lastUsed.focus();
  else await self.clients.openWindow(href);
}

self.addEventListener('push', (event) => event.waitUntil(show(event.data.json())));

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openScreen(event.notification.data.href));
});
