export const FAILURE_WALKS = [
  {
    scenario: 'unreadable-data',
    async run({ press, inspectState }) {
      await inspectState('data-unreadable', 'could not be opened');
      await press('Retry');
      await inspectState('data-retry-failed', 'still cannot be opened');
    },
  },
  {
    scenario: 'truncated-data',
    async run({ press, inspectState }) {
      await inspectState('data-damaged', 'is damaged');
      await press('Start again');
      await inspectState('data-reset-dialog', 'Start again?');
    },
  },
  {
    scenario: 'newer-data',
    run: ({ inspectState }) => inspectState('data-newer', 'Please update the app'),
  },
  {
    scenario: 'write-failure',
    async run({ press, inspectState }) {
      await press('Today’s session');
      await press('Start set 1');
      await inspectState('write-failure', 'Your latest change is not saved');
    },
  },
  {
    scenario: 'system-errors',
    async run({ press, inspectState }) {
      await press('History');
      await press('Share a report');
      await inspectState('report-failed', 'could not be shared');
      await press('OK');
      await press('Back');
      await press('Settings');
      await press('Backup');
      await press('Save a backup');
      await inspectState('backup-failed', 'could not be made');
      await press('OK');
      await press('Back');
      await press('About the reference');
      await press('Open the source');
      await inspectState('source-link-failed', 'Search the web');
      await press('OK');
      await press('Back');
      await press(/^Manage subscription/);
      await inspectState('manage-subscription-failed', 'round account button');
      await press('OK');
      await press('Delete all data');
      await press('Delete everything');
      await inspectState('delete-all-failed', 'could not be deleted');
    },
  },
  {
    scenario: 'settings-crash',
    expectedConsoleError: /Render error simulated by the scenario/,
    async run({ press, inspectState }) {
      await press('Settings');
      await inspectState('error-boundary', 'Something went wrong');
    },
  },
];
