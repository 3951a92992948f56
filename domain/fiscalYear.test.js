import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fiscalPeriodAround } from './fiscalYear.js';

test('a fiscal year runs from its first month to the day before the next one', () => {
  assert.deepEqual(fiscalPeriodAround('2027-03-31', 4), { from: '2026-04-01', to: '2027-03-31' });
  assert.deepEqual(fiscalPeriodAround('2027-04-01', 4), { from: '2027-04-01', to: '2028-03-31' });
  assert.deepEqual(fiscalPeriodAround('2027-12-31', 1, -1), { from: '2026-01-01', to: '2026-12-31' });
  assert.deepEqual(fiscalPeriodAround('2027-02-28', 3, 1), { from: '2027-03-01', to: '2028-02-29' });
});
