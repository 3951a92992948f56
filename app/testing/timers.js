const running = [];

/** The tests run in real time, so one of the app's timers may fall due between two steps, where none could await it. */
export let isTimerFiring = false;

function fire(callback, values) {
  isTimerFiring = true;
  try {
    callback(...values);
  } finally {
    isTimerFiring = false;
  }
}

for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (callback, delay, ...values) => {
    const timer = start(fire, delay, callback, values);
    running.push(timer);
    return timer;
  };
}

// Timers end with the app on a phone. The query cache's would hold Jest open for a minute.
afterAll(() => running.forEach((timer) => clearTimeout(timer)));
