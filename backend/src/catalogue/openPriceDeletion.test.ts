import { ShopClient } from '@muselet/dev/shopClient';
import { buildCartLine, buildItem, buildSaleDraft } from '@muselet/domain/testing';
import { expect, it } from 'vitest';
import { setUpTestBackend } from '../../test/testBackend';

const backend = setUpTestBackend();

it('refuses to delete an open-price item whose sale arrived before it', async () => {
  const owner = await ShopClient.createShop(backend);
  const item = buildItem({ hasOpenPrice: true });
  await owner.recordSale(buildSaleDraft({ lines: [buildCartLine(item)] }));
  await owner.addItems([item]);

  await expect(owner.request('deleteItem', { id: item.id })).rejects.toMatchObject({
    code: 'item_has_sales',
  });
});
