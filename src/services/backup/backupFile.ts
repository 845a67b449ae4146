import type { WriteFailure } from '../persistence/userDataRepository';
import { findInconsistency, type Inconsistency } from '../userData/consistency';
import { parseDocument, type DocumentProblem, type UserDataDocument } from '../userData/document';

export type BackupProblem =
  DocumentProblem | Inconsistency | 'tooLarge' | 'readFailed' | WriteFailure;

export type ParsedBackup =
  { status: 'valid'; document: UserDataDocument } | { status: 'refused'; problem: BackupProblem };

export function parseBackup(text: string): ParsedBackup {
  const result = parseDocument(text);
  if (result.status !== 'parsed') return { status: 'refused', problem: result.status };
  const inconsistency = findInconsistency(result.document.data);
  if (inconsistency) return { status: 'refused', problem: inconsistency };
  return { status: 'valid', document: result.document };
}
