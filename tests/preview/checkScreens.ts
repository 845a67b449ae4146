import assert from 'node:assert/strict';
import { availableParallelism } from 'node:os';
import { after, before, describe, test } from 'node:test';

import { launchChromium } from '../../scripts/chromium';
import { startPreviewServer } from '../../scripts/previewServer';
import { selectWalks } from './allWalks';
import { openPreviewPage } from './previewPage';
import { RULE_FAULTS } from './ruleFaults';
import { runWalk } from './runWalk';
import { TEXT_SIZES } from './variants';

const findLayoutViolations = (page) => page.evaluate('findLayoutViolations()');

describe('preview', () => {
  let server;
  let browser;

  before(async () => {
    server = await startPreviewServer('checks');
    browser = await launchChromium();
  });

  after(async () => {
    await browser?.close();
    server?.close();
  });

  describe('each rule can fail', () => {
    for (const [rule, markup] of Object.entries(RULE_FAULTS)) {
      test(rule, async () => {
        const { page, violations, close } = await openPreviewPage(
          browser,
          server.origin,
          'fresh',
          TEXT_SIZES[0],
        );
        const fault = `<div style="position: fixed; top: 0; width: 100%; background: #fff; font-size: 20px">${markup}</div>`;
        await page.evaluate(
          (html) => document.body.insertAdjacentHTML('beforeend', html),
          fault.replace('PORT', new URL(server.origin).port),
        );
        await page.waitForFunction('[...document.images].every((image) => image.complete)');

        const failedRules = [...(await findLayoutViolations(page)), ...violations].map(
          (violation) => violation.rule,
        );
        await close();
        assert.ok(
          failedRules.includes(rule),
          `Expected "${rule}" among: ${failedRules.join(', ')}`,
        );
      });
    }
  });

  describe('every state follows every rule', { concurrency: availableParallelism() }, () => {
    for (const walk of selectWalks()) {
      for (const textSize of TEXT_SIZES) {
        test(`${walk.scenario}, ${textSize.name}`, async () => {
          const messages = [];
          async function onState(page, { stateName, variantName }) {
            for (const { rule, detail } of await findLayoutViolations(page)) {
              messages.push(`${stateName} at ${variantName}: ${rule}: ${detail}`);
            }
          }

          const pageViolations = await runWalk({
            browser,
            origin: server.origin,
            walk,
            textSize,
            onState,
          });
          for (const { rule, detail } of pageViolations) {
            if (!walk.expectedConsoleError?.test(detail)) messages.push(`${rule}: ${detail}`);
          }
          assert.equal(messages.length, 0, messages.join('\n'));
        });
      }
    }
  });
});
