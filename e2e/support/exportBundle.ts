import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Exports the development entry point for the browser, unless E2E_BUNDLE_DIRECTORY names an existing export. */
export default function exportBundle() {
  if (process.env.E2E_BUNDLE_DIRECTORY) {
    return;
  }
  execFileSync(path.resolve('node_modules/.bin/expo'), ['export', '--platform', 'web', '--no-minify'], {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '/' },
  });
  process.env.E2E_BUNDLE_DIRECTORY = path.resolve('dev/dist');
}
