import { MAX_BACKUP_BYTES } from '../../constants/limits';
import { parseBackup, type ParsedBackup } from '../../services/backup/backupFile';
import { createReportHtml } from '../../services/report/reportHtml';
import { serializeDocument } from '../../services/userData/document';
import type { AppThunk } from '../types';
import { selectUserData } from '../userData/userDataSelectors';

export function shareReport(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { clock, files }) => {
    const html = createReportHtml(selectUserData(getState()), clock.getWallTimeMs());
    await files.sharePdf(`Upstanding report ${clock.getLocalDate()}.pdf`, html);
  };
}

export function shareBackup(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { clock, files }) => {
    const json = serializeDocument(selectUserData(getState()), clock.getWallTimeMs());
    await files.shareJson(`Upstanding backup ${clock.getLocalDate()}.json`, json);
  };
}

/** Reads and validates a file without changing any data. Resolves to null when the user cancels. */
export function pickBackup(): AppThunk<Promise<ParsedBackup | null>> {
  return async (_dispatch, _getState, { files }) => {
    const file = await files.pickTextFile(MAX_BACKUP_BYTES).catch(() => null);
    if (!file) return { status: 'refused', problem: 'readFailed' };
    if (file.status === 'tooLarge') return { status: 'refused', problem: 'tooLarge' };
    return file.status === 'picked' ? parseBackup(file.text) : null;
  };
}
