import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { launchChromium } from '../chromium';
import { createEndToneWav } from './endTone';
import { writeIconFont } from './iconFont';
import { createIconSvg, ICON_SPECS } from './icons';

const OUTPUT_DIRECTORY = join(__dirname, '../../assets');

async function writeIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const spec of ICON_SPECS) {
      await page.setContent(createIconSvg(spec));
      await page
        .locator('svg')
        .screenshot({ path: join(OUTPUT_DIRECTORY, spec.fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

async function generateAssets(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(join(OUTPUT_DIRECTORY, 'end-tone.wav'), createEndToneWav());
  await writeIconFont(OUTPUT_DIRECTORY);
  await writeIcons();
}

generateAssets().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
