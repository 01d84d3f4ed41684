import { expect, it } from 'vitest';
import { normalizePhone, phoneSchema } from './phone';

it.each([
  ['06.12.34.56.78', '0612345678'],
  ['+33 (0)6 12 34 56 78', '0612345678'],
  ['0033 6 12 34 56 78', '0612345678'],
  ['33612345678', '0612345678'],
  ['+262 692 12 34 56', '0692123456'],
  ['+596 696 12 34 56', '0696123456'],
  ['+32 470 12 34 56', '0032470123456'],
])('normalizes %j to %s', (phone, expected) => {
  expect(normalizePhone(phone)).toBe(expected);
});

it.each([
  ['direction marks', '\u202D+33 6 12 34 56 78\u202C', '+33 6 12 34 56 78'],
  ['a zero-width space', '\u200B 0612345678', '0612345678'],
  ['non-breaking hyphens', '06\u201112\u201134\u201156\u201178', '06-12-34-56-78'],
])('accepts a number pasted with %s', (_title, text, expected) => {
  expect(phoneSchema.parse(text)).toBe(expected);
});

it.each(['061', 'le matin', '\u202D\u202C'])('refuses %j', (text) => {
  expect(() => phoneSchema.parse(text)).toThrow('invalid_phone');
});
