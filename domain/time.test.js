import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instantAt, wallClock } from './time.js';

test('a time on a zone’s clocks gives its instant, also where the clocks skip or repeat it', () => {
  for (const [clock, timeZone, instant] of [
    ['2027-04-01 00:30', 'Asia/Tokyo', '2027-03-31T15:30Z'],
    ['2027-04-01 23:59', 'Asia/Kathmandu', '2027-04-01T18:14Z'],
    ['2027-03-14 02:30', 'America/New_York', '2027-03-14T07:30Z'],
    ['2027-03-14 08:00', 'America/New_York', '2027-03-14T12:00Z'],
    ['2027-11-07 01:30', 'America/New_York', '2027-11-07T05:30Z'],
    ['2027-13-01 08:00', 'Asia/Tokyo', 'none'],
  ])
    assert.equal(instantAt(clock, timeZone), Date.parse(instant), `${clock} in ${timeZone}`);
});

test('a clock is written alike whatever pattern the system has for a locale', (t) => {
  t.mock.getter(Intl.DateTimeFormat.prototype, 'format', () => () => '2027/4/1 kl. 0.05');
  assert.equal(wallClock('Asia/Tokyo')('2027-03-31T15:05:09Z'), '2027-04-01 00:05:09');
});
