import { createUniqueEmail, ShopClient, signInByCode } from '@muselet/dev/shopClient';
import { TEST_SHOP_FIELDS } from '@muselet/domain/testing';
import { describe, expect, it } from 'vitest';
import { getOutcome, injectRequest } from '../../test/rawRequests';
import { setUpTestBackend, startTestInstance } from '../../test/testBackend';
import { generateRandomCode } from './signInCodes';
import { DEFAULT_SIGN_IN_LIMITS } from './signInLimits';

const MINUTE_MS = 60_000;

const backend = setUpTestBackend(() => ({ signInLimits: DEFAULT_SIGN_IN_LIMITS }));
let addressCount = 0;

function startSecondInstance(overrides = {}) {
  return startTestInstance(backend.databaseUrl, { signInLimits: DEFAULT_SIGN_IN_LIMITS, ...overrides });
}

/** Each user has an IP address of its own, so that tests share no limit. */
function createUser(email = createUniqueEmail(), { server, mailer } = backend) {
  addressCount += 1;
  const remoteAddress = `192.0.2.${addressCount}`;
  async function sendRequest(name, fields = {}) {
    const response = await injectRequest(server, name, { email, ...fields }, {}, { remoteAddress });
    return response.statusCode < 300 ? 'ok' : `${response.statusCode} ${response.json().code}`;
  }
  return {
    email,
    requestCode: (fields) => sendRequest('requestCode', fields),
    submitCode: (code = mailer.getSignInCode(email)) => sendRequest('verifyCode', { code }),
    submitWrongCode: () => sendRequest('verifyCode', { code: 'wrong' }),
  };
}

async function createUserWithCode() {
  const user = createUser();
  await user.requestCode();
  return user;
}

async function runConcurrently(count, sendRequest) {
  return (await Promise.all(Array.from({ length: count }, () => sendRequest()))).toSorted();
}

describe('a sign-in code', () => {
  it('has six digits, leading zeros included', () => {
    const codes = Array.from({ length: 1000 }, generateRandomCode);

    expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
    expect(new Set(codes.map((code) => code[0])).size).toBe(10);
  });

  it('ignores the case and outer spaces of the email', async () => {
    await createUser(' Mixed.Case@Example.COM ').requestCode();
    const code = backend.mailer.getSignInCode('mixed.case@example.com');

    expect(await createUser('MIXED.case@example.com  ').submitCode(code)).toBe('ok');
  });

  it.each([
    [undefined, 'Votre code de connexion Muselet'],
    ['en', 'Your Muselet sign-in code'],
  ])('is sent in language %s', async (language, expectedSubject) => {
    await createUser().requestCode({ language });

    expect(backend.mailer.messages.at(-1).subject).toBe(expectedSubject);
  });

  it('is stored without its digits or its email', async () => {
    const { email } = await createUserWithCode();
    const storedText = JSON.stringify([
      await backend.db.selectFrom('signInCodes').selectAll().execute(),
      await backend.db.selectFrom('rateLimits').selectAll().execute(),
    ]);

    expect(storedText).not.toContain(email);
    expect(storedText).not.toMatch(new RegExp(`\\b${backend.mailer.getSignInCode(email)}\\b`));
  });

  it('cannot be checked without the secret', async () => {
    const user = await createUserWithCode();
    const instance = await startSecondInstance({ authSecret: 'another-secret' });
    const code = backend.mailer.getSignInCode(user.email);

    expect(await createUser(user.email, instance).submitCode(code)).toBe('401 code_invalid');
    expect(await user.submitCode(code)).toBe('ok');
  });

  it('is refused for another email', async () => {
    const { email } = await createUserWithCode();

    expect(await createUser().submitCode(backend.mailer.getSignInCode(email))).toBe('401 code_invalid');
  });

  it.each([
    [10 * MINUTE_MS - 1, 'ok'],
    [10 * MINUTE_MS, '401 code_expired'],
  ])('after %i ms gives %s', async (elapsedMs, expectedOutcome) => {
    backend.clock.advanceTime(0);
    const user = await createUserWithCode();
    backend.clock.advanceTime(elapsedMs);

    expect(await user.submitCode()).toBe(expectedOutcome);
  });

  it('opens one session when it is submitted three times at once', async () => {
    const user = await createUserWithCode();

    expect(await runConcurrently(3, user.submitCode)).toEqual(['401 code_invalid', '401 code_invalid', 'ok']);
  });

  it.each([
    [4, 'ok'],
    [5, '401 code_expired'],
  ])('after %i wrong tries gives %s', async (tryCount, expectedOutcome) => {
    const user = await createUserWithCode();
    await runConcurrently(tryCount, user.submitWrongCode);

    expect(await user.submitCode()).toBe(expectedOutcome);
  });

  it('is replaced by the next one, which has its own five tries', async () => {
    const codes = ['111111', '222222'];
    const user = createUser(
      undefined,
      await startSecondInstance({ generateSignInCode: () => codes.shift() }),
    );
    await user.requestCode();
    await runConcurrently(4, user.submitWrongCode);
    await user.requestCode();

    expect(await user.submitCode('111111')).toBe('401 code_invalid');
    expect(await user.submitCode('222222')).toBe('ok');
  });
});

