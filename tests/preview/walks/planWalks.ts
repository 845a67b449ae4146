function createFinishedPlanWalk(scenario, expectedText) {
  return {
    scenario,
    async run({ press, inspectState }) {
      await press('See your results');
      await inspectState(`plan-${scenario}`, expectedText);
    },
  };
}

export const PLAN_WALKS = [
  {
    scenario: 'mid-plan',
    async run({ press, inspectState, advanceSeconds }) {
      await inspectState('home-plan', '12 of 30 days done — 40%');
      await press('History');
      await inspectState('history', 'Stands in 30 seconds');
      await press('Back');
      await press('Today’s session');
      await inspectState('today', 'Start set 1');
      await press('Start set 1');
      await press('Finish day');
      await inspectState('session-no-sets-dialog', 'No stands are recorded yet');
      await press('Keep going');
      await press('Set done');
      await advanceSeconds(70);
      await inspectState('session-rest-over', 'Your rest is over');
      await press('Start set 2');
      await inspectState('session-set', 'Set 2 of 3');
      await press('Set done');
      await advanceSeconds(23);
      await inspectState('session-rest', 'Sit and rest');
      await press('Finish day');
      await inspectState('session-finish-dialog', 'half a day');
      await press('Keep going');
      await press('Leave');
      await inspectState('session-leave-dialog', 'Leave for now?');
      await press('Yes, leave');
      await inspectState('today-resume', '2 sets done so far');
      await press('Continue with set 3');
      await press('Skip rest');
      await inspectState('session-last-set', 'Set 3 of 3');
      await press('Finish day');
      await inspectState('day-done', 'Day 13 is done');
      await press('Back to Home');
      await inspectState('home-done-for-today', 'Done for today');
      await press('See your progress');
      await inspectState('today-done', 'You did 24 stands');
    },
  },
  {
    scenario: 'day-1',
    async run({ press, inspectState }) {
      await press('Today’s session');
      await inspectState('today-chair-hold', 'Holding the chair');
      await press('Start set 1');
      await press('Set done');
      await press('Finish day');
      await press('Yes, finish');
      await inspectState('day-partly-done', 'Day 1 is partly done');
    },
  },
  {
    scenario: 'finished',
    async run({ press, inspectState }) {
      await inspectState('home-finished', 'Plan finished');
      await press('See your results');
      await inspectState('plan-finished', '4 more stands');
    },
  },
  createFinishedPlanWalk('finished-similar', '1 more stand'),
  createFinishedPlanWalk('finished-lower', '7 fewer stands'),
  createFinishedPlanWalk('finished-hands', 'Not directly comparable'),
];
