import { SIGN_IN_CODE_LIFETIME_MS } from '@muselet/domain';
import { TEST_SHOP_FIELDS } from '@muselet/domain/testing';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { describeContract } from '../../backend/test/contractSuite';
import { createUniqueEmail, ShopClient, signInByCode } from '../shopClient';

describeContract((getBackend) => {
  let backend, api, owner;
  beforeEach(async () => {
    backend = getBackend();
    api = backend.api;
    owner = await ShopClient.createShop(backend);
  });

  it('reports its health', async () => {
    expect(await api.request('getHealth', {})).toEqual({ status: 'ok' });
  });

  it('refuses an input that fails the route schema', async () => {
    await expect(api.request('requestCode', { email: 'cave' })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  describe('sign-in code', () => {
    let email, code;
    beforeEach(async () => {
      email = createUniqueEmail();
      await api.request('requestCode', { email: ` ${email.toUpperCase()} ` });
      code = backend.mailer.getSignInCode(email);
    });

    it('is accepted once', async () => {
      expect(await api.request('verifyCode', { email, code })).toMatchObject({ shops: [] });
      await expect(api.request('verifyCode', { email, code })).rejects.toMatchObject({
        code: 'code_invalid',
      });
    });

    it('is refused when wrong', async () => {
      const request = api.request('verifyCode', { email, code: code === '000000' ? '111111' : '000000' });

      await expect(request).rejects.toMatchObject({ code: 'code_invalid', status: 401 });
    });

    it('expires after ten minutes', async () => {
      backend.clock.advanceTime(SIGN_IN_CODE_LIFETIME_MS);

      await expect(api.request('verifyCode', { email, code })).rejects.toMatchObject({
        code: 'code_expired',
      });
    });
  });

  it('refreshes a session until it is signed out', async () => {
    const { refreshToken } = await signInByCode(backend, owner.member.email);
    const credentials = await api.request('refreshSession', { refreshToken });
    expect(await api.request('listMyShops', {}, credentials)).toEqual({
      shops: [{ shop: owner.shop, member: owner.member }],
    });

    await api.request('signOut', { refreshToken });

    await expect(api.request('listMyShops', {}, credentials)).rejects.toMatchObject({ code: 'unauthorized' });
    await expect(api.request('refreshSession', { refreshToken })).rejects.toMatchObject({ status: 401 });
  });

  it('signs out the other devices only', async () => {
    const otherGrant = await signInByCode(backend, owner.member.email);

    expect(await owner.request('signOutOtherDevices', {})).toEqual({ sessionCount: 1 });
    await expect(api.request('listMyShops', {}, otherGrant)).rejects.toMatchObject({ code: 'unauthorized' });
    expect((await owner.request('listMyShops', {})).shops).toHaveLength(1);
  });

  it('creates one shop for a repeated requestId', async () => {
    const input = { ...TEST_SHOP_FIELDS, name: 'Annexe', requestId: randomUUID() };

    expect(await owner.request('createShop', input)).toEqual(await owner.request('createShop', input));
    const { shops } = await owner.request('listMyShops', {});
    expect(shops.map(({ shop }) => shop.name)).toEqual(['Annexe', 'La Cave']);
  });

  it('sends the profile again after the shop changes', async () => {
    const { revision: since } = await owner.request('pullChanges', {});
    expect((await owner.request('pullChanges', { since })).profile).toBeNull();

    await owner.request('updateShop', { ...TEST_SHOP_FIELDS, footer: 'Merci' });

    expect((await owner.request('pullChanges', { since })).profile.shop.footer).toBe('Merci');
  });

  it('refuses a request for another shop', async () => {
    const { shop } = await ShopClient.createShop(backend);
    const request = api.request('getDayReport', {}, { ...owner.getCredentials(), shopId: shop.id });

    await expect(request).rejects.toMatchObject({ code: 'not_a_member' });
  });

  it('opens owner routes to a cashier only after a promotion', async () => {
    const cashier = await owner.addMember('cashier');
    await expect(cashier.request('listMembers', {})).rejects.toMatchObject({ code: 'forbidden' });

    await owner.request('updateMember', { id: cashier.member.id, name: 'Manager', role: 'owner' });

    expect((await cashier.request('listMembers', {})).members).toMatchObject([
      { name: 'Manager' },
      { name: 'Owner' },
    ]);
  });

  it('refuses a removed member', async () => {
    const cashier = await owner.addMember('cashier');
    await owner.request('removeMember', { id: cashier.member.id });

    await expect(cashier.request('getDayReport', {})).rejects.toMatchObject({ code: 'not_a_member' });
  });

  it('keeps the last owner', async () => {
    await expect(owner.request('removeMember', { id: owner.member.id })).rejects.toMatchObject({
      code: 'last_owner',
    });
  });
});
