import { type Customer } from '@muselet/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import { useIsOwner, useShopRuntime } from '../../context/ShopContext';
import { useCustomer } from '../../hooks/useCustomers';
import { attachCustomer } from '../../stores/cartEditing';
import { deleteCustomer } from '../../stores/customerEditing';
import { goBack } from '../../utils/navigation';
import {
  Button,
  Footer,
  IconButton,
  NotFoundState,
  requestConfirmation,
  Row,
  Screen,
  showToast,
  Skeleton,
} from '../ui';
import { CustomerHistory } from './CustomerHistory';
import { PointsAdjustmentSheet } from './PointsAdjustmentSheet';

function OwnerActions({ customer }: { customer: Customer }): ReactNode {
  const { t } = useLocale();
  const runtime = useShopRuntime();

  async function confirmDeletion(): Promise<void> {
    const request = {
      title: t('customers.deleteTitle', { name: customer.name }),
      message: t('customers.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (!(await requestConfirmation(request))) return;
    goBack();
    await deleteCustomer(runtime, customer.id);
    showToast({ message: t('customers.deletedName') });
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        variant="header"
        label={t('common.deleteNamed', { name: customer.name })}
        onPress={confirmDeletion}
      />
      <IconButton
        icon="create-outline"
        variant="header"
        label={t('customers.edit')}
        onPress={() => router.navigate(`/customer-form?id=${customer.id}`)}
      />
    </>
  );
}

export function CustomerDetailScreen(): ReactNode {
  const { t } = useLocale();
  const runtime = useShopRuntime();
  const isOwner = useIsOwner();
  const customer = useCustomer(useLocalSearchParams<{ id: string }>().id);
  const isLoaded = useStore(runtime.customers.store, (state) => state.isLoaded);
  const [isAdjusting, setIsAdjusting] = useState(false);
  if (customer === undefined)
    return (
      <Screen section="customers" title={t('customers.customer')}>
        {isLoaded ? <NotFoundState /> : <Skeleton kind="columns" />}
      </Screen>
    );

  const startSale = (): void => {
    attachCustomer(runtime, customer.id);
    router.dismissTo('/');
  };
  return (
    <Screen
      section="customers"
      title={t('customers.customer')}
      actions={isOwner && <OwnerActions customer={customer} />}
    >
      <CustomerHistory customer={customer} />
      <Footer width="wide">
        <Row align="stretch">
          {isOwner && (
            <Button
              label={t('customers.adjustPoints')}
              variant="tinted"
              isFlexible
              onPress={() => setIsAdjusting(true)}
            />
          )}
          <Button label={t('customers.startSale')} icon="cart-outline" isFlexible onPress={startSale} />
        </Row>
      </Footer>
      {isAdjusting && <PointsAdjustmentSheet customer={customer} onClose={() => setIsAdjusting(false)} />}
    </Screen>
  );
}
