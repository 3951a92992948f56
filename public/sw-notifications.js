/** An open tab goes to the post without reloading, which keeps what was being typed. */
async function openPost({ communityId, postId }) {
  const [tab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!tab) return self.clients.openWindow(`/c/${communityId}/posts/${postId}`);
  tab.postMessage({ tappedNotification: { communityId, postId } });
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openPost(event.notification.data));
});
