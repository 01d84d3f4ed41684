import { invoicePartySchema, invoiceSellerSchema, joinParts } from '@muselet/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { useLocale } from '../../context/LocaleContext';
import { useIsOwner, useShop, useShopRuntime } from '../../context/ShopContext';
import { useCustomer } from '../../hooks/useCustomers';
import { useGuardedForm } from '../../hooks/useGuardedForm';
import { useSale } from '../../hooks/useSale';
import { useRouteMutation } from '../../hooks/useShopQuery';
import { editCustomer } from '../../stores/customerEditing';
import type { SaleView } from '../../stores/saleHistory';
import { createOptionalTextField } from '../../utils/formFields';
import { describeSale } from '../sales/saleDescriptions';
import { BusinessIdFields } from '../shop/BusinessIdFields';
import {
  Button,
  Caption,
  Card,
  EmptyState,
  Footer,
  FormTextField,
  Notice,
  QueryContent,
  Screen,
  ScrollBody,
} from '../ui';

const invoiceFormSchema = invoicePartySchema.extend({
  legalId: createOptionalTextField(invoicePartySchema.shape.legalId),
  vatNumber: createOptionalTextField(invoicePartySchema.shape.vatNumber),
  seller: invoiceSellerSchema.pick({ address: true, vatNumber: true }),
});

function InvoiceForm({ sale }: { sale: SaleView }): ReactNode {
  const { t, language } = useLocale();
  const runtime = useShopRuntime();
  const sendMutation = useRouteMutation();
  const shop = useShop();
  const isOwner = useIsOwner();
  const customer = useCustomer(sale.customerId);
  const [lacksShopDetails] = useState(!invoiceSellerSchema.safeParse(shop).success);
  const { control, handleSubmit, liftGuard } = useGuardedForm(invoiceFormSchema, {
    name: customer?.company ?? customer?.name ?? '',
    address: customer?.billingAddress ?? '',
    legalId: customer?.legalId ?? '',
    vatNumber: customer?.vatNumber ?? '',
    seller: { address: shop.address ?? '', vatNumber: shop.vatNumber ?? '' },
  });

  async function issueInvoice({ seller, ...buyer }: z.output<typeof invoiceFormSchema>): Promise<void> {
    if (lacksShopDetails) await sendMutation('updateShop', { ...shop, ...seller });
    const { number } = await sendMutation('issueInvoice', { saleId: sale.id, buyer, language });
    if (isOwner && customer?.billingAddress === null) {
      await editCustomer(runtime, customer.id, {
        billingAddress: buyer.address,
        legalId: buyer.legalId,
        vatNumber: buyer.vatNumber,
      });
    }
    liftGuard();
    router.replace(`/invoices/${number}`);
  }

  if (lacksShopDetails && !isOwner)
    return (
      <EmptyState
        icon="storefront-outline"
        tone="warning"
        title={t('invoices.shopDetails')}
        message={t('errors.shop_details_missing')}
      />
    );
  return (
    <>
      <ScrollBody>
        <Card title={t('invoices.billedTo')} gap="md">
          <FormTextField control={control} name="name" kind="name" label={t('invoices.buyerName')} />
          <FormTextField control={control} name="address" label={t('customers.billingAddress')} multiline />
          <BusinessIdFields control={control} />
        </Card>
        {lacksShopDetails && (
          <Card title={t('invoices.shopDetails')} gap="md">
            <Caption>{t('invoices.shopDetailsHint')}</Caption>
            <FormTextField
              control={control}
              name="seller.address"
              label={t('invoices.shopAddress')}
              multiline
            />
            <FormTextField
              control={control}
              name="seller.vatNumber"
              kind="code"
              label={t('invoices.shopVatNumber')}
            />
          </Card>
        )}
        <Notice icon="lock-closed" message={t('invoices.finalNotice')} />
      </ScrollBody>
      <Footer>
        <Button label={t('invoices.confirm')} onPress={handleSubmit(issueInvoice)} />
      </Footer>
    </>
  );
}

export function NewInvoiceScreen(): ReactNode {
  const locale = useLocale();
  const query = useSale(useLocalSearchParams<{ saleId: string }>().saleId);
  return (
    <Screen
      section="reports"
      title={locale.t('invoices.issue')}
      subtitle={
        query.data &&
        joinParts([describeSale(query.data, locale), locale.format.money(query.data.grossCents)])
      }
    >
      <QueryContent query={query} skeleton="report">
        {(sale) => <InvoiceForm sale={sale} />}
      </QueryContent>
    </Screen>
  );
}
