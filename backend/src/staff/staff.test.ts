import { createUniqueEmail, ShopClient, signInByCode } from '@muselet/dev/shopClient';
import { describe, expect, it, vi } from 'vitest';
import { getOutcome } from '../../test/rawRequests';
import { lockTable } from '../../test/tableLock';
import { setUpTestBackend } from '../../test/testBackend';

const backend = setUpTestBackend(() => ({ logger: { level: 'error' } }));
const inviteCashier = (owner, email = createUniqueEmail(), language = 'en') =>
  owner.request('inviteMember', { email, role: 'cashier', language });
const removeMember = (owner, { member }) => owner.request('removeMember', { id: member.id });
const setRole = (owner, { member }, role) => owner.request('updateMember', { ...member, role });

describe('an invitation', () => {
  it.each([
    ['en', 'Join Vins & <Co> on Muselet', 'as a cashier'],
    ['fr', 'Rejoignez Vins & <Co> sur Muselet', 'en tant que vendeur'],
  ])('is a message in language %s', async (language, subject, roleText) => {
    const owner = await ShopClient.createShop(backend, { name: 'Vins & <Co>' });

    const { email } = await inviteCashier(owner, undefined, language);

    const message = backend.mailer.messages.at(-1);
    expect(message).toMatchObject({ to: email, replyTo: owner.member.email, subject });
    expect(message.text).toContain(roleText);
    expect(message.html).toContain('Vins &amp; &lt;Co&gt;');
    expect(message.html).not.toContain('<Co>');
  });

  it("adds the shop at the address's next sign-in", async () => {
    const { member } = await ShopClient.createShop(backend, { name: 'Le Bar' });
    await inviteCashier(
      await ShopClient.createShop(backend, { name: 'La Cave' }),
      ` ${member.email.toUpperCase()}`,
    );

    const { shops } = await signInByCode(backend, member.email);

    expect(shops).toMatchObject([
      { shop: { name: 'La Cave' }, member: { role: 'cashier' } },
      { shop: { name: 'Le Bar' }, member: { role: 'owner' } },
    ]);
  });

  it('that cannot be mailed is reported, adds nobody, and can be repeated', async () => {
    const owner = await ShopClient.createShop(backend);
    const email = createUniqueEmail();
    vi.spyOn(backend.mailer, 'send').mockRejectedValueOnce(new Error('Connection refused'));

    expect(await getOutcome(inviteCashier(owner, email))).toBe('mail_failed');
    expect(await owner.request('listMembers', {})).toEqual({ members: [owner.member] });
    expect(await getOutcome(inviteCashier(owner, email))).toBe('ok');
  });

  it('cannot change the role of a current member', async () => {
    const owner = await ShopClient.createShop(backend);

    expect(await getOutcome(inviteCashier(owner, owner.member.email))).toBe('already_a_member');
    expect(await owner.request('listMembers', {})).toEqual({ members: [owner.member] });
  });

  it('gives a returning member the same id and the new role', async () => {
    const owner = await ShopClient.createShop(backend);
    const partner = await owner.addMember('owner');
    await removeMember(owner, partner);

    expect(await inviteCashier(owner, partner.member.email)).toEqual({ ...partner.member, role: 'cashier' });
  });

  it('is limited to 50 a day for a shop', async () => {
    const owner = await ShopClient.createShop(backend);
    for (let index = 0; index < 50; index += 1) await inviteCashier(owner);

    expect(await getOutcome(inviteCashier(owner))).toBe('rate_limited');
    backend.clock.advanceTime(24 * 60 * 60_000);
    expect(await getOutcome(inviteCashier(owner))).toBe('ok');
  });
});

describe('the last owner', () => {
  it('cannot be removed or demoted, even if another owner once existed', async () => {
    const owner = await ShopClient.createShop(backend);
    await owner.addMember('cashier');
    await removeMember(owner, await owner.addMember('owner'));

    expect(await getOutcome(removeMember(owner, owner))).toBe('last_owner');
    expect(await getOutcome(setRole(owner, owner, 'cashier'))).toBe('last_owner');
    expect(await getOutcome(setRole(owner, owner, 'owner'))).toBe('ok');
  });

  it('remains when two owners remove each other at once', async () => {
    const owner = await ShopClient.createShop(backend);
    const partner = await owner.addMember('owner');
    const lock = await lockTable(backend.db, 'members');

    const outcomes = [removeMember(owner, partner), removeMember(partner, owner)].map(getOutcome);
    await lock.waitForBlockedQueries(2);
    await lock.releaseLock();

    expect((await Promise.all(outcomes)).toSorted()).toEqual(['last_owner', 'ok']);
  });
});

describe('a change to a member', () => {
  it('applies a removal to the next request, in that shop only', async () => {
    const owner = await ShopClient.createShop(backend);
    const barOwner = await ShopClient.createShop(backend, { name: 'Le Bar' });
    const cashier = await owner.addMember('cashier', barOwner.member.email);
    await cashier.push([]);

    await removeMember(owner, cashier);

    expect(await getOutcome(cashier.push([]))).toBe('not_a_member');
    expect(await cashier.request('listMyShops', {})).toMatchObject({ shops: [{ shop: { name: 'Le Bar' } }] });
  });

  it('applies a new role to the next request', async () => {
    const owner = await ShopClient.createShop(backend);
    const cashier = await owner.addMember('cashier');

    await setRole(owner, cashier, 'owner');
    await setRole(cashier, owner, 'cashier');

    expect(await getOutcome(owner.request('listMembers', {}))).toBe('forbidden');
  });

  it("reaches the member's device at its next pull", async () => {
    const owner = await ShopClient.createShop(backend);
    const cashier = await owner.addMember('cashier');
    const { revision } = await cashier.request('pullChanges', {});

    await setRole(owner, cashier, 'owner');

    expect((await cashier.request('pullChanges', { since: revision })).profile.member.role).toBe('owner');
  });
});
