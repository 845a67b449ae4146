import { installFakeTimers, launchStore } from '../../../tests/model/launchStore';
import { createTestDevice } from '../../../tests/support/testDevice';
import { MAX_BACKUP_BYTES } from '../../constants/limits';
import { pickBackup } from './sharingThunks';

describe('pickBackup', () => {
  let device;
  let store;

  beforeEach(async () => {
    installFakeTimers();
    device = createTestDevice();
    ({ store } = await launchStore(device));
  });

  test('passes the size limit to the picker', async () => {
    await store.dispatch(pickBackup());

    expect(device.files.pickTextFile).toHaveBeenCalledWith(MAX_BACKUP_BYTES);
  });

  test('refuses a file over the size limit', async () => {
    device.files.pickTextFile.mockResolvedValue({ status: 'tooLarge' });

    expect(await store.dispatch(pickBackup())).toEqual({ status: 'refused', problem: 'tooLarge' });
  });

  test('refuses a file that cannot be read', async () => {
    device.files.pickTextFile.mockRejectedValue(new Error('Read failure'));

    expect(await store.dispatch(pickBackup())).toEqual({
      status: 'refused',
      problem: 'readFailed',
    });
  });
});
