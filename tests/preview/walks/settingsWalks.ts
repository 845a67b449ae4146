import { readFile } from 'node:fs/promises';

async function restoreFile({ page, press }, content) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press('Restore a backup'),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}

export const SETTINGS_WALKS = [
  {
    scenario: 'mid-plan',
    async run({ page, press, inspectState }) {
      await press('Settings');
      await inspectState('settings', 'Text size');
      await press('Safety');
      await inspectState('safety', 'Use a stable chair');
      await press('Back');
      await press('Profile');
      await inspectState('profile', 'Year of birth');
      await page.getByLabel('Year of birth').fill('2020');
      await press('Save profile');
      await inspectState('profile-error', 'under 18');
      await press('Clear profile');
      await inspectState('profile-clear-dialog', 'Clear your profile?');
      await press('Yes, clear it');
      await press(/^Daily reminder/);
      await press('Remind me');
      await inspectState('reminder', '10:00');
      await press('Back');
      await press('Delete all data');
      await inspectState('delete-all-dialog', 'does not cancel a subscription');
    },
  },
  {
    scenario: 'varied',
    async run(preview) {
      const { page, press, inspectState } = preview;
      await press('Settings');
      await press('Backup');
      await inspectState('backup', 'only on this phone');
      const [download] = await Promise.all([page.waitForEvent('download'), press('Save a backup')]);
      const backupJson = await readFile(await download.path(), 'utf8');
      await restoreFile(preview, backupJson.slice(0, 500));
      await inspectState('backup-refused', 'cut short');
      await restoreFile(preview, backupJson);
      await inspectState('backup-dialog', 'Restore this backup?');
      await press('Yes, restore');
      await inspectState('backup-restored', 'Your backup is restored');
    },
  },
  {
    scenario: 'notifications-denied',
    async run({ press, inspectState }) {
      await press('Settings');
      await press(/^Daily reminder/);
      await press('Remind me');
      await inspectState('reminder-denied', 'blocking reminders');
    },
  },
];
