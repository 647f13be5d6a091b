import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Listens until SIGINT or SIGTERM, then finishes the requests in progress. */
export async function listenUntilSignal(app: FastifyInstance, host: string, port: number): Promise<void> {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err }) => {
    if (err) {
      app.log.error({ err }, 'Uncaught error');
    }
    await app.close();
  });
  await app.listen({ host, port });
}
