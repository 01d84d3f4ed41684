import { CONTENT_TYPES } from '@muselet/domain';
import Fastify from 'fastify';
import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import { registerErrorHandlers } from './errorHandlers';

const INTERNAL_ERROR_BODY = { code: 'internal_error', message: 'The request failed; see the server log' };

function callHandler(handler) {
  const server = Fastify();
  registerErrorHandlers(server);
  return server.get('/', handler).inject({ url: '/' });
}

it('hides the message of an unexpected error', async () => {
  const response = await callHandler(() => Promise.reject(new Error('relation "sales" does not exist')));

  expect([response.statusCode, response.json()]).toEqual([500, INTERNAL_ERROR_BODY]);
});

it('answers with an API error when a download fails before its first byte', async () => {
  const stream = new Readable({ read: () => stream.destroy(new Error('Connection terminated')) });

  const response = await callHandler((_request, reply) =>
    reply.header('content-disposition', 'attachment').type(CONTENT_TYPES.xlsx).send(stream),
  );

  expect([response.statusCode, response.json()]).toEqual([500, INTERNAL_ERROR_BODY]);
  expect(response.headers).not.toHaveProperty('content-disposition');
});
