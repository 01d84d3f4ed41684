import { expect, it } from 'vitest';
import { redactEmails } from './logging';

it.each([
  ['550 <owner@example.com>: no mailbox', '550 <[email]>: no mailbox'],
  ['Key (email)=(owner+bar@example.com) already exists', 'Key (email)=([email]) already exists'],
  ["550 cave.d'or@example.com is unknown", '550 [email] is unknown'],
  ['at /app/node_modules/@fastify/helmet/index.js', 'at /app/node_modules/@fastify/helmet/index.js'],
])('redacts %s', (text, expectedText) => {
  expect(redactEmails(text)).toBe(expectedText);
});
