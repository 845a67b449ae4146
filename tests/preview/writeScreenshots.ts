import { join } from 'node:path';

import { launchChromium } from '../../scripts/chromium';
import { PROJECT_ROOT } from '../../scripts/expoExport';
import { startPreviewServer } from '../../scripts/previewServer';
import { selectWalks } from './allWalks';
import { runWalk } from './runWalk';
import { TEXT_SIZES } from './variants';

const OUTPUT_DIRECTORY = join(PROJECT_ROOT, 'screenshots');
/** React Native for Web reports the final scroll offset after this delay. */
const SCROLL_END_MS = 100;

/** Scrolls the front scroll view to `fraction` of its range. Returns false when nothing scrolls. */
async function scrollScreen(page, fraction) {
  const isScrollable = await page.evaluate((scrollFraction) => {
    const root = document.querySelector('[aria-modal=true]') ?? document.body;
    const scrollView = [...root.querySelectorAll('div')].find(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' &&
        element.scrollHeight > element.clientHeight,
    );
    if (scrollView) scrollView.scrollTop = scrollFraction * scrollView.scrollHeight;
    return scrollView !== undefined;
  }, fraction);
  if (isScrollable) {
    await page.evaluate('waitForFrame()');
    await page.clock.runFor(SCROLL_END_MS);
  }
  return isScrollable;
}

async function writeScreenshots(page, { stateName, variantName }) {
  const pathPrefix = join(OUTPUT_DIRECTORY, variantName, stateName);
  const isScrollable = await scrollScreen(page, 0);
  await page.screenshot({ path: `${pathPrefix}.png` });
  if (!isScrollable) return;
  await scrollScreen(page, 1);
  await page.screenshot({ path: `${pathPrefix}.end.png` });
}

async function writeAllScreenshots() {
  const walks = selectWalks();
  const server = await startPreviewServer('screenshots');
  const browser = await launchChromium();
  try {
    await Promise.all(
      TEXT_SIZES.map(async (textSize) => {
        for (const walk of walks) {
          await runWalk({
            browser,
            origin: server.origin,
            walk,
            textSize,
            onState: writeScreenshots,
          });
        }
      }),
    );
    console.log(`Wrote the screenshots to ${OUTPUT_DIRECTORY}`);
  } finally {
    await browser.close();
    server.close();
  }
}

void writeAllScreenshots();
