export const HISTORY_WALKS = [
  {
    scenario: 'varied',
    async run({ press, inspectState }) {
      await inspectState('home-labelled-test', 'Counted by phone, then corrected');
      await press('History');
      await inspectState('history-varied', 'A circled day was partly done');
      await press(/^7 stands\./);
      await inspectState('test-detail', 'Start a plan from this test');
      await press('Delete this test');
      await inspectState('test-delete-dialog', 'Delete this test and its plan?');
      await press('Keep it');
      await press('Plus one');
      await press('Back');
      await inspectState('unsaved-changes-dialog', 'Leave without saving?');
      await press('Stay here');
      await press('Save changes');
      await inspectState('test-edit-dialog', 'From 7 stands to 8 stands.');
      await press('Yes, change it');
      await inspectState('test-detail-saved', 'Your change is saved.');
      await press('Start a plan from this test');
      await press('Start 30-day plan');
      await inspectState('plan-replace-dialog', 'Replace your current plan?');
      await press('Keep my plan');
      await press('Not now');
      await press('Back');
      await press('Earlier plans');
      await inspectState('history-plans', 'Your earlier plans');
      await press(/^Started /);
      await inspectState('plan-ended-early', 'Ended early');
    },
  },
  {
    scenario: 'ten-years',
    async run({ press, inspectState }) {
      await press('History');
      await inspectState('history-ten-years', 'Last 12');
      await press('All time');
      await inspectState('history-all-time', 'typical result');
      await press('Earlier plans');
      await press(/^Started (February|January) \d+\./);
      await inspectState('plan-earlier', 'Retest');
    },
  },
  {
    scenario: 'finished',
    async run({ press, inspectState }) {
      await press('History');
      await press(/^14 stands\./);
      await press('Delete this test');
      await press('Yes, delete');
      await press('Back');
      await press('See your results');
      await inspectState('plan-without-retest', 'The retest was deleted');
    },
  },
];
