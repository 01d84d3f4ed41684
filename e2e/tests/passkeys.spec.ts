import { expect } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';

test.beforeEach(async ({ app, owner }) => {
  await app.addVirtualAuthenticator();
  await app.startBackOffice(owner);
  await app.openMenuEntry('Passkeys and devices');
  await app.tapButton('Add a passkey');
  await app.getButton(/^Remove /).waitFor();
});

async function signInWithPasskey(app: AppDriver) {
  await app.goBack();
  await app.signOut();
  await app.tapButton('Use a passkey');
}

test('a passkey signs in', async ({ app }) => {
  await signInWithPasskey(app);

  await expect(app.getHeading('Register')).toBeVisible();
});

test('an assertion cannot be replayed', async ({ app, owner }) => {
  const [request] = await Promise.all([
    app.page.waitForRequest('**/auth/passkey/verify'),
    signInWithPasskey(app),
  ]);
  await app.getHeading('Register').waitFor();
  const { api } = owner.backend;
  const assertion = request.postDataJSON();
  const newChallenge = await api.request('startPasskeySignIn', {});

  for (const { challengeId } of [assertion, newChallenge]) {
    await expect(api.request('finishPasskeySignIn', { ...assertion, challengeId })).rejects.toMatchObject({
      code: 'passkey_refused',
    });
  }
});

test('an assertion is accepted from the origin of the app only', async ({ page, preview }) => {
  const { api } = preview.backend;
  async function signInFromOrigin(url: string) {
    await page.goto(url);
    const { challengeId, options } = await api.request('startPasskeySignIn', {});
    const credential = await page.evaluate(async (json: PublicKeyCredentialRequestOptionsJSON) => {
      const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(json);
      return ((await navigator.credentials.get({ publicKey })) as PublicKeyCredential).toJSON();
    }, options);
    return api.request('finishPasskeySignIn', { challengeId, credential });
  }
  // Another port has the same relying party id, so the authenticator signs and only the origin differs.
  const otherServer = createServer((_request, response) => response.end('Another origin')).listen(
    0,
    '127.0.0.1',
  );
  await once(otherServer, 'listening');
  const otherUrl = `http://localhost:${(otherServer.address() as AddressInfo).port}`;

  await expect(
    signInFromOrigin(otherUrl).finally(() => otherServer.close().closeAllConnections()),
  ).rejects.toMatchObject({ code: 'passkey_refused' });
  await expect(signInFromOrigin(preview.url)).resolves.toMatchObject({
    shops: [{ shop: { name: 'La Cave' } }],
  });
});

test('a removed passkey is refused, and the code is still offered', async ({ app }) => {
  await app.tapButton(/^Remove /);
  await app.confirmDialog('Remove');
  await expect(app.getText(/^Added /)).toBeHidden();

  await signInWithPasskey(app);

  await expect(app.page.getByRole('alert')).toContainText('This passkey was not accepted');
  await expect(app.getButton('Send me a code')).toBeEnabled();
});
