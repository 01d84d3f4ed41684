import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';

/** Makes `server.close()` return as soon as the requests and background tasks in flight have finished. */
export function enableGracefulShutdown(server: FastifyInstance): Pick<ServerContext, 'runInBackground'> {
  const backgroundTasks = new Set<Promise<unknown>>();

  // A keep-alive connection that was busy when `close` started would otherwise stay open until its timeout.
  server.addHook('onResponse', (_request, _reply, done) => {
    if (!server.server.listening) server.server.closeIdleConnections();
    done();
  });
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
