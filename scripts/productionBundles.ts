import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PROJECT_ROOT, runExpoExport } from './expoExport';

const PLATFORMS = ['ios', 'android'] as const;

const MAX_BYTECODE_BYTES = 3_600_000;
const MAX_ASSET_BYTES = 1_000_000;

type Platform = (typeof PLATFORMS)[number];

/** The part of an export's `metadata.json` that is read here. Paths are relative to the export. */
interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

interface PlatformFiles {
  platform: Platform;
  bytecodePath: string;
  assetPaths: string[];
}

export interface BundleSize {
  name: string;
  byteCount: number;
  maxByteCount: number;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

/** Exports the production entry to a temporary directory and maps each platform's files. */
function inspectExport<Result>(
  exportArguments: string[],
  inspectFiles: (files: PlatformFiles) => Result,
): Result[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'upstanding-export-'));
  try {
    runExpoExport(PROJECT_ROOT, [
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...['--output-dir', outputDirectory],
      ...exportArguments,
    ]);
    const { fileMetadata } = readJson<ExportMetadata>(join(outputDirectory, 'metadata.json'));
    return PLATFORMS.map((platform) =>
      inspectFiles({
        platform,
        bytecodePath: join(outputDirectory, fileMetadata[platform].bundle),
        assetPaths: fileMetadata[platform].assets.map(({ path }) => join(outputDirectory, path)),
      }),
    );
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

function sumFileSizes(filePaths: string[]): number {
  return [...new Set(filePaths)].reduce((total, filePath) => total + statSync(filePath).size, 0);
}

/**
 * Exports without source maps. Hermes then keeps its debug information in the bytecode, as in a
 * default Xcode release build, so these are the larger of the two possible sizes.
 */
export function measureBundleSizes(): BundleSize[] {
  return inspectExport([], ({ platform, bytecodePath, assetPaths }) => [
    {
      name: `Hermes bytecode, ${platform}`,
      byteCount: sumFileSizes([bytecodePath]),
      maxByteCount: MAX_BYTECODE_BYTES,
    },
    {
      name: `Fonts and other assets, ${platform}`,
      byteCount: sumFileSizes(assetPaths),
      maxByteCount: MAX_ASSET_BYTES,
    },
  ]).flat();
}

/** A module path starts with `/` at the project root, as in `/src/App.tsx`. */
export function listBundledModules(): { platform: Platform; modulePaths: string[] }[] {
  return inspectExport(['--source-maps'], ({ platform, bytecodePath }) => ({
    platform,
    modulePaths: readJson<{ sources: string[] }>(`${bytecodePath}.map`).sources,
  }));
}
