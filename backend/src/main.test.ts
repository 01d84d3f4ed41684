import { createTemporaryDatabase } from '@muselet/dev/databases';
import { ShopClient } from '@muselet/dev/shopClient';
import { TEST_SHOP_FIELDS } from '@muselet/domain/testing';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { PROCESS_WAIT_OPTIONS, spawnBackend, startBackendProcess } from '../test/backendProcess';
import { startDatabaseProxy } from '../test/databaseProxy';
import { getOutcome } from '../test/rawRequests';
import { startSmtpInbox } from '../test/smtpInbox';
import { lockTable } from '../test/tableLock';
import { setUpTestBackend } from '../test/testBackend';

const backend = setUpTestBackend();

describe('start-up', () => {
  it('stops with the name of each missing or invalid variable', async () => {
    const { exitCode, output } = spawnBackend({ AUTH_SECRET: 'too-short' });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toContain('DATABASE_URL is not set\nAUTH_SECRET is invalid');
  });

  it('stops with the address of an unreachable database, without its password', async () => {
    const proxy = await startDatabaseProxy(backend.databaseUrl);
    proxy.setAvailable(false);
    const { host } = new URL(proxy.url);
    const { exitCode, output } = spawnBackend({ DATABASE_URL: `postgres://muselet:s3cret@${host}/muselet` });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toContain(`postgres://muselet@${host}/muselet`);
    expect(output.stderr).not.toContain('s3cret');
  });

  it('migrates an empty database from two instances at once', async () => {
    const { db, url, drop } = await createTemporaryDatabase();
    onTestFinished(drop);
    await sql`drop schema public, graphile_worker cascade; create schema public`.execute(db);

    const instances = await Promise.all([1, 2].map(() => startBackendProcess({ DATABASE_URL: url })));

    for (const { api } of instances)
      expect(await getOutcome(api.request('startPasskeySignIn', {}))).toBe('ok');
  });
});

describe('in production', () => {
  const email = 'owner@example.com';

  async function signInOverSmtp() {
    const inbox = await startSmtpInbox('refused@example.com');
    const instance = await startBackendProcess({
      DATABASE_URL: backend.databaseUrl,
      SMTP_URL: inbox.url,
      LOG_LEVEL: 'debug',
    });
    const { api } = instance;
    await api.request('requestCode', { email });
    const codeMessage = await inbox.takeMessage();
    const [code] = codeMessage.text.match(/^\d{6}$/m);
    const { accessToken, refreshToken } = await api.request('verifyCode', { email, code });
    const { shop } = await api.request('createShop', TEST_SHOP_FIELDS, { accessToken });
    const credentials = { accessToken, shopId: shop.id, deviceId: randomUUID() };
    const inviteCashier = () =>
      api.request('inviteMember', { email: 'cashier@example.com', role: 'cashier' }, credentials);
    return { instance, inbox, codeMessage, code, accessToken, refreshToken, inviteCashier };
  }

  it('sends codes and invitations over SMTP', async () => {
    const { inbox, codeMessage, inviteCashier } = await signInOverSmtp();

    await inviteCashier();

    expect(codeMessage.from.value).toEqual([{ name: 'Muselet', address: 'no-reply@muselet.example' }]);
    expect([codeMessage.to.text, (await inbox.takeMessage()).to.text]).toEqual([
      email,
      'cashier@example.com',
    ]);
  });

  it('logs JSON without codes, tokens or emails', async () => {
    const { instance, code, accessToken, refreshToken, inviteCashier } = await signInOverSmtp();
    const { api, url, output, child, exitCode } = instance;
    const paths = [`/unsubscribe/${refreshToken}`, `/invoices?q=${email}`, `/${email}`, `/sales/%${email}`];

    await api.request('refreshSession', { refreshToken });
    for (const path of paths) await fetch(url + path);
    await inviteCashier();
    await api.request('requestCode', { email: 'refused@example.com' });
    child.kill('SIGTERM');

    expect(await exitCode).toBe(0);
    const entries = output.stdout.trim().split('\n').map(JSON.parse);
    const loggedText = JSON.stringify(entries, (_key, value) => (typeof value === 'number' ? 0 : value));
    expect(loggedText).toContain('<[email]> has no mailbox');
    for (const secret of [code, accessToken, refreshToken, 'example.com'])
      expect(loggedText + output.stderr).not.toContain(secret);
  });
});

describe('shutdown', () => {
  async function startPushInFlight() {
    const instance = await startBackendProcess({ DATABASE_URL: backend.databaseUrl });
    const owner = await ShopClient.createShop(backend);
    const records = [{ type: 'sale', data: await owner.numberSale() }];
    const lock = await lockTable(backend.db, 'sales');
    const outcome = getOutcome(instance.api.request('pushRecords', { records }, owner.getCredentials()));
    await lock.waitForBlockedQueries(1);
    return { instance, outcome, releaseLock: lock.releaseLock };
  }

  function waitUntilUnreachable({ api }) {
    const isUnreachable = async () => (await getOutcome(api.request('getHealth', {}))) === 'unreachable';
    return vi.waitUntil(isUnreachable, PROCESS_WAIT_OPTIONS);
  }

  it('on SIGTERM to npm, finishes the request in flight without waiting for an unused connection', async () => {
    const { instance, outcome, releaseLock } = await startPushInFlight();
    await once(connect(Number(new URL(instance.url).port), '127.0.0.1'), 'connect');
    await instance.api.request('getHealth', {});

    instance.child.kill('SIGTERM');
    await waitUntilUnreachable(instance);
    await releaseLock();

    expect(await outcome).toBe('ok');
    expect(await instance.exitCode).toBe(0);
    expect(instance.output.stdout).not.toContain('Shutdown timed out');
  });

  // systemd and Ctrl-C signal the whole group, and npm forwards its own copy to the backend.
  it('finishes the request in flight when the signal is repeated', async () => {
    const { instance, outcome, releaseLock } = await startPushInFlight();

    instance.signalGroup('SIGTERM');
    await waitUntilUnreachable(instance);
    instance.signalGroup('SIGTERM');
    await releaseLock();

    expect(await outcome).toBe('ok');
    expect(await instance.exitCode).toBe(0);
  });
});
