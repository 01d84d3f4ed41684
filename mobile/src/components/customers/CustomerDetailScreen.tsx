import { joinParts, type Customer, type PointsEntry, type SaleDetail } from '@muselet/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useIsOwner, useShopRuntime } from '../../context/ShopContext';
import { useCustomer } from '../../hooks/useCustomers';
import { usePagedQuery } from '../../hooks/useShopQuery';
import { attachCustomer } from '../../stores/cartEditing';
import { deleteCustomer } from '../../stores/customerEditing';
import { goBack } from '../../utils/navigation';
import { SaleRow } from '../sales/SaleRow';
import {
  Button,
  CardList,
  Chip,
  Footer,
  IconButton,
  InlineQueryStatus,
  ListRow,
  NotFoundState,
  requestConfirmation,
  Row,
  Screen,
  showToast,
  Skeleton,
} from '../ui';
import { CustomerProfile } from './CustomerProfile';
import { FavoriteItems } from './FavoriteItems';
import { PointsAdjustmentSheet } from './PointsAdjustmentSheet';

function PointsRow({ entry }: { entry: PointsEntry }): ReactNode {
  const { t, format } = useLocale();
  const { shop, memberNames } = useStore(useShopRuntime().profile);
  const { saleId } = entry;
  return (
    <ListRow
      icon={saleId === null ? 'create-outline' : 'star-outline'}
      title={
        saleId === null
          ? entry.reason || t('customers.openingPoints')
          : t('sales.receiptNumber', { number: entry.saleNumber })
      }
      subtitle={joinParts([format.dateTime(entry.at, shop.timeZone), memberNames[entry.memberId]])}
      value={format.signedInteger(entry.delta)}
      valueColor={entry.delta > 0 ? COLORS.success : undefined}
      onPress={saleId === null ? undefined : () => router.push(`/sales/${saleId}`)}
    />
  );
}

function CustomerHistory({ customer }: { customer: Customer }): ReactNode {
  const { t } = useLocale();
  const { id } = customer;
  const [showsPoints, setShowsPoints] = useState(false);
  const query = usePagedQuery<{ rows: (SaleDetail | PointsEntry)[]; nextCursor: number | null }>(
    ['customerHistory', id, showsPoints],
    async ({ api }, before) => {
      const page = await (showsPoints
        ? api.request('listPointsHistory', { id, before })
        : api.request('listSales', { customerId: id, before }));
      return { rows: 'sales' in page ? page.sales : page.entries, nextCursor: page.nextCursor };
    },
  );
  const rows = query.data?.pages.flatMap((page) => page.rows) ?? [];

  return (
    <CardList
      header={
        <>
          <CustomerProfile customer={customer} />
          <FavoriteItems customerId={id} />
          <Row>
            <Chip
              label={t('customers.purchases')}
              isFlexible
              isSelected={!showsPoints}
              onPress={() => setShowsPoints(false)}
            />
            <Chip
              label={t('customers.pointsHistory')}
              isFlexible
              isSelected={showsPoints}
              onPress={() => setShowsPoints(true)}
            />
          </Row>
          <InlineQueryStatus query={query} emptyMessage={rows.length === 0 && t('customers.noHistory')} />
        </>
      }
      rows={rows}
      getKey={(row) => String(row.revision)}
      renderRow={(row) =>
        'lines' in row ? (
          <SaleRow sale={row} hasDate note={row.lines.map((line) => line.name).join(', ')} />
        ) : (
          <PointsRow entry={row} />
        )
      }
      pager={query}
    />
  );
}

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
        {isLoaded ? <NotFoundState /> : <Skeleton kind="report" />}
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
      <Footer>
        <Row>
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