describe('the limits per email', () => {
  it('allow five codes in fifteen minutes, across instances', async () => {
    const user = createUser();
    const instance = await startSecondInstance();

    expect(await runConcurrently(6, user.requestCode)).toEqual(['429 rate_limited', ...Array(5).fill('ok')]);
    expect(await createUser(user.email, instance).requestCode()).toBe('429 rate_limited');
    expect(backend.mailer.messages.filter(({ to }) => to === user.email)).toHaveLength(5);
    backend.clock.advanceTime(15 * MINUTE_MS);
    expect(await user.requestCode()).toBe('ok');
  });

  it('allow ten failed tries in an hour, across codes', async () => {
    const user = await createUserWithCode();
    const outcomes = await runConcurrently(11, user.submitWrongCode);
    await user.requestCode();

    expect(outcomes).toEqual([...Array(10).fill('401 code_invalid'), '429 rate_limited']);
    expect(await user.submitCode()).toBe('429 rate_limited');
    backend.clock.advanceTime(60 * MINUTE_MS);
    await user.requestCode();
    expect(await user.submitCode()).toBe('ok');
  });

  it('do not count successful sign-ins', async () => {
    const user = createUser();
    for (let index = 0; index < 12; index += 1) {
      expect([await user.requestCode(), await user.submitCode()]).toEqual(['ok', 'ok']);
    }
  });
});

describe('the limit per IP address', () => {
  async function countRefusals(server, name, getOptions) {
    const responses = await Promise.all(
      Array.from({ length: 61 }, (_, index) => injectRequest(server, name, {}, {}, getOptions(index))),
    );
    return responses.filter((response) => response.json().code === 'rate_limited').length;
  }
  const buildForwardedOptions = (index) => ({
    remoteAddress: '198.51.100.2',
    headers: { 'x-forwarded-for': `203.0.113.${index}` },
  });

  it.each(['requestCode', 'verifyCode', 'startPasskeySignIn', 'finishPasskeySignIn'])(
    'allows 60 requests a minute to %s',
    async (name) => {
      expect(await countRefusals(backend.server, name, () => ({ remoteAddress: '198.51.100.1' }))).toBe(1);
    },
  );

  it('ignores X-Forwarded-For by default', async () => {
    expect(await countRefusals(backend.server, 'requestCode', buildForwardedOptions)).toBe(1);
  });

  it('counts each client of a trusted proxy separately', async () => {
    const { server } = await startSecondInstance({ trustedProxies: ['198.51.100.0/24'] });

    expect(await countRefusals(server, 'requestCode', buildForwardedOptions)).toBe(0);
  });
});

describe('account privacy', () => {
  it('gives the same answers for an owner and for an unknown address', async () => {
    const { member } = await ShopClient.createShop(backend);
    const instance = await startSecondInstance({ signupAllowlist: ['other@example.com'] });
    const collectOutcomes = async (user) => [
      await user.submitWrongCode(),
      await runConcurrently(6, user.requestCode),
      await runConcurrently(10, user.submitWrongCode),
    ];

    expect(await collectOutcomes(createUser(undefined, instance))).toEqual(
      await collectOutcomes(createUser(member.email, instance)),
    );
    expect(new Set(instance.mailer.messages.map(({ to }) => to))).toEqual(new Set([member.email]));
  });

  it('does not reveal to a wrong try that the address has an expired code', async () => {
    const user = await createUserWithCode();
    backend.clock.advanceTime(11 * MINUTE_MS);

    expect(await user.submitWrongCode()).toBe('401 code_invalid');
  });

  it('answers before the mail server does', async () => {
    let finishSending;
    const send = () => new Promise((resolve) => (finishSending = resolve));
    const instance = await startSecondInstance({ mailer: { send } });

    expect(await createUser(undefined, instance).requestCode()).toBe('ok');
    finishSending();
  });
});

describe('the sign-up allowlist', () => {
  const startRestrictedInstance = () =>
    startSecondInstance({ signupAllowlist: ['listed@example.com'], generateSignInCode: () => '123456' });

  it('refuses the right code for an address that is neither listed nor invited', async () => {
    const user = createUser(undefined, await startRestrictedInstance());
    await user.requestCode();

    expect(await user.submitCode('123456')).toBe('401 code_invalid');
  });

  it('lets an invited member sign in, but not create a shop', async () => {
    const owner = await ShopClient.createShop(await startRestrictedInstance(), {}, 'listed@example.com');
    const invited = await owner.addMember('owner');

    expect(await getOutcome(invited.request('createShop', TEST_SHOP_FIELDS))).toBe('signup_not_allowed');
  });

  it('refuses a member who was removed', async () => {
    const instance = await startRestrictedInstance();
    const owner = await ShopClient.createShop(instance, {}, 'listed@example.com');
    const { member } = await owner.addMember('cashier');
    await owner.request('removeMember', { id: member.id });
    const messageCount = instance.mailer.messages.length;

    expect(await getOutcome(signInByCode(instance, member.email))).toBe('code_invalid');
    expect(instance.mailer.messages).toHaveLength(messageCount);
  });
});
