import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { Server } from 'socket.io';
import { expect, it, onTestFinished, vi } from 'vitest';
import { discardFailedConnections } from '../../src/db/connection-failures.js';
import { createAdapterPool } from '../../src/plugins/socket-subscription.js';
import { setUpTestApp, testApp } from '../support/test-app.js';

const MAX_RECONNECTION_DELAY_MS = 3000;

setUpTestApp();

it('reconnects once when the connection drops during LISTEN', async () => {
  const pool = new pg.Pool({ connectionString: testApp.databaseUrl });
  discardFailedConnections(pool);
  pool.once('acquire', (client) => client.connection.stream.destroy());
  const removal = new Promise((resolve) => pool.once('remove', () => setImmediate(resolve)));
  const onSubscribed = vi.fn();
  const adapterPool = createAdapterPool(pool, onSubscribed);
  const connectSpy = vi.spyOn(adapterPool, 'connect');
  // Without the heartbeat's query, the first connection is the one for LISTEN.
  vi.spyOn(adapterPool, 'query').mockResolvedValue(undefined);
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const io = new Server({ adapter: createAdapter(adapterPool) });
  onTestFinished(async () => {
    await io.of('/').adapter.close();
    await pool.end();
  });

  await removal;
  vi.advanceTimersByTime(MAX_RECONNECTION_DELAY_MS);
  vi.useRealTimers();

  await expect.poll(() => onSubscribed).toHaveBeenCalled();
  expect(connectSpy).toHaveBeenCalledTimes(2);
});
