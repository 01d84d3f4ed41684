import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** Forwards a loopback port to the PostgreSQL server of `databaseUrl`, so that a test can interrupt it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const clients = new Set<Socket>();
  let isAvailable = true;

  const server = createServer({ noDelay: true }, (client) => {
    if (!isAvailable) return client.resetAndDestroy();
    clients.add(client);
    pipeline(client, connect(target), client, () => clients.delete(client));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  /** While unavailable, the proxy resets open connections and new ones. */
  function setAvailable(value: boolean) {
    isAvailable = value;
    if (!isAvailable) for (const client of clients) client.destroy();
  }
  onTestFinished(() => {
    setAvailable(false);
    server.close();
  });
  return { url: url.href, setAvailable };
}
