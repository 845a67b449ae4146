import * as z from 'zod/mini';

import { userDataSchema, type UserData } from './schema';

const APP_MARKER = 'upstanding';
const FORMAT_VERSION = 1;

const headerSchema = z.object({ app: z.literal(APP_MARKER), formatVersion: z.catch(z.int(), 0) });

// Every launch validates all records, which a compiled schema does several times faster. Zod falls
// back to its ordinary parser where the engine cannot compile code at run time.
const documentSchema = z.compile(
  z.object({
    app: z.literal(APP_MARKER),
    formatVersion: z.literal(FORMAT_VERSION),
    savedAt: z.iso.datetime(),
    data: userDataSchema,
  }),
);

/** The format of both the stored data and a backup file. */
export type UserDataDocument = z.infer<typeof documentSchema>;

export type DocumentProblem = 'empty' | 'truncated' | 'foreign' | 'unsupportedVersion' | 'invalid';

type ParsedDocument =
  { status: 'parsed'; document: UserDataDocument } | { status: DocumentProblem };

// Tests and plans are immutable, and a change replaces few of them. Reusing the JSON of the others
// keeps a write from blocking a tap as the history grows.
const recordJsonCache = new WeakMap<object, string>();

function serializeRecord(record: object): string {
  const json = recordJsonCache.get(record) ?? JSON.stringify(record);
  recordJsonCache.set(record, json);
  return json;
}

function serializeData(data: UserData): string {
  const fields = Object.entries(data).map(([name, value]) => {
    const json = Array.isArray(value)
      ? `[${value.map(serializeRecord).join(',')}]`
      : JSON.stringify(value);
    return `"${name}":${json}`;
  });
  return `{${fields.join(',')}}`;
}

/** Equals `JSON.stringify` of the `UserDataDocument`. */
export function serializeDocument(data: UserData, wallTimeMs: number): string {
  const savedAt = new Date(wallTimeMs).toISOString();
  return `{"app":"${APP_MARKER}","formatVersion":${FORMAT_VERSION},"savedAt":"${savedAt}","data":${serializeData(data)}}`;
}

function classifyMalformedJson(json: string): DocumentProblem {
  const documentPrefix = `{"app":"${APP_MARKER}"`;
  const jsonPrefix = json.slice(0, 200).replace(/\s/g, '').slice(0, documentPrefix.length);
  return documentPrefix.startsWith(jsonPrefix) ? 'truncated' : 'foreign';
}

export function parseDocument(text: string): ParsedDocument {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') return { status: 'empty' };

  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    return { status: classifyMalformedJson(json) };
  }

  const header = headerSchema.safeParse(value);
  if (!header.success) return { status: 'foreign' };
  if (header.data.formatVersion > FORMAT_VERSION) return { status: 'unsupportedVersion' };

  const document = documentSchema.safeParse(value);
  return document.success ? { status: 'parsed', document: document.data } : { status: 'invalid' };
}
