import { openPreviewPage } from './previewPage';
import { COLOR_SCHEMES, VIEWPORTS } from './variants';

/**
 * Runs `walk` on the smallest phone. At each state that it reaches, calls
 * `onState(page, { stateName, variantName })` in every viewport and color scheme.
 * Returns the console errors and outside requests.
 */
export async function runWalk({ browser, origin, walk, textSize, onState }) {
  const preview = await openPreviewPage(browser, origin, walk.scenario, textSize);
  const { page } = preview;

  async function inspectState(stateName, expectedText) {
    await preview.waitForText(expectedText);
    // Reversed, so that the walk continues on the first viewport.
    for (const viewport of [...VIEWPORTS].reverse()) {
      await page.setViewportSize(viewport);
      await preview.waitForLayout();
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await preview.waitForLayout();
        await onState(page, {
          stateName,
          variantName: `${viewport.name}-${colorScheme}-${textSize.name}`,
        });
      }
    }
  }

  try {
    await walk.run({ ...preview, inspectState });
    return preview.violations;
  } finally {
    await preview.close();
  }
}
