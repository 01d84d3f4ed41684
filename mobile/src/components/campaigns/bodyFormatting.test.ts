import { campaignFieldsSchema } from '@muselet/domain';
import { expect, it } from 'vitest';
import { applyBodyFormat } from './bodyFormatting';

it('puts the marks inside the spaces of a selection', () => {
  expect(applyBodyFormat('a new wine', { start: 1, end: 6 }, 'bold', 'text')).toBe('a **new** wine');
});

it('starts a list on a line of its own', () => {
  expect(applyBodyFormat('Wines:', { start: 6, end: 6 }, 'list', 'text')).toBe('Wines:\n- text');
});

it('inserts a link that is refused until its address is completed', () => {
  const body = applyBodyFormat('', { start: 0, end: 0 }, 'link', 'text');

  expect(campaignFieldsSchema.shape.body.safeParse(body).error?.issues).toMatchObject([
    { message: 'unfinished_link' },
  ]);
});
