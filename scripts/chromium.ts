import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { type Browser, chromium } from 'playwright-core';

const EXECUTABLE_NAME = 'chromium';

/** Stops the requests that Chromium makes on its own. */
const OFFLINE_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--disable-sync',
  '--no-first-run',
  '--no-pings',
];

function findExecutable(): string {
  const searchPath: string = process.env.PATH ?? '';
  const executablePath = searchPath
    .split(delimiter)
    .map((directory) => join(directory, EXECUTABLE_NAME))
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(`No executable named "${EXECUTABLE_NAME}" was found on PATH.`);
  }
  return executablePath;
}

/** Launches the Chromium on PATH, headless. The caller closes it. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findExecutable(), args: OFFLINE_FLAGS });
}
