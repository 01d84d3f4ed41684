import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { createHttpApi } from './httpApi';

async function pushToServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return createHttpApi(`http://127.0.0.1:${server.address().port}`).request('pushRecords', { records: [] });
}

const respondWith = (status, body) => (_request, response) => response.writeHead(status).end(body);

it.each([
  { status: 200, body: '<html>Sign in to the Wi-Fi</html>' },
  { status: 200, body: '{"captive":true}' },
  { status: 200, body: 'null' },
  { status: 204, body: '' },
  { status: 401, body: 'Proxy login' },
  { status: 502, body: 'Bad Gateway' },
])('treats status $status with body $body as no route to the backend', async ({ status, body }) => {
  await expect(pushToServer(respondWith(status, body))).rejects.toMatchObject({ code: 'unreachable' });
});

it('treats a dropped connection as no route to the backend', async () => {
  await expect(pushToServer((request) => request.socket.destroy())).rejects.toMatchObject({
    code: 'unreachable',
  });
});

it("rejects with the API's error code", async () => {
  const body = '{"code":"rate_limited","message":"Retry later"}';

  await expect(pushToServer(respondWith(429, body))).rejects.toMatchObject({ code: 'rate_limited' });
});
