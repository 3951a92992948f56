import { eventually } from '../../server/testing/wait.js';

const JOIN = /^42(\d+)\["community:join"/;

const trafficOf = new WeakMap();

/** Follows a page's requests, and how far its socket is with joining the community. */
export function watchTraffic(page) {
  const traffic = { unanswered: new Set(), step: 'connecting' };
  trafficOf.set(page, traffic);
  page.on('request', (request) => {
    if (request.isNavigationRequest() && !request.frame().parentFrame())
      Object.assign(traffic, { unanswered: new Set(), step: 'connecting' });
    else if (request.url().includes('/api/')) traffic.unanswered.add(request);
    if (traffic.step === 'joined' && request.url().endsWith('/profile')) traffic.step = 'refetched';
  });
  for (const end of ['requestfinished', 'requestfailed'])
    page.on(end, (request) => traffic.unanswered.delete(request));
  page.on('websocket', (socket) => {
    let acknowledgement;
    traffic.step = 'connecting';
    socket.on('framesent', ({ payload }) => {
      if (!JOIN.test(payload)) return;
      acknowledgement = `43${payload.match(JOIN)[1]}[`;
      traffic.step = 'joining';
    });
    socket.on('framereceived', ({ payload }) => {
      if (payload.startsWith(acknowledgement)) traffic.step = 'joined';
    });
  });
}

export const isFetching = (page) => trafficOf.get(page).unanswered.size > 0;

/**
 * A community's screen shows before its socket has joined, and then fetches everything once more. Wait for that
 * before a change that the screen must hear as an event, or must not learn of at all.
 */
export function untilCaughtUp(page) {
  const isCaughtUp = () =>
    !isFetching(page) && (trafficOf.get(page).step === 'refetched' || !page.url().includes('/c/'));
  // The page has a frame to start whatever follows from the last reply.
  return eventually(
    async () =>
      isCaughtUp() && (await page.evaluate(() => new Promise(requestAnimationFrame))) && isCaughtUp(),
  );
}
