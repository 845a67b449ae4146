import { MIN_DETECTABLE_CHANGE } from '../../constants/limits';
import { compareTests, type Comparison } from '../plan/comparison';
import { compareWithReference, isStandardTest } from '../reference/reference';
import { formatDate } from '../text/dates';
import { describeDifference, describeProgress, PLAN_STATUS_LABELS } from '../text/planText';
import { formatQuantity } from '../text/quantities';
import {
  describeCountUnit,
  describeReferenceGroup,
  describeReferenceResult,
  listTestConditions,
  TEST_KIND_LABELS,
} from '../text/testText';
import { parseLocalDate } from '../time/localDate';
import type { Plan, TestResult, UserData } from '../userData/schema';
import { html, type Markup } from './html';

const EXCEEDS_VARIATION = `More than day-to-day variation (${MIN_DETECTABLE_CHANGE} or more stands).`;

const VERDICT_NOTES: Record<Comparison['verdict'], string> = {
  higher: EXCEEDS_VARIATION,
  lower: EXCEEDS_VARIATION,
  similar: `Within day-to-day variation (fewer than ${MIN_DETECTABLE_CHANGE} stands).`,
  baselineStoppedEarly: 'The first test stopped early.',
  handUseDiffers: 'Hands were used in only one of the tests.',
};

function formatTestDate(test: TestResult): string {
  return formatDate(test.takenAt, 'shortWithYear');
}

/** Bold when the test departed from the protocol, since its count is then not comparable. */
function renderConditions(test: TestResult): Markup {
  const conditions = listTestConditions(test);
  if (!isStandardTest(test)) return html`<b>${conditions.join(' · ')}</b>`;
  return html`${['Full test, no hands', ...conditions].join(' · ')}`;
}

function findLastRetestedPlan(plans: readonly Plan[]): Plan | undefined {
  return plans.findLast(({ retestId }) => retestId !== null);
}

export function renderLatestResult(test: TestResult): Markup {
  const reference = compareWithReference(test);
  return html`
    <section class="box">
      <h2>Latest result</h2>
      <p><span class="numeral">${test.count}</span> <b>${describeCountUnit(test)}</b></p>
      <p>${formatTestDate(test)} · ${renderConditions(test)}</p>
      ${
        reference &&
        html`
          <p class="verdict">${describeReferenceResult(reference)}</p>
          <p>
            The reference is ${reference.norm.belowAverageThreshold} for
            ${describeReferenceGroup(reference.norm)}.
          </p>
        `
      }
    </section>
  `;
}

function renderComparedTest(label: string, test: TestResult): Markup {
  return html`
    <div>
      <p><span class="numeral">${test.count}</span> <b>${label}</b></p>
      <p>${formatTestDate(test)}</p>
    </div>
  `;
}

/** Shows the newest plan that has a retest, or else the first test of the newest plan. */
export function renderComparison({ tests, plans }: UserData): Markup {
  const plan = findLastRetestedPlan(plans) ?? plans.at(-1);
  const baseline = tests.findLast(({ id }) => id === plan?.baselineTestId);
  const retest = tests.findLast(({ id }) => id === plan?.retestId);
  if (!baseline || !retest) {
    return html`<section class="box">
      <h2>First test and retest</h2>
      ${baseline ? renderComparedTest('first test', baseline) : null}
      <p>No retest on record. It is taken on day 30 of a plan.</p>
    </section>`;
  }
  const comparison = compareTests(baseline, retest);
  const handNote = baseline.usedHands && retest.usedHands ? ' Hands were used in both.' : '';
  return html`
    <section class="box">
      <h2>First test and retest</h2>
      <div class="columns">
        ${renderComparedTest('first test', baseline)}${renderComparedTest('retest', retest)}
      </div>
      <p class="verdict">${describeDifference(comparison)}</p>
      <p>${VERDICT_NOTES[comparison.verdict]}${handNote}</p>
    </section>
  `;
}

function formatStartDate(plan: Plan): string {
  return formatDate(parseLocalDate(plan.startedAt), 'shortWithYear');
}

/** The newest plan, and also the plan behind the comparison when that is an earlier one. */
export function renderPlanSummary(plans: readonly Plan[]): Markup {
  const plan = plans.at(-1);
  if (!plan) return html`<p><b>30-day plan:</b> not started.</p>`;
  const earlierPlanNote =
    plans.length > 1 ? ` ${formatQuantity(plans.length - 1, 'earlier plan')}.` : '';
  const retestedPlan = findLastRetestedPlan(plans);
  const retestedPlanSummary =
    retestedPlan && retestedPlan !== plan
      ? html`<p>
          Plan before the retest: ${describeProgress(retestedPlan.days)}. Started
          ${formatStartDate(retestedPlan)}.
        </p>`
      : null;
  return html`
    <p>
      <b>30-day plan: ${describeProgress(plan.days)}.</b> Started ${formatStartDate(plan)}.
      ${PLAN_STATUS_LABELS[plan.status]}.${earlierPlanNote}
    </p>
    ${retestedPlanSummary}
  `;
}

export function renderTestTable(tests: readonly TestResult[]): Markup {
  const rows = [...tests].reverse().map(
    (test) => html`
      <tr>
        <td>${formatTestDate(test)}</td>
        <td class="number"><b>${test.count}</b></td>
        <td class="number">${test.elapsedSec} s</td>
        <td>${renderConditions(test)}</td>
        <td>${TEST_KIND_LABELS[test.kind]}</td>
      </tr>
    `,
  );
  return html`
    <table>
      <tr>
        <th class="date">Date</th>
        <th class="number">Stands</th>
        <th class="number">Time</th>
        <th>How it was done</th>
        <th>Plan</th>
      </tr>
      ${rows}
    </table>
  `;
}
