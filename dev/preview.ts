import type { DatabaseConnection } from '@muselet/backend/db/database';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import which from 'which';
import { startLocalBackend, type LocalBackend } from './localBackend';

const BUILD_DIRECTORY = fileURLToPath(new URL('dist', import.meta.url));
/** The `EXPO_PUBLIC_API_URL` of `npm run build --workspace dev`. */
const API_PREFIX = '/api';

export interface Preview {
  url: string;
  backend: LocalBackend;
  close(): Promise<void>;
}

/** Serves the release build of the browser preview and a real backend from one loopback origin. */
export async function startPreview(connection: DatabaseConnection): Promise<Preview> {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://localhost:${(httpServer.address() as AddressInfo).port}`;
  const backend = await startLocalBackend(connection, { publicUrl: url + API_PREFIX });
  const serveBuild = sirv(BUILD_DIRECTORY, { single: true, dotfiles: true, maxAge: 3600 });

  httpServer.on('request', (request, response) => {
    if (!request.url?.startsWith(`${API_PREFIX}/`)) return serveBuild(request, response);
    request.url = request.url.slice(API_PREFIX.length);
    backend.server.routing(request, response);
  });
  return {
    url,
    backend,
    async close() {
      httpServer.close().closeAllConnections();
      await backend.server.close();
    },
  };
}

export function findChromium(): string {
  const path = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (path === null)
    throw new Error(
      'chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  return path;
}
