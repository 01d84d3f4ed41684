import type { FastifyError, FastifyRequest } from 'fastify';

const EMAIL_PATTERN = /[^\s<>()"=/]{1,254}@[^\s<>()"'/]+/g;

/** SMTP and PostgreSQL errors quote the addresses involved. */
export function redactEmails(text: string): string {
  return text.replace(EMAIL_PATTERN, '[email]');
}

/** Logs hold the route pattern instead of the URL, and no header or body: those carry tokens, codes and emails. */
export const LOG_SERIALIZERS = {
  req: (request: FastifyRequest): { method: string; route: string | undefined } => ({
    method: request.method,
    route: request.routeOptions.url,
  }),
  err: (error: FastifyError): { type: string; code: string; message: string; stack: string } => ({
    type: error.name,
    code: error.code,
    message: redactEmails(error.message),
    stack: redactEmails(error.stack ?? ''),
  }),
};
