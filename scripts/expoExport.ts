import { execFileSync } from 'node:child_process';
import { join, resolve } from 'node:path';

export const PROJECT_ROOT = resolve(__dirname, '..');

/** Runs `expo export` in production mode with `projectDirectory` as the Expo project root. */
export function runExpoExport(projectDirectory: string, exportArguments: string[]): void {
  execFileSync(
    process.execPath,
    [join(PROJECT_ROOT, 'node_modules/expo/bin/cli'), 'export', ...exportArguments],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}
