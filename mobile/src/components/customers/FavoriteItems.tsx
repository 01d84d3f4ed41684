import { getCartItemQty, type Item } from '@muselet/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SECTION_ACCENTS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useRegisterActions } from '../../context/RegisterActionsContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useCart } from '../../hooks/useCart';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useRouteQuery } from '../../hooks/useShopQuery';
import { attachCustomer } from '../../stores/cartEditing';
import { describeItem } from '../../utils/descriptions';
import { ItemRow } from '../items/ItemRow';
import { Badge, Icon, ListCard, showToast } from '../ui';

/** What the customer buys most. A tap adds the item to the cart, and makes the cart theirs if it is nobody's. */
export function FavoriteItems({ customerId }: { customerId: string }): ReactNode {
  const { t, format } = useLocale();
  const runtime = useShopRuntime();
  const { addItem } = useRegisterActions();
  const { byId } = useFocusedStore(runtime.catalogue.store);
  const { cart } = useCart();
  const { data } = useRouteQuery('listFavoriteItems', { id: customerId });

  function addToCart(item: Item): void {
    if (cart.customerId === null || cart.lines.length === 0) attachCustomer(runtime, customerId);
    showToast({
      message: t('customers.addedToCart', { name: item.name }),
      action: { label: t('shell.tabs.index'), onPress: () => router.dismissTo('/') },
    });
    addItem(item);
  }

  return (
    <ListCard title={t('customers.favorites')}>
      {data?.items.map(({ itemId, qty }) => {
        const item = byId.get(itemId);
        if (item === undefined || item.archived || item.hasOpenPrice) return null;
        const cartQty = getCartItemQty(cart, itemId);
        const trailing =
          cartQty > 0 ? (
            <Badge tone="accent" label={t('customers.inCart', { count: cartQty })} />
          ) : (
            <Icon name="add-circle" size={28} color={SECTION_ACCENTS.customers.main} />
          );
        return (
          <ItemRow
            key={itemId}
            item={item}
            subtitle={describeItem(item, format, t('customers.boughtCount', { count: qty }))}
            value={undefined}
            trailing={trailing}
            onPress={() => addToCart(item)}
          />
        );
      })}
    </ListCard>
  );
}
