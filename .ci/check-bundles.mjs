import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Fails if an exported phone bundle has a module from outside the production source, or an unused font.
const [exportDirectory] = process.argv.slice(2);
const { fileMetadata } = JSON.parse(readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'));

/** The entries of src/constants/fontFiles.ts: six text fonts and Ionicons. */
const EXPECTED_FONT_COUNT = 7;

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
  const fontCount = fileMetadata[platform].assets.filter(({ ext }) => ext === 'ttf').length;
  if (fontCount !== EXPECTED_FONT_COUNT) {
    throw new Error(`The ${platform} bundle has ${fontCount} fonts, expected ${EXPECTED_FONT_COUNT}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, and ${fontCount} fonts`);
}
