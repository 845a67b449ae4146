import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { MotionSample } from '../../src/services/motion/types';

const MANIFEST_FILE_NAME = 'manifest.json';
const CSV_COLUMNS = ['timeMs', 'x', 'y', 'z'];

/** A fault in the benchmark's input, reported without a stack trace. */
export class InputError extends Error {}

const fileEntrySchema = z.object({ file: z.string().min(1) });
const labelledEntrySchema = fileEntrySchema.extend({
  expectedCount: z.number().int().nonnegative(),
  kind: z.string(),
  placement: z.string(),
  source: z.string().nullish(),
  subject: z.string().nullish(),
  trial: z.string().nullish(),
  peerCount: z.number().nullish(),
});

export type Recording = z.infer<typeof labelledEntrySchema> & { samples: MotionSample[] };

function readText(filePath: string): string {
  try {
    return readFileSync(filePath, 'utf8').replace(/^\uFEFF/, '');
  } catch (error) {
    throw new InputError(`Cannot read ${filePath}: ${(error as NodeJS.ErrnoException).code}`);
  }
}

function readJson(filePath: string): unknown {
  const text = readText(filePath);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError(`${filePath} is not valid JSON: ${(error as SyntaxError).message}`);
  }
}

function readManifest<Entry>(directory: string, entrySchema: z.ZodType<Entry>): Entry[] {
  if (!existsSync(directory) || !statSync(directory).isDirectory()) {
    throw new InputError(`Directory not found: ${directory}`);
  }
  const manifestPath = path.join(directory, MANIFEST_FILE_NAME);
  const result = z.array(entrySchema).min(1).safeParse(readJson(manifestPath));
  if (!result.success) {
    throw new InputError(`${manifestPath} is malformed:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

function splitFields(line: string): string[] {
  return line.split(',').map((field) => field.trim());
}

function parseSample(line: string, location: string): MotionSample {
  const values = splitFields(line).map((field) => (field === '' ? NaN : Number(field)));
  if (values.length !== CSV_COLUMNS.length || !values.every(Number.isFinite)) {
    throw new InputError(`${location}: expected 4 finite numbers, found "${line}"`);
  }
  const [timeMs, x, y, z] = values as [number, number, number, number];
  return { timeMs, x, y, z };
}

export function readSamples(directory: string, file: string): MotionSample[] {
  const filePath = path.join(directory, file);
  const [header = '', ...lines] = readText(filePath)
    .trimEnd()
    .split(/\r\n?|\n/);
  if (splitFields(header).join() !== CSV_COLUMNS.join()) {
    throw new InputError(`${filePath}:1: expected the header ${CSV_COLUMNS.join()}`);
  }
  if (lines.length === 0) throw new InputError(`${filePath} has no samples`);
  return lines.map((line, index) => parseSample(line, `${filePath}:${index + 2}`));
}

/** Reads only the `file` field of each manifest entry. */
export function readFileNames(directory: string): string[] {
  return readManifest(directory, fileEntrySchema).map((entry) => entry.file);
}

export function readRecordings(directory: string): Recording[] {
  return readManifest(directory, labelledEntrySchema).map((entry) => ({
    ...entry,
    samples: readSamples(directory, entry.file),
  }));
}

export function isOnThigh(recording: Recording): boolean {
  return recording.placement === 'thigh' || recording.placement === 'pocket';
}

/** Held out are the 2nd, 5th, 8th… subject of each source, in code-point order. */
export function isHeldOut(recording: Recording, recordings: Recording[]): boolean {
  const sourceRecordings = recordings.filter((other) => other.source === recording.source);
  const subjects = [...new Set(sourceRecordings.map((other) => other.subject))].sort();
  return subjects.indexOf(recording.subject) % 3 === 1;
}
