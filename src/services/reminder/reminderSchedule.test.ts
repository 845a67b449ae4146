import { createSampleData, createSamplePlan } from '../../../dev/sampleData';
import { toLocalDate } from '../time/localDate';
import { calculateReminders } from './reminderSchedule';

/** By default day 2 is due, at 08:00 on 10 June, with the reminder at 10:00. */
function calculateSchedule({
  now = '2026-06-10T08:00',
  plan = {},
  records = {},
  settings = {},
  activeCheckedAt = null,
} = {}) {
  const data = createSampleData(
    { ...createSamplePlan({ recordedDayCount: 1, lastDayOn: '2026-01-05', ...plan }), ...records },
    { reminderOn: true, reminderHour: 10, reminderMinute: 0, ...settings },
  );
  const cache = activeCheckedAt && {
    active: true,
    productId: 'upstanding_monthly',
    checkedAt: new Date(activeCheckedAt).toISOString(),
  };
  const wallTimeMs = Date.parse(now);
  return calculateReminders(data, cache, { wallTimeMs, localDate: toLocalDate(wallTimeMs) });
}

const listDaysOfMonth = (options) =>
  calculateSchedule(options).map(({ fireAtMs }) => new Date(fireAtMs).getDate());

const listTimestamps = (options) =>
  calculateSchedule(options).map(({ fireAtMs }) => new Date(fireAtMs).toISOString());

test('fires at the chosen local time', () => {
  const [firstTimestamp] = listTimestamps({ settings: { reminderHour: 18, reminderMinute: 45 } });

  expect(firstTimestamp).toBe('2026-06-11T01:45:00.000Z');
});

test('has no digit in its title or body', () => {
  const [{ title, body }] = calculateSchedule();

  expect(`${title} ${body}`).toMatch(/^\D+$/);
});

describe('the 7-day limit', () => {
  test.each([
    ['2026-06-10T09:59', [10, 11, 12, 13, 14, 15, 16]],
    ['2026-06-10T10:00', [11, 12, 13, 14, 15, 16, 17]],
    ['2026-06-10T23:59', [11, 12, 13, 14, 15, 16, 17]],
    ['2026-06-11T00:00', [11, 12, 13, 14, 15, 16, 17]],
  ])('opened at %s, reminders fall on %j', (now, expectedDays) => {
    expect(listDaysOfMonth({ now })).toEqual(expectedDays);
  });
});

describe('a recorded day', () => {
  const plan = { lastDayOn: '2026-06-10' };

  test('removes the reminder of its date', () => {
    expect(listDaysOfMonth({ plan })).toEqual([11, 12, 13, 14, 15, 16]);
  });

  test('leaves a reminder just after midnight', () => {
    const settings = { reminderHour: 0, reminderMinute: 0 };

    expect(listTimestamps({ plan, settings, now: '2026-06-10T23:59' })[0]).toBe(
      '2026-06-11T07:00:00.000Z',
    );
  });

  test('dated in the future removes only that reminder', () => {
    expect(listDaysOfMonth({ plan: { lastDayOn: '2026-06-12' } })).toEqual([
      10, 11, 13, 14, 15, 16,
    ]);
  });
});

describe('daylight saving', () => {
  test.each([
    ['starts', '2026-03-07T08:00', ['2026-03-07T18:00:00.000Z', '2026-03-08T17:00:00.000Z']],
    ['ends', '2026-10-31T08:00', ['2026-10-31T17:00:00.000Z', '2026-11-01T18:00:00.000Z']],
  ])('the reminder stays at 10:00 when it %s', (_change, now, expectedTimestamps) => {
    expect(listTimestamps({ now }).slice(0, 2)).toEqual(expectedTimestamps);
  });

  test('the skipped 02:30 becomes 03:30 on that date only', () => {
    const settings = { reminderHour: 2, reminderMinute: 30 };

    expect(listTimestamps({ now: '2026-03-07T08:00', settings }).slice(0, 2)).toEqual([
      '2026-03-08T10:30:00.000Z',
      '2026-03-09T09:30:00.000Z',
    ]);
  });

  test('the repeated 01:30 fires once', () => {
    const settings = { reminderHour: 1, reminderMinute: 30 };

    expect(listDaysOfMonth({ now: '2026-10-31T08:00', settings })).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });
});

describe('no reminder', () => {
  const activeCheckedAt = '2026-06-10T08:00';

  test.each([
    ['when switched off', { settings: { reminderOn: false } }],
    ['without a plan', { records: { plans: [] } }],
    ['after the plan has finished', { plan: { recordedDayCount: 30 }, activeCheckedAt }],
    ['for day 4 without a subscription', { plan: { recordedDayCount: 3 } }],
    ['for day 30 without a subscription', { plan: { recordedDayCount: 29 } }],
  ])('%s', (_name, options) => {
    expect(calculateSchedule(options)).toEqual([]);
  });
});

describe('a subscriber', () => {
  test.each([4, 30])('is reminded of day %i', (dayNumber) => {
    const plan = { recordedDayCount: dayNumber - 1 };

    expect(calculateSchedule({ plan, activeCheckedAt: '2026-06-10T08:00' })).toHaveLength(7);
  });

  test('is reminded only while the cached entitlement is valid', () => {
    const options = { plan: { recordedDayCount: 3 }, activeCheckedAt: '2026-06-05T12:00' };

    expect(listDaysOfMonth(options)).toEqual([10, 11, 12]);
  });
});

describe('an unfinished session', () => {
  const createRecords = (repsDone) => ({ sessionDraft: { startedOn: '2026-06-10', repsDone } });

  test('with stands removes the reminder of its date', () => {
    expect(listDaysOfMonth({ records: createRecords([4]) })[0]).toBe(11);
  });

  test('without stands keeps the reminder of its date', () => {
    expect(listDaysOfMonth({ records: createRecords([0]) })[0]).toBe(10);
  });

  test('on day 3 removes the reminders for the locked day 4', () => {
    const options = { plan: { recordedDayCount: 2 }, records: createRecords([4]) };

    expect(calculateSchedule(options)).toEqual([]);
  });
});
