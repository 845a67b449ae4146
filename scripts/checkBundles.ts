import { listBundledModules, measureBundleSizes } from './productionBundles';

const ENTRY_MODULE_PATH = '/index.ts';
const DEVELOPMENT_DIRECTORIES = ['/dev/', '/tests/', '/scripts/'];

function isDevelopmentModule(modulePath: string): boolean {
  return DEVELOPMENT_DIRECTORIES.some((directory) => modulePath.startsWith(directory));
}

const failures: string[] = [];

for (const { platform, modulePaths } of listBundledModules()) {
  console.log(`Modules, ${platform}: ${modulePaths.length}`);
  // Without this, a change in the format of the paths would let every module pass.
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    failures.push(`The ${platform} source map does not list ${ENTRY_MODULE_PATH}.`);
  }
  for (const modulePath of modulePaths.filter(isDevelopmentModule)) {
    failures.push(`The ${platform} bundle contains the development module ${modulePath}.`);
  }
}

for (const { name, byteCount, maxByteCount } of measureBundleSizes()) {
  console.log(`${name}: ${byteCount} of ${maxByteCount} bytes`);
  if (byteCount > maxByteCount) {
    failures.push(`${name}: ${byteCount} bytes exceeds the budget of ${maxByteCount}.`);
  }
}

for (const failure of failures) console.error(failure);
if (failures.length > 0) process.exitCode = 1;
