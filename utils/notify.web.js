// Browsers offer neither over plain HTTP, and Safari on an iPhone only to apps on the home screen.
const isAvailable = () => 'Notification' in window && 'serviceWorker' in navigator;

export const readPermission = async () => (isAvailable() ? Notification.permission : 'unavailable');

export const askPermission = () => Notification.requestPermission();

/** A page cannot open the browser's settings. */
export const undoDenial = null;

async function withWorker(work) {
  if ((await readPermission()) === 'granted') await navigator.serviceWorker.ready.then(work).catch(() => {});
}

/** The tag makes one notification of those that several open tabs show. */
export const showNotification = ({ title, body, communityId, postId, urgent }) =>
  withWorker((worker) =>
    worker.showNotification(title, {
      body,
      tag: postId,
      renotify: true,
      requireInteraction: urgent,
      icon: '/icon-192.png',
      data: { communityId, postId },
    }),
  );

export const dismissNotifications = (matches) =>
  withWorker(async (worker) => {
    for (const shown of await worker.getNotifications()) if (matches(shown.data)) shown.close();
  });

export function watchTaps(open) {
  const hear = ({ data }) => data?.tappedNotification && open(data.tappedNotification);
  navigator.serviceWorker?.addEventListener('message', hear);
  return () => navigator.serviceWorker?.removeEventListener('message', hear);
}
