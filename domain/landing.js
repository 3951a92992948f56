/**
 * The community to open when the app starts: the only one, or else the one used last. There is none while
 * the picker has something to show that the feed would hide: an invite, or unread posts elsewhere.
 */
export function landingCommunity({ communities, inviteCount, openedAt }) {
  if (inviteCount > 0) return undefined;
  if (communities.length === 1) return communities[0];
  const [latest] = communities
    .filter(({ id }) => openedAt(id))
    .sort((a, b) => openedAt(b.id) - openedAt(a.id));
  return communities.some((other) => other !== latest && other.unreadCount > 0) ? undefined : latest;
}
