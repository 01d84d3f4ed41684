import { createUniqueEmail, signInByCode } from '@muselet/dev/shopClient';
import { expect, it } from 'vitest';
import { getOutcome } from '../../test/rawRequests';
import { lockTable } from '../../test/tableLock';
import { setUpTestBackend } from '../../test/testBackend';
import { deleteExpiredAuthRows } from './expiredRows';

const HOUR_MS = 60 * 60_000;
const DAY_MS = 24 * HOUR_MS;

const backend = setUpTestBackend();
const openSession = (email = createUniqueEmail()) => signInByCode(backend, email);
const refreshSession = ({ refreshToken }) => backend.api.request('refreshSession', { refreshToken });
const revokeSession = ({ refreshToken }) => backend.api.request('signOut', { refreshToken });
const tryAccessToken = ({ accessToken }) =>
  getOutcome(backend.api.request('listMyShops', {}, { accessToken }));
const tryBothTokens = async (session) => [
  await tryAccessToken(session),
  await getOutcome(refreshSession(session)),
];

it('stores neither token', async () => {
  const { accessToken, refreshToken } = await openSession();
  const storedText = JSON.stringify(
    await backend.db.selectFrom(['sessions', 'accessTokens']).selectAll().execute(),
  );

  expect(storedText).not.toContain(accessToken);
  expect(storedText).not.toContain(refreshToken);
});

it('does not accept one token as the other', async () => {
  const { accessToken, refreshToken } = await openSession();

  expect(await tryBothTokens({ accessToken: refreshToken, refreshToken: accessToken })).toEqual([
    'unauthorized',
    'unauthorized',
  ]);
});

it('replaces an access token that expired after one hour', async () => {
  const session = await openSession();
  backend.clock.advanceTime(HOUR_MS);

  expect(await tryAccessToken(session)).toBe('unauthorized');
  expect(await tryAccessToken(await refreshSession(session))).toBe('ok');
});

it('keeps both tokens valid when a refresh response is lost', async () => {
  const session = await openSession();
  await refreshSession(session);

  expect(await tryBothTokens(session)).toEqual(['ok', 'ok']);
});

it('ends a session 180 days after its last refresh', async () => {
  const session = await openSession();
  const outcomes = [];
  for (const dayCount of [179, 179, 180]) {
    backend.clock.advanceTime(dayCount * DAY_MS);
    outcomes.push(await getOutcome(refreshSession(session)));
  }

  expect(outcomes).toEqual(['ok', 'ok', 'unauthorized']);
});

it('revokes only the session that signs out, and accepts a repeat', async () => {
  const email = createUniqueEmail();
  const [phone, tablet] = [await openSession(email), await openSession(email)];
  await revokeSession(phone);
  await revokeSession(phone);

  expect(await tryBothTokens(phone)).toEqual(['unauthorized', 'unauthorized']);
  expect(await tryBothTokens(tablet)).toEqual(['ok', 'ok']);
});

it('revokes the token of a refresh that is in flight at sign-out', async () => {
  const session = await openSession();
  const lock = await lockTable(backend.db, 'access_tokens');
  const refresh = refreshSession(session);
  await lock.waitForBlockedQueries(1);
  const revocation = revokeSession(session);
  await lock.waitForBlockedQueries(2);
  const [refreshed] = await Promise.all([refresh, revocation, lock.releaseLock()]);

  expect(await tryAccessToken(refreshed)).toBe('unauthorized');
});

it('signs out the other devices of the caller, and of no other user', async () => {
  const email = createUniqueEmail();
  const [lostPhone, tablet, otherUser] = [
    await openSession(email),
    await openSession(email),
    await openSession(),
  ];

  expect(await backend.api.request('signOutOtherDevices', {}, tablet)).toEqual({ sessionCount: 1 });
  expect(await tryBothTokens(lostPhone)).toEqual(['unauthorized', 'unauthorized']);
  expect(await tryBothTokens(tablet)).toEqual(['ok', 'ok']);
  expect(await tryBothTokens(otherUser)).toEqual(['ok', 'ok']);
});

it('deletes expired access tokens and keeps their sessions', async () => {
  backend.clock.advanceTime(1000 * DAY_MS);
  const session = await openSession();
  backend.clock.advanceTime(2 * DAY_MS);
  await deleteExpiredAuthRows(backend);

  expect(await backend.db.selectFrom('accessTokens').selectAll().execute()).toEqual([]);
  expect(await getOutcome(refreshSession(session))).toBe('ok');
});
