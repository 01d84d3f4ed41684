import { type PriceList } from '@muselet/domain';
import { type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useCustomerListings } from '../../hooks/useCustomers';
import { useRouteMutation } from '../../hooks/useShopQuery';
import { goBack } from '../../utils/navigation';
import { IconButton, requestConfirmation, showToast } from '../ui';

export function DeletePriceListButton({ priceList: { id, name } }: { priceList: PriceList }): ReactNode {
  const { t } = useLocale();
  const sendMutation = useRouteMutation();
  const count = useCustomerListings().filter(({ priceListId }) => priceListId === id).length;

  async function deletePriceList(): Promise<void> {
    if (count > 0) showToast({ tone: 'danger', message: t('priceLists.inUse', { count }) });
    else if (
      await requestConfirmation({
        title: t('priceLists.deleteTitle', { name }),
        message: t('priceLists.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      })
    ) {
      await sendMutation('deletePriceList', { id });
      goBack();
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      variant="header"
      label={t('common.deleteNamed', { name })}
      onPress={deletePriceList}
    />
  );
}
