import { refetchSoon } from './refetchSoon';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a long burst of events costs a few refetches, the last of them after its end', () => {
  const dispatch = jest.fn();
  const hear = () => handle({ postId: 'p1' })(dispatch);
  const handle = refetchSoon('Results');
  for (let event = 0; event < 200; event += 1) {
    jest.advanceTimersByTime(150);
    hear();
  }
  const duringBurst = dispatch.mock.calls.length;
  expect(duringBurst).toBeGreaterThanOrEqual(5);
  expect(duringBurst).toBeLessThanOrEqual(7);
  jest.runAllTimers();
  expect(dispatch).toHaveBeenCalledTimes(duringBurst + 1);
  expect(dispatch.mock.lastCall[0].payload).toEqual([{ type: 'Results', id: 'p1' }]);

  hear();
  jest.advanceTimersByTime(1000);
  expect(dispatch).toHaveBeenCalledTimes(duringBurst + 2);
});
