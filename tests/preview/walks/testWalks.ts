async function tapCountButton({ page, advanceSeconds }, intervalsSec) {
  for (const intervalSec of intervalsSec) {
    await advanceSeconds(intervalSec);
    await page.getByLabel('Count one stand').tap();
  }
}

/** Advances in steps, because the stop screen lasts only 1.5 s. */
async function runToDeadline({ page, advanceSeconds }) {
  while (await page.getByRole('timer').isVisible()) await advanceSeconds(0.5);
}

export const TEST_WALKS = [
  {
    scenario: 'fresh',
    run: ({ inspectState }) => inspectState('first-run', 'Before you begin'),
  },
  {
    scenario: 'profile',
    async run(preview) {
      const { press, inspectState, advanceSeconds } = preview;
      await press('Take the 30-second test');
      await inspectState('test-setup', 'Set up your chair');
      await press('Start');
      await inspectState('test-countdown', 'Get ready');
      await advanceSeconds(3);
      await inspectState('test-go', 'Count aloud');
      await tapCountButton(preview, [2, 2, 2, 2, 3]);
      await inspectState('test-run', 'seconds left');
      await tapCountButton(preview, [2, 2, 2, 2, 2, 0.1]);
      await runToDeadline(preview);
      await inspectState('test-stop', 'Sit down.');
      await advanceSeconds(2);
      await inspectState('result-double-taps', 'Possible double taps');
      await press('Use 10 instead');
      await inspectState('result-reference', 'Below the reference (11)');
      await press('Discard');
      await inspectState('result-discard-dialog', 'Discard this result?');
      await press('Keep it');
      await press('About this reference');
      await inspectState('about-reference', 'What it means');
      await press('Back');
      await press('Save');
      await inspectState('plan-offer', '10 stands saved');
      await press('Start 30-day plan');
      await inspectState('reminder-offer', 'Would a daily reminder help?');
      await press('No, thank you');
      await inspectState('today-day-1', 'Start set 1');
    },
  },
  {
    scenario: 'empty',
    async run({ page, press, inspectState, advanceSeconds }) {
      await inspectState('home-empty', 'How strong are your legs?');
      await press('History');
      await inspectState('history-empty', 'No tests yet');
      await press('Take the 30-second test');
      await press('Start');
      await advanceSeconds(36);
      await inspectState('result-no-taps', 'How many stands did you do?');
      await page.reload();
      await inspectState('result-recovered', 'Not saved yet');
      await press('Save');
      await inspectState('result-zero-dialog', 'Save 0 stands?');
      await press('Save 0 stands');
      await inspectState('plan-offer-no-profile', 'Add your age');
      await press('Not now');
      await inspectState('home-no-plan', 'See the 30-day plan');
      await press('History');
      await inspectState('history-one-test', 'Stands in 30 seconds');
    },
  },
  {
    scenario: 'sensor',
    async run({ press, inspectState, advanceSeconds }) {
      await press('Take the 30-second test');
      await inspectState('sensor-setup', 'Phone in front pocket');
      await press('Start');
      await inspectState('sensor-lead-in', 'Put the phone in place');
      await advanceSeconds(25);
      await inspectState('sensor-run', 'The phone is counting');
      await press('Stop early');
      await inspectState('sensor-stop-dialog', 'Stop the test?');
      await advanceSeconds(22);
      await inspectState('sensor-pickup', 'The test is over');
      await press('See my result');
      await inspectState('sensor-result', 'The phone counted 9');
    },
  },
  {
    scenario: 'sensor-lost',
    async run({ press, inspectState, advanceSeconds }) {
      await press('Take the 30-second test');
      await press('Start');
      await advanceSeconds(26);
      await inspectState('sensor-lost-run', 'The phone cannot count');
      await advanceSeconds(20);
      await press('See my result');
      await inspectState('sensor-lost-result', 'could not count the whole test');
    },
  },
  {
    scenario: 'sensor-silent',
    async run({ press, inspectState, advanceSeconds }) {
      await press('Take the 30-second test');
      await press('Start');
      await advanceSeconds(2);
      await inspectState('sensor-silent-lead-in', 'cannot count this time');
    },
  },
  {
    scenario: 'sensor-unavailable',
    async run({ press, inspectState }) {
      await press('Take the 30-second test');
      await inspectState('sensor-unavailable-setup', 'Not available');
    },
  },
  {
    scenario: 'day-30',
    async run(preview) {
      const { press, inspectState, advanceSeconds } = preview;
      await inspectState('home-day-30', 'Your retest');
      await press('Today’s session');
      await inspectState('today-retest', 'Time for your retest');
      await press('Take the retest');
      await inspectState('retest-setup', 'from your first test');
      await press('Start');
      await tapCountButton(preview, [5, 2, 2]);
      await press('Stop early');
      await advanceSeconds(2);
      await inspectState('result-stopped-early', 'Day 30 stays open');
      await press('Save');
      await inspectState('test-saved', 'Day 30 will wait for you');
      await press('Back to Home');
      await press('Take a practice test');
      await press('Start');
      await tapCountButton(preview, [5]);
      await advanceSeconds(31);
      await inspectState('result-stray-tap', 'Counted aloud?');
      await press('Save');
      await inspectState('practice-saved', 'That was practice');
    },
  },
];
