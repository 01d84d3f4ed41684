import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';
import type { ServerContext } from '../context';

const SHUTDOWN_TIMEOUT_MS = 30_000;

/** Node's `close` ends only the connections that are idle after a response. It waits for the others without limit. */
function closeConnectionsOnShutdown(server: FastifyInstance): void {
  const httpServer = server.server;
  const sockets = new Set<Socket>();
  httpServer.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  server.addHook('preClose', (done) => {
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    const timeout = setTimeout(() => {
      server.log.warn(
        `Shutdown timed out after ${SHUTDOWN_TIMEOUT_MS} ms; closing ${sockets.size} connections`,
      );
      httpServer.closeAllConnections();
    }, SHUTDOWN_TIMEOUT_MS);
    httpServer.once('close', () => clearTimeout(timeout));
    done();
  });
  server.addHook('onResponse', (_request, _reply, done) => {
    if (!httpServer.listening) httpServer.closeIdleConnections();
    done();
  });
}

/** Makes `server.close()` return as soon as the requests and background tasks in flight have finished. */
export function enableGracefulShutdown(server: FastifyInstance): Pick<ServerContext, 'runInBackground'> {
  const backgroundTasks = new Set<Promise<unknown>>();
  closeConnectionsOnShutdown(server);
  server.addHook('onClose', async () => {
    await Promise.all(backgroundTasks);
  });

  return {
    runInBackground(task) {
      const trackedTask = task
        .catch((error: unknown) => server.log.error({ err: error }, 'Background task failed'))
        .finally(() => backgroundTasks.delete(trackedTask));
      backgroundTasks.add(trackedTask);
    },
  };
}
