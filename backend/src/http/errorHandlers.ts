import { ApiError } from '@muselet/domain';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailableError } from '../db/connectionErrors';

/** A message can quote the input. */
const MAX_MESSAGE_LENGTH = 500;

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError)
    return new ApiError('database_unavailable', 'The database does not answer');
  const { statusCode = 500 } = error;
  if (statusCode >= 500) return new ApiError('internal_error', 'The request failed; see the server log');
  if (statusCode === 413) return new ApiError('payload_too_large', error.message);
  if (statusCode === 429) return new ApiError('rate_limited', error.message);
  return new ApiError('invalid_request', error.message);
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, blockers } = toApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  // A download that fails before its first byte has already set the headers of its file.
  reply.removeHeader('content-disposition').type('application/json');
  reply.code(status).send({ code, message: message.slice(0, MAX_MESSAGE_LENGTH), blockers });
}

export function registerErrorHandlers(server: FastifyInstance): void {
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches this method and path');
  });
}
