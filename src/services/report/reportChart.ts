import {
  calculateChartGeometry,
  createMarkerPath,
  MARKER_LABELS,
  type MarkerKind,
} from '../chart/chartGeometry';
import { formatDate } from '../text/dates';
import type { TestResult } from '../userData/schema';
import { html, type Markup } from './html';

const WIDTH = 680;
const HEIGHT = 150;
const AXIS_LEFT = 30;
const BOUNDS = { left: 48, right: WIDTH - 16, top: 12, bottom: HEIGHT - 22 };

function renderMarker(kind: MarkerKind, x: number, y: number): Markup {
  const fill = kind === 'stoppedEarly' ? '#fff' : '#000';
  const path = createMarkerPath(kind, x, y, 4.5);
  return html`<path d="${path}" fill="${fill}" stroke="#000" stroke-width="1.5" />`;
}

function renderLegendEntry(kind: MarkerKind): Markup {
  return html`<span
    ><svg width="12" height="12">${renderMarker(kind, 6, 6)}</svg> ${MARKER_LABELS[kind]}</span
  >`;
}

function renderDateLabel(test: TestResult, x: number, anchor: string): Markup {
  const date = formatDate(test.takenAt, 'shortWithYear');
  return html`<text x="${x}" y="${HEIGHT - 4}" text-anchor="${anchor}">${date}</text>`;
}

/** Empty with fewer than two tests, because one point shows no trend. */
export function renderChart(tests: readonly TestResult[]): Markup {
  const { points, gridLines, linePath, markerKinds } = calculateChartGeometry(tests, BOUNDS);
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || points.length < 2) return html``;

  const grid = [{ count: 0, y: BOUNDS.bottom }, ...gridLines].map(
    ({ count, y }) => html`
      <path d="M${AXIS_LEFT} ${y}H${WIDTH}" stroke="${count === 0 ? '#000' : '#bbb'}" />
      <text x="${AXIS_LEFT - 6}" y="${y + 4}" text-anchor="end">${count}</text>
    `,
  );
  const dateLabels =
    firstPoint.x === lastPoint.x
      ? renderDateLabel(firstPoint.test, firstPoint.x, 'middle')
      : [
          renderDateLabel(firstPoint.test, AXIS_LEFT, 'start'),
          renderDateLabel(lastPoint.test, WIDTH, 'end'),
        ];

  return html`
    <section>
      <div class="heading">
        <h2>Stands per test</h2>
        <p class="legend">${markerKinds.map(renderLegendEntry)}</p>
      </div>
      <svg class="chart" viewBox="0 0 ${WIDTH} ${HEIGHT}" font-size="12">
        ${grid}
        <path d="${linePath}" fill="none" stroke="#000" stroke-width="2" />
        ${points.map(({ marker, x, y }) => renderMarker(marker, x, y))} ${dateLabels}
      </svg>
    </section>
  `;
}
