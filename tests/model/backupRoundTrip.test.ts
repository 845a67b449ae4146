import * as fc from 'fast-check';

import { replaceUserData } from '../../src/redux/persistence/persistenceThunks';
import { pickBackup, shareBackup } from '../../src/redux/sharing/sharingThunks';
import { createTestDevice } from '../support/testDevice';
import { commandSequence, runCommands } from './commands';
import { installFakeTimers, launchStore } from './launchStore';

beforeEach(() => installFakeTimers());

test('a backup of any reachable state restores durably on another phone', async () => {
  await fc.assert(
    fc.asyncProperty(commandSequence, async (commands) => {
      const oldPhone = await runCommands(commands);
      await oldPhone.dispatch(shareBackup());
      const [, text] = oldPhone.device.files.shareJson.mock.lastCall;

      const newDevice = createTestDevice({ clock: oldPhone.device.clock });
      newDevice.files.pickTextFile.mockResolvedValue({ status: 'picked', text });
      const { store } = await launchStore(newDevice);
      const backup = await store.dispatch(pickBackup());
      expect(backup).toMatchObject({ status: 'valid' });
      await store.dispatch(replaceUserData(backup.document.data));
      const { store: restartedStore } = await launchStore(newDevice);

      expect(store.getState().userData).toEqual(oldPhone.state.userData);
      expect(restartedStore.getState().userData).toEqual(oldPhone.state.userData);
    }),
    { seed: 2, numRuns: 60, includeErrorInReport: true },
  );
});
