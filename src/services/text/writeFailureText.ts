import type { WriteFailure } from '../persistence/userDataRepository';

export const WRITE_FAILURE_TITLE = 'Your latest change is not saved';

export const WRITE_FAILURE_MESSAGES: Record<WriteFailure, string> = {
  writeFailed: 'Your phone may be full. Keep the app open, free up some space, then press Retry.',
  storageLimit:
    'Upstanding holds as much as it can. Save a backup in Settings, then delete the first test of an old plan in History.',
};
