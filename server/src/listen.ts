import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Listens until SIGINT or SIGTERM, then finishes the requests in progress. */
export async function listenUntilSignal(app: FastifyInstance, host: string, port: number): Promise<void> {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err }) => {
    if (err) {
      app.log.error({ err }, 'Uncaught error');
    }
    // A keep-alive connection whose request finishes after `close` would otherwise stay open until the timeout.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    await app.close();
  });
  await app.listen({ host, port });
}
