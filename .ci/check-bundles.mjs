import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Fails if the source map of an exported phone bundle lists a module from outside the production source.
const [exportDirectory] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')).sources);
  if (!sources.includes('/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /App.tsx, so its paths cannot be checked`);
  }
  const forbiddenSources = sources.filter((source) => /^\/(dev|server|test|e2e)\//.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
