import {
  createSampleData,
  createSamplePlan,
  createSampleTest,
  createTenYearsData,
} from '../../../dev/sampleData';
import { formatDate } from '../text/dates';
import { createReportHtml } from './reportHtml';

const TODAY = '2026-06-10';
const PROFILE = { birthYear: 1960, sex: 'female' };

const renderHtml = (data) => createReportHtml(data, Date.parse('2026-06-10T20:00:00Z'));

function extractText(markup) {
  return markup
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

const renderText = (records, settings = {}) =>
  extractText(renderHtml(createSampleData(records, settings)));

const createTests = (...overrideList) => ({
  tests: overrideList.map((overrides) => createSampleTest(TODAY, overrides)),
});

const createPlan = (options) =>
  createSamplePlan({ recordedDayCount: 30, lastDayOn: TODAY, ...options });

/** The text of each cell of each row after the header. */
function listTableRows(data) {
  const rows = renderHtml(data).split('<tr>').slice(2);
  return rows.map((row) => row.match(/<td.*?<\/td>/gs).map(extractText));
}

test('throws without a test', () => {
  expect(() => renderHtml(createSampleData())).toThrow('data.tests');
});

test('says that the test was self-administered', () => {
  expect(renderText(createTests({}))).toContain('Self-administered');
});

test('loads nothing from outside the page', () => {
  expect(renderHtml(createTenYearsData(TODAY))).not.toMatch(/src=|href=|url\(|<script/);
});

test('leads with the latest result', () => {
  expect(renderText(createTests({ count: 8 }, { count: 12 }))).toContain(
    'Latest result 12 stands in 30 seconds',
  );
});

describe('the reference', () => {
  test('is given with its group for an eligible test', () => {
    expect(renderText(createTests({ count: 10 }), PROFILE)).toContain(
      'Below the reference (11) The reference is 11 for women aged 65 to 69.',
    );
  });

  test('names its source', () => {
    expect(renderText(createTests({ count: 10 }), PROFILE)).toContain(
      '25th percentile for age and sex. CDC STEADI',
    );
  });

  test.each([
    ['an early stop', { completedFullTime: false, elapsedSec: 18 }, PROFILE],
    ['a test with hands', { usedHands: true }, PROFILE],
    ['a 45-year-old', {}, { ...PROFILE, birthYear: 1981 }],
    ['a user without a profile', {}, {}],
  ])('is absent for %s', (_name, overrides, profile) => {
    expect(renderText(createTests(overrides), profile)).not.toMatch(/reference|STEADI/i);
  });
});

describe('first test and retest', () => {
  test('are both shown, in that order', () => {
    const text = renderText(createPlan({ baseline: { count: 8 }, retest: { count: 12 } }));

    expect(text).toMatch(/First test and retest 8 first test .* 12 retest /);
  });

  test.each([
    [{}, { count: 13 }, '3 more stands More than day-to-day variation'],
    [{}, { count: 12 }, '2 more stands Within day-to-day variation'],
    [{}, { count: 7 }, '3 fewer stands More than day-to-day variation'],
    [{ completedFullTime: false }, {}, 'Not directly comparable The first test stopped early.'],
    [{ usedHands: true }, {}, 'Not directly comparable Hands were used in only one'],
    [{ usedHands: true }, { usedHands: true }, 'Hands were used in both.'],
  ])('of 10 stands with %j, then %j, read "%s"', (baseline, retest, expectedText) => {
    expect(renderText(createPlan({ baseline, retest }))).toContain(expectedText);
  });

  test('show the first test alone before day 30', () => {
    const text = renderText(createPlan({ recordedDayCount: 12, baseline: { count: 8 } }));

    expect(text).toMatch(/8 first test .* No retest on record/);
  });
});

describe('the plan summary', () => {
  test('gives the days done', () => {
    const text = renderText(createPlan({ recordedDayCount: 13, partialDayNumbers: [2] }));

    expect(text).toContain('30-day plan: 12½ of 30 days done — 42%');
  });

  test('says when no plan has started', () => {
    expect(renderText(createTests({}))).toContain('30-day plan: not started.');
  });

  test('also gives the days behind the comparison once a new plan has started', () => {
    const finished = createPlan({ lastDayOn: '2026-06-01', partialDayNumbers: [2, 3] });
    const active = createPlan({ recordedDayCount: 2 });
    const text = renderText({
      tests: [...finished.tests, ...active.tests],
      plans: [...finished.plans, ...active.plans],
    });

    expect(text).toMatch(/30-day plan: 2 of 30 .* Plan before the retest: 29 of 30 days done/);
  });
});

describe('the table', () => {
  const createDefaultTests = (testCount) => createTests(...Array(testCount).fill({}));

  test('lists the newest test first, with how each was done', () => {
    const records = createTests(
      { count: 9, kind: 'baseline' },
      { count: 4, completedFullTime: false, elapsedSec: 18, usedHands: true },
      { count: 11, countSource: 'sensor' },
    );
    const date = formatDate(records.tests[0].takenAt, 'shortWithYear');

    expect(listTableRows(createSampleData(records))).toEqual([
      [date, '11', '30 s', 'Full test, no hands · Counted by phone', ''],
      [date, '4', '18 s', 'Stopped early · Hands used', ''],
      [date, '9', '30 s', 'Full test, no hands', 'Start of a plan'],
    ]);
  });

  test.each([12, 13, 1000])('of %i tests has 12 rows', (testCount) => {
    expect(listTableRows(createSampleData(createDefaultTests(testCount)))).toHaveLength(12);
  });

  test.each([
    [12, undefined],
    [13, '1 older test left out'],
    [1000, '988 older tests left out'],
  ])('of %i tests has the note %s', (testCount, expectedNote) => {
    const text = renderText(createDefaultTests(testCount));

    expect(text.match(/\d+ older tests? left out/)?.[0]).toBe(expectedNote);
  });
});

describe('the chart', () => {
  test('is left out for a single test', () => {
    expect(renderText(createTests({}))).not.toContain('Stands per test');
  });

  test('draws an early stop hollow', () => {
    const data = createSampleData(createTests({}, { completedFullTime: false }));
    const [chart] = renderHtml(data).match(/<svg class="chart".*?<\/svg>/s);

    expect(chart.match(/fill="#\w+"/g)).toEqual(['fill="#000"', 'fill="#fff"']);
  });
});
