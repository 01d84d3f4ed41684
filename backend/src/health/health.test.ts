import { expect, it } from 'vitest';
import { setUpTestBackend } from '../../test/testBackend';

const backend = setUpTestBackend();

it('answers 200 while the database answers', async () => {
  const response = await fetch(`${backend.url}/health`);

  expect(response.status).toBe(200);
});
