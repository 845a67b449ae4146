import { join } from 'node:path';

import { ACTIVATION_DELAY_MS, REPEATED_PRESS_MS } from '../../src/constants/durations';
import { VIEWPORTS } from './variants';

const START_TIME = new Date('2027-03-18T10:00:00');
const CONTROL_SELECTOR = 'button, [role=button], [role=link], [role=switch], [role=radio]';

/** Opens a scenario on a paused clock. Console errors and outside requests go to `violations`. */
export async function openPreviewPage(browser, origin, scenario, textSize) {
  const context = await browser.newContext({
    viewport: VIEWPORTS[0],
    hasTouch: true,
    locale: 'en-US',
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  const violations = [];

  page.on('console', (message) => {
    if (message.type() === 'error')
      violations.push({ rule: 'console error', detail: message.text() });
  });
  page.on('pageerror', (error) =>
    violations.push({ rule: 'console error', detail: error.message }),
  );
  await context.route(
    (url) => url.origin !== origin,
    (route) => {
      violations.push({ rule: 'outside request', detail: route.request().url() });
      return route.abort();
    },
  );

  await page.addInitScript({ path: join(__dirname, 'layoutRules.js') });
  // Captures the real `requestAnimationFrame` before the paused clock replaces it.
  await context.addInitScript(
    '{ const request = requestAnimationFrame; waitForFrame = () => new Promise((resolve) => request(resolve)); }',
  );
  await page.clock.install({ time: START_TIME.getTime() - 60_000 });
  await page.clock.pauseAt(START_TIME);
  await page.goto(
    `${origin}/?scenario=${scenario}&textScale=${textSize.textScale}&fontScale=${textSize.fontScale}`,
  );

  /** A frame delivers resize events; the timers that follow deliver React Native's layout events. */
  async function waitForLayout() {
    for (let round = 0; round < 2; round += 1) {
      await page.evaluate('waitForFrame()');
      await page.clock.runFor(5);
    }
  }

  /** Polls with the page's clock running, because the app's own loading depends on timers. */
  async function waitUntilVisible(locator) {
    for (let attempt = 0; attempt < 300 && !(await locator.isVisible()); attempt += 1) {
      await page.waitForTimeout(20);
      await page.clock.runFor(2);
    }
    await locator.waitFor({ timeout: 1000 });
  }

  const findText = (text) => page.getByText(text).filter({ visible: true }).first();

  async function press(name) {
    const control = page
      .getByLabel(name, { exact: true })
      .and(page.locator(CONTROL_SELECTOR))
      .filter({ visible: true })
      .last();
    await waitUntilVisible(control);
    await page.clock.runFor(Math.max(REPEATED_PRESS_MS, ACTIVATION_DELAY_MS));
    await control.click();
    await waitForLayout();
  }

  await waitUntilVisible(findText(/\w/));

  return {
    page,
    violations,
    waitForLayout,
    press,
    waitForText: (text) => waitUntilVisible(findText(text)),
    advanceSeconds: (seconds) => page.clock.runFor(seconds * 1000),
    close: () => context.close(),
  };
}
