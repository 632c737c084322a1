// Fails if an exported phone bundle holds anything from dev/ or the tests. It reads the source
// maps of `expo export --source-maps`, which name every module.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLES = 'dist/_expo/static/js';
const NOT_SHIPPED = /^\/(dev|test|scripts)\/|^\/src\/.*__tests__/;

for (const platform of ['ios', 'android']) {
  const folder = join(BUNDLES, platform);
  const modules = readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources);
  if (!modules.includes('/index.ts'))
    throw new Error(`The ${platform} bundle lacks the production entry.`);
  const strays = modules.filter((path) => NOT_SHIPPED.test(path));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
  console.log(`${platform}: ${modules.length} modules, none from dev/`);
}
