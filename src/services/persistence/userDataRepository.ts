import { MAX_STORED_BYTES } from '../../constants/limits';
import { RECOVERY_KEY_PREFIX, USER_DATA_KEY } from '../../constants/storageKeys';
import type { ClockService, StorageService } from '../types';
import { parseDocument, serializeDocument } from '../userData/document';
import type { UserData } from '../userData/schema';

export type LoadFailure = 'readFailed' | 'invalid' | 'unsupportedVersion';
export type WriteFailure = 'writeFailed' | 'storageLimit';
export type WriteResult = 'saved' | WriteFailure;

type LoadResult =
  { status: 'loaded'; data: UserData } | { status: 'empty' } | { status: LoadFailure };

export interface UserDataRepository {
  load(): Promise<LoadResult>;
  /**
   * Keeps one write in flight and only the newest snapshot pending. A superseded call resolves
   * with the result of the snapshot that replaced it.
   */
  save(data: UserData): Promise<WriteResult>;
  /** Copies the stored text, unparsed, to a recovery key. */
  createRecoveryCopy(): Promise<void>;
  deleteRecoveryCopies(): Promise<void>;
}

export function createUserDataRepository(
  storage: StorageService,
  clock: ClockService,
): UserDataRepository {
  let lastWrite: Promise<WriteResult> = Promise.resolve('saved');
  let pendingSnapshot: { data: UserData } | null = null;

  async function writeData(data: UserData): Promise<WriteResult> {
    // The schema admits only ASCII, so the length equals the size in bytes.
    const json = serializeDocument(data, clock.getWallTimeMs());
    if (json.length > MAX_STORED_BYTES) return 'storageLimit';
    try {
      await storage.setItem(USER_DATA_KEY, json);
      return 'saved';
    } catch {
      return 'writeFailed';
    }
  }

  return {
    async load() {
      let json: string | null;
      try {
        json = await storage.getItem(USER_DATA_KEY);
      } catch {
        return { status: 'readFailed' };
      }
      if (json === null) return { status: 'empty' };

      const result = parseDocument(json);
      if (result.status === 'parsed') return { status: 'loaded', data: result.document.data };
      return { status: result.status === 'unsupportedVersion' ? result.status : 'invalid' };
    },

    save(data) {
      if (pendingSnapshot) {
        pendingSnapshot.data = data;
        return lastWrite;
      }
      const snapshot = { data };
      pendingSnapshot = snapshot;
      lastWrite = lastWrite.then(() => {
        pendingSnapshot = null;
        return writeData(snapshot.data);
      });
      return lastWrite;
    },

    async createRecoveryCopy() {
      const json = await storage.getItem(USER_DATA_KEY);
      if (json) await storage.setItem(`${RECOVERY_KEY_PREFIX}${clock.getWallTimeMs()}`, json);
    },

    async deleteRecoveryCopies() {
      const keys = await storage.getAllKeys();
      const recoveryKeys = keys.filter((key) => key.startsWith(RECOVERY_KEY_PREFIX));
      await Promise.all(recoveryKeys.map((key) => storage.removeItem(key)));
    },
  };
}
