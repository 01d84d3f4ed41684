import { afterEach, expect, it, vi } from 'vitest';
import { createFakeBackend, SLOW_RESPONSE_DELAY_MS } from './fakeApi';
import { ShopClient } from './shopClient';

afterEach(() => vi.useRealTimers());

it('delays a response in slow mode', async () => {
  vi.useFakeTimers();
  const backend = createFakeBackend();
  backend.failureMode = 'slow';
  const onResponse = vi.fn();
  backend.api.request('getHealth', {}).then(onResponse);

  await vi.advanceTimersByTimeAsync(SLOW_RESPONSE_DELAY_MS - 1);
  expect(onResponse).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onResponse).toHaveBeenCalledWith({ status: 'ok' });
});

it.each([
  ['down', { code: 'unreachable' }],
  ['conflict', { status: 409, blockers: [{ code: 'totals_changed' }] }],
])('refuses a close in %s mode, and stores nothing', async (failureMode, expectedError) => {
  const backend = createFakeBackend();
  const owner = await ShopClient.createShop(backend);
  const request = await owner.reviewDay();

  backend.failureMode = failureMode;
  await expect(owner.request('closeDay', request)).rejects.toMatchObject(expectedError);

  backend.failureMode = null;
  expect((await owner.closeDay()).number).toBe(1);
});

it('names the dependency of an unsupported route', async () => {
  await expect(createFakeBackend().api.request('startPasskeySignIn', {})).rejects.toThrow(
    'The fake API does not implement startPasskeySignIn, which needs WebAuthn',
  );
});

it('shares no object with its caller', async () => {
  const owner = await ShopClient.createShop(createFakeBackend());
  owner.shop.name = 'Changed';

  expect((await owner.request('pullChanges', {})).profile.shop.name).toBe('La Cave');
});
