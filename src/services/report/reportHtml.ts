import { REFERENCE_CITATION } from '../../constants/reference';
import { getRecentTests } from '../chart/chartTests';
import { compareWithReference } from '../reference/reference';
import { formatDate } from '../text/dates';
import { formatQuantity } from '../text/quantities';
import type { Profile, UserData } from '../userData/schema';
import { html } from './html';
import { renderChart } from './reportChart';
import {
  renderComparison,
  renderLatestResult,
  renderPlanSummary,
  renderTestTable,
} from './reportSections';
import { REPORT_STYLES } from './reportStyles';

function describeReport({ birthYear, sex }: Profile, wallTimeMs: number): string {
  const sexText = { female: 'Female', male: 'Male', unspecified: null }[sex ?? 'unspecified'];
  const dateText = `Report made ${formatDate(new Date(wallTimeMs), 'shortWithYear')}`;
  return [sexText, birthYear && `Born ${birthYear}`, dateText].filter(Boolean).join(' · ');
}

/** A self-contained page for a clinician. `data.tests` must not be empty. */
export function createReportHtml(data: UserData, wallTimeMs: number): string {
  const latestTest = data.tests.at(-1);
  if (!latestTest) throw new Error('createReportHtml requires at least one entry in data.tests');
  const recentTests = getRecentTests(data.tests);
  const omittedCount = data.tests.length - recentTests.length;
  const omittedNote =
    omittedCount > 0
      ? html`<p>
          ${formatQuantity(omittedCount, 'older test')} left out of the chart and the table.
        </p>`
      : null;
  const sourceNote = compareWithReference(latestTest)
    ? html`<p>Reference: 25th percentile for age and sex. ${REFERENCE_CITATION}.</p>`
    : null;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Upstanding report</title>
        ${{ source: `<style>${REPORT_STYLES}</style>` }}
      </head>
      <body>
        <header>
          <div>
            <h1>30-second chair stand test</h1>
            <p><b>Self-administered</b> with the Upstanding app</p>
          </div>
          <div class="right">
            <p>Name <span class="blank"></span></p>
            <p>${describeReport(data.settings, wallTimeMs)}</p>
          </div>
        </header>
        <div class="columns">${renderLatestResult(latestTest)}${renderComparison(data)}</div>
        <section>${renderPlanSummary(data.plans)}</section>
        ${renderChart(recentTests)}
        <section>
          <div class="heading">
            <h2>Most recent tests</h2>
            ${omittedNote}
          </div>
          ${renderTestTable(recentTests)}
        </section>
        <footer>
          <p>
            Instructions given: armless chair about 43 cm (17 in) high, arms crossed on the chest,
            full stands for 30 seconds. Counts were entered or checked by the user, not by a
            clinician. Not a diagnosis.
          </p>
          ${sourceNote}
        </footer>
      </body>
    </html>`.source;
}
