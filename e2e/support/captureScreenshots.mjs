import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory = 'screenshots', ...testFiles] = process.argv.slice(2);
const { status } = spawnSync('npx', ['playwright', 'test', ...(testFiles.length > 0 ? testFiles : ['e2e/screens/'])], {
  stdio: 'inherit',
  env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
});
process.exitCode = status ?? 1;
