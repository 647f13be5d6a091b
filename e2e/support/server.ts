import { execFile, fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import { create } from 'axios';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** Starts the real server on loopback, with a database of its own, a fake clock and a fake mailer. */
export async function startServer(isSeeded: boolean) {
  const child = fork('test/support/e2e-server.ts', isSeeded ? ['--seed'] : [], {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exit]);
  if (!message?.url) {
    throw new Error(`The end-to-end server exited with code ${message}`);
  }
  const { url, databaseUrl } = message;
  const control = create({ baseURL: `${url}/test`, proxy: false });
  return {
    url,
    advanceTime: (durationMs: number) => control.post('/clock', { durationMs }),
    resetTime: () => control.delete('/clock'),
    getMailTo: async (email: string) => (await control.get('/mail', { params: { email } })).data,
    executeSql: async (text: string, values: unknown[] = []) => (await control.post('/sql', { text, values })).data,
    runWorkers: () => control.post('/workers', {}),
    runCommand: (...commandArguments: string[]) =>
      promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/cli.ts', ...commandArguments], {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, DATABASE_URL: databaseUrl },
      }),
    async stopServer() {
      child.disconnect();
      await exit;
    },
  };
}
